import {StyleSheet, View} from 'react-native';
import {colors} from '../lib/theme';

const HEIGHT = 8;

/** Without a label it is decoration, for a figure that stands beside it. */
export function ProgressBar(props: {percent: number; label?: string}) {
  const {percent, label} = props;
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
      {percent > 0 && <View style={[styles.fill, {width: `${percent}%`}]} />}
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
    height: HEIGHT,
    minWidth: HEIGHT,
    borderRadius: HEIGHT / 2,
    backgroundColor: colors.accent,
  },
});
