import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Approach} from '../../../core/progress/nextDong';
import {Text} from '../../components/Text';
import {useLiveWalk} from '../../contexts/liveWalk';
import {useServices} from '../../contexts/services';
import {useCoverage} from '../../hooks/records/visits';
import {useFormat} from '../../hooks/useFormat';
import {useNames} from '../../hooks/useNames';
import {colors, mapColors} from '../../lib/theme';
import {useWay} from './useWay';

const m = defineMessages({
  spoken: {
    id: 'nextDong.spoken',
    defaultMessage: '{tally}. Nearest dong not walked yet: {dong}, {way}',
  },
});

/** The district's count, and the nearest unwalked dong: "마포구 15/16 · 도화동 ↙ 600 m". */
export function NextDong({target}: {target: Approach | null}) {
  const {t} = useFormat();
  const {nameOf} = useNames();
  const wayTo = useWay();
  const {boundaries} = useServices();
  const coverage = useCoverage();
  const position = useLiveWalk(live => live.position);
  if (!coverage || !position) return null;

  const district = (boundaries.dongAt(...position) ?? target?.dong)?.district;
  if (!district) return null;
  const tally = `${nameOf(district)}\u00A0${coverage.countIn(district)}/${district.dongCount}`;
  const count = (
    <Text variant="label" color={colors.accent}>
      {tally}
    </Text>
  );
  if (!target) return <View style={styles.line}>{count}</View>;

  const way = wayTo(position, target.border);
  const isOutside = target.dong.district !== district;
  const dong = isOutside
    ? `${nameOf(target.dong)} (${nameOf(target.dong.district)})`
    : nameOf(target.dong);
  return (
    <View
      testID="next-dong"
      accessible
      role="group"
      aria-label={t(m.spoken, {tally, dong, way: way.spoken})}
      style={styles.line}
    >
      <View style={styles.key} />
      <Text variant="label" style={styles.text}>
        {count} · {dong} {way.shown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 12,
    backgroundColor: colors.panel,
  },
  // As the map outlines that dong.
  key: {
    width: 14,
    height: 14,
    borderRadius: 4,
    borderWidth: 2,
    borderStyle: 'dotted',
    borderColor: mapColors.next,
  },
  text: {flex: 1},
});
