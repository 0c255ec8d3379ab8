import {StyleSheet, View} from 'react-native';
import type {District, Dong} from '../../core/boundaries/pack';
import {Text} from './Text';

/** A province's only district, as in Sejong, is a placeholder and goes unnamed. */
export function districtName(district: District): string {
  const {province} = district;
  return province.dongCount === district.dongCount
    ? province.name
    : `${province.name} ${district.name}`;
}

/** Many dongs share a name, so the district stands beside it. */
export function DongName({dong}: {dong: Dong}) {
  return (
    <View accessible style={styles.name}>
      <Text variant="title">{dong.name}</Text>
      <Text variant="detail" style={styles.district}>
        {districtName(dong.district)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  district: {flexShrink: 1},
});
