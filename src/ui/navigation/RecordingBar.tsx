import {defineMessages} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Dot} from '../components/Dot';
import {Icon} from '../components/Icon';
import {Tappable} from '../components/Tappable';
import {Text} from '../components/Text';
import {useLiveWalk} from '../contexts/liveWalk';
import {useActiveSeconds} from '../hooks/useActiveSeconds';
import {useFormat} from '../hooks/useFormat';
import {common} from '../lib/commonMessages';
import {colors, MARGIN, pressed, TARGET} from '../lib/theme';
import {useAppNavigation} from '../routes/useAppNavigation';

const m = defineMessages({
  recording: {id: 'recordingBar.recording', defaultMessage: 'Recording'},
});

/** Keeps an open walk in view on every tab. */
export function RecordingBar() {
  const {t, duration} = useFormat();
  const navigation = useAppNavigation();
  const state = useLiveWalk(live => live.walk?.state);
  const seconds = useActiveSeconds();
  if (!state) return null;

  const isPaused = state !== 'recording';
  const ink = isPaused ? colors.ink : colors.onDark;
  return (
    <Tappable
      role="button"
      accessibilityHint={t(common.returnToWalk)}
      onPress={() => navigation.navigate('ActiveWalk')}
      style={press => [
        styles.bar,
        isPaused && styles.paused,
        press.pressed && pressed,
      ]}
    >
      {isPaused ? (
        <Icon name="pause" size={20} />
      ) : (
        <Dot color={colors.recording} />
      )}
      <Text variant="label" color={ink} style={styles.text}>
        {t(isPaused ? common.paused : m.recording)} · {duration(seconds)}
      </Text>
      <Icon name="chevron-right" color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET,
    paddingHorizontal: MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: colors.ink,
  },
  paused: {backgroundColor: colors.fresh},
  text: {flex: 1, fontVariant: ['tabular-nums']},
});
