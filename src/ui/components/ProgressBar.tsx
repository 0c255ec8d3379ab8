import {StyleSheet, View} from 'react-native';
import {colors} from '../lib/theme';

const HEIGHT = 8;

type Props = {
  percent: number;
  /** What lies beyond this is shown as new. */
  percentBefore?: number;
  /** Without one it is decoration, for a figure that stands beside it. */
  label?: string;
};

export function ProgressBar({percent, percentBefore = percent, label}: Props) {
  const bar = (length: number, backgroundColor: string) =>
    length > 0 && (
      <View style={[styles.fill, {width: `${length}%`, backgroundColor}]} />
    );
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-hidden={label === undefined}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {percent > percentBefore && bar(percent, colors.fresh)}
      {bar(percentBefore, colors.accent)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: HEIGHT,
    borderRadius: HEIGHT / 2,
    backgroundColor: colors.hairline,
  },
  fill: {
    position: 'absolute',
    height: HEIGHT,
    minWidth: HEIGHT,
    borderRadius: HEIGHT / 2,
  },
});
