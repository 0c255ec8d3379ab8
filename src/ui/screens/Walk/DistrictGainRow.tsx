import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {finishes, type DistrictGain} from '../../../core/progress/gains';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useNames} from '../../hooks/useNames';
import {colors} from '../../lib/theme';

const m = defineMessages({
  change: {id: 'gain.change', defaultMessage: '{before} → {after} of {total}'},
});

/** "마포구 11 → 16 of 16", over the dongs that did it. */
export function DistrictGainRow({gain}: {gain: DistrictGain}) {
  const {t} = useFormat();
  const {nameOf} = useNames();
  const {district, before, dongs} = gain;
  const after = before + dongs.length;
  const total = district.dongCount;
  return (
    <View accessible style={styles.gain}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.name}>
          {nameOf(district)}
        </Text>
        {finishes(gain) && (
          <Icon name="check-circle" size={18} color={colors.accent} />
        )}
        <Text variant="strong" color={colors.accent} style={styles.change}>
          {t(m.change, {before, after, total})}
        </Text>
      </View>
      <ProgressBar
        percent={(after / total) * 100}
        percentBefore={(before / total) * 100}
      />
      <Text variant="detail">{dongs.map(nameOf).join(', ')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gain: {gap: 5, paddingBottom: 4},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  name: {flexShrink: 1},
  change: {marginLeft: 'auto'},
});
