import {useEffect, useEffectEvent} from 'react';
import {defineMessages} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {Dong} from '../../core/boundaries/pack';
import {vibrate} from '../../device/vibrate';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {useMarkAnnounced, useUnannounced} from '../hooks/records/visits';
import {useFormat} from '../hooks/useFormat';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useNames} from '../hooks/useNames';
import {colors, mapColors} from '../lib/theme';

const TOAST_MS = 3000;

const m = defineMessages({
  firstTime: {id: 'toast.firstTime', defaultMessage: 'First time in {dong}'},
  count: {id: 'toast.count', defaultMessage: '{district} {count}/{total}'},
  finished: {
    id: 'toast.finished',
    defaultMessage: '{district} {count}/{total} · Complete!',
  },
});

/** Shows each new dong once, in turn, and only while someone can see it. */
export function FirstVisitToast({walkId}: {walkId: string}) {
  const isOnScreen = useIsOnScreen();
  const first = useUnannounced(walkId);
  return isOnScreen && first && <Toast key={first.dong.code} {...first} />;
}

function Toast({dong, count}: {dong: Dong; count: number}) {
  const {t} = useFormat();
  const {nameOf} = useNames();
  const {mutate: markAnnounced} = useMarkAnnounced();
  const total = dong.district.dongCount;
  const isFinished = count === total;
  const text = t(m.firstTime, {dong: nameOf(dong)});
  const tally = t(isFinished ? m.finished : m.count, {
    district: nameOf(dong.district),
    count,
    total,
  });

  const announce = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(`${text}. ${tally}`);
    vibrate();
  });
  useEffect(() => {
    announce();
    // Repeats, so that a failed write cannot leave the toast up for good.
    const timer = setInterval(() => markAnnounced(dong.code), TOAST_MS);
    return () => clearInterval(timer);
  }, [dong, markAnnounced]);

  return (
    <View
      testID="toast"
      role="status"
      style={[styles.toast, isFinished && styles.finished]}
    >
      <Icon
        name={isFinished ? 'stars' : 'flag'}
        size={28}
        color={colors.fresh}
      />
      <View style={styles.texts}>
        <Text variant="strong" color={colors.onDark}>
          {text}
        </Text>
        <Text variant="label" color={colors.fresh}>
          {tally}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 22,
    paddingVertical: 10,
    borderRadius: 22,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  finished: {backgroundColor: mapColors.finished},
  texts: {flexShrink: 1},
});
