import {useEffect} from 'react';
import {defineMessages} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useServices} from '../../contexts/services';
import {useMarkAnnounced, useUnannounced} from '../../hooks/records/visits';
import {useFormat} from '../../hooks/useFormat';
import {useIsOnScreen} from '../../hooks/useIsOnScreen';
import {colors} from '../../lib/theme';

const TOAST_MS = 3000;

const m = defineMessages({
  firstTime: {id: 'toast.firstTime', defaultMessage: 'First time in {dong}'},
});

/** Shows each new dong once, in turn, and only while someone can see it. */
export function FirstVisitToast({walkId}: {walkId: string}) {
  const {t} = useFormat();
  const {boundaries} = useServices();
  const {mutate: markAnnounced} = useMarkAnnounced();
  const isOnScreen = useIsOnScreen();
  const code = useUnannounced(walkId)?.[0];

  const dong = code && isOnScreen && boundaries.dongByCode(code);
  const text = dong ? t(m.firstTime, {dong: dong.name}) : null;

  useEffect(() => {
    if (!code || !text) return;
    AccessibilityInfo.announceForAccessibility(text);
    // Repeats, so that a failed write cannot leave the toast up for good.
    const timer = setInterval(() => markAnnounced(code), TOAST_MS);
    return () => clearInterval(timer);
  }, [code, text, markAnnounced]);

  if (!text) return null;
  return (
    <View role="status" style={styles.toast}>
      <Icon name="flag" color={colors.fresh} />
      <Text variant="strong" color={colors.onDark} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: 24,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
