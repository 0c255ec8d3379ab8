import {StyleSheet, View} from 'react-native';
import type {District, Province} from '../../core/boundaries/pack';
import type {Coverage} from '../../core/progress/coverage';
import {useFormat} from '../hooks/useFormat';
import {common} from '../lib/commonMessages';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

type Props = {place: District | Province; coverage: Coverage; name?: string};

/** How many of a district's or province's dongs are walked. */
export function PlaceProgress({place, coverage, name = place.name}: Props) {
  const {t} = useFormat();
  const count = coverage.countIn(place);
  const total = place.dongCount;
  return (
    <View accessible style={styles.progress}>
      <View style={styles.line}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Text variant="detail">{t(common.countOfTotal, {count, total})}</Text>
      </View>
      <ProgressBar percent={(count / total) * 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 6},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: {flexShrink: 1},
});
