import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {DailyDistance} from '../../../core/progress/stats';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../lib/theme';

const HEIGHT = 120;
const STUB = 3;
const BAR_SHARE = 0.62;
const SHORT_DATE = {month: 'short', day: 'numeric'} as const;

const m = defineMessages({
  best: {id: 'chart.best', defaultMessage: 'Longest day: {distance}'},
  none: {id: 'chart.none', defaultMessage: 'No distance in these days yet'},
});

export function DailyChart({days}: {days: DailyDistance[]}) {
  const {t, km, day: formatDay} = useFormat();
  const longest = Math.max(...days.map(day => day.distanceM));
  const caption = longest ? t(m.best, {distance: km(longest)}) : t(m.none);
  const spoken = days
    .filter(({distanceM}) => distanceM > 0)
    .map(
      ({day, distanceM}) => `${formatDay(day, SHORT_DATE)}: ${km(distanceM)}`,
    );

  const isWeek = days.length === 7;
  const ticks = isWeek ? days : [days[0]!, days.at(-1)!];
  const slot = 100 / days.length;

  return (
    <View
      accessible
      role="img"
      aria-label={[caption, ...spoken].join('; ')}
      style={styles.chart}
    >
      <Text variant="caption">{caption}</Text>
      <Svg width="100%" height={HEIGHT}>
        {days.map(({day, distanceM}, index) => {
          const height = Math.max(STUB, (HEIGHT * distanceM) / (longest || 1));
          return (
            <Rect
              key={day}
              x={`${(index + (1 - BAR_SHARE) / 2) * slot}%`}
              y={HEIGHT - height}
              width={`${BAR_SHARE * slot}%`}
              height={height}
              rx={isWeek ? 4 : 2}
              fill={distanceM ? colors.accent : colors.hairline}
            />
          );
        })}
      </Svg>
      <View style={styles.ticks}>
        {ticks.map(({day}) => (
          <Text key={day} variant="caption" style={isWeek && styles.weekday}>
            {formatDay(day, isWeek ? {weekday: 'narrow'} : SHORT_DATE)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 6},
  ticks: {flexDirection: 'row', justifyContent: 'space-between'},
  weekday: {flex: 1, textAlign: 'center'},
});
