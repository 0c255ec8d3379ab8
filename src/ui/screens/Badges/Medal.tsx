import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {Badge} from '../../../core/progress/badges';
import {Icon, type IconName} from '../../components/Icon';
import {colors} from '../../lib/theme';

const SIZE = 68;
const CENTRE = {cx: SIZE / 2, cy: SIZE / 2};

const ICONS: Record<Badge['kind'], IconName> = {
  dongs: 'place',
  distance: 'directions-walk',
  streak: 'event-available',
  province: 'flag',
  half: 'star-half',
  complete: 'star',
};

export function Medal(props: {kind: Badge['kind']; isEarned: boolean}) {
  const [ground, mark] = props.isEarned
    ? [colors.accent, colors.onDark]
    : [colors.panel, colors.outline];
  return (
    <View style={styles.medal}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CENTRE} r={SIZE / 2} fill={ground} />
        <Circle
          {...CENTRE}
          r={SIZE / 2 - 6}
          fill="none"
          stroke={mark}
          strokeWidth={1.5}
          strokeDasharray="0.1 4.3"
          strokeLinecap="round"
        />
      </Svg>
      <View>
        <Icon name={ICONS[props.kind]} size={30} color={mark} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    width: SIZE,
    height: SIZE,
    marginBottom: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
