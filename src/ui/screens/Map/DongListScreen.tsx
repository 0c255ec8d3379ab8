import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Boundaries, District, Dong} from '../../../core/boundaries/pack';
import type {Coverage} from '../../../core/progress/coverage';
import {districtName} from '../../components/DongName';
import {Dot} from '../../components/Dot';
import {Loading} from '../../components/Loading';
import {Notice} from '../../components/Notice';
import {PlaceProgress} from '../../components/PlaceProgress';
import {Row} from '../../components/Row';
import {useServices} from '../../contexts/services';
import {useCoverage} from '../../hooks/records/visits';
import {useFormat} from '../../hooks/useFormat';
import {colors, MARGIN} from '../../lib/theme';
import {useVisitFacts} from './useVisitFacts';

const m = defineMessages({
  empty: {
    id: 'dongList.empty',
    defaultMessage:
      'Each district that you walk in is listed here, dong by dong.',
  },
});

/** All that tapping the map tells, as a list that a screen reader can reach. */
export function DongListScreen() {
  const {t} = useFormat();
  const {boundaries} = useServices();
  const {bottom} = useSafeAreaInsets();
  const coverage = useCoverage();
  const items = useMemo(
    () => coverage && listItems(boundaries, coverage),
    [boundaries, coverage],
  );
  if (!coverage) return <Loading />;

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.code}
      getItemType={item => ('district' in item ? 'dong' : 'district')}
      renderItem={({item}) =>
        'district' in item ? (
          <DongRow dong={item} />
        ) : (
          <View role="heading" aria-level={2} style={styles.district}>
            <PlaceProgress
              place={item}
              name={districtName(item)}
              coverage={coverage}
            />
          </View>
        )
      }
      ListEmptyComponent={<Notice isCalm text={t(m.empty)} />}
      contentContainerStyle={{
        paddingHorizontal: MARGIN,
        paddingBottom: bottom + MARGIN,
      }}
    />
  );
}

/** Each district with a visit, then its walked dongs, then those that are left. */
function listItems(boundaries: Boundaries, {dongs, countIn}: Coverage) {
  const members = new Map<District, Dong[]>(
    boundaries.districts.filter(countIn).map(district => [district, []]),
  );
  for (let area = 0; area < boundaries.dongCount; area++) {
    const dong = boundaries.dong(area);
    members.get(dong.district)?.push(dong);
  }
  return [...members].flatMap(([district, all]) => [
    district,
    ...all.filter(dong => dongs.has(dong)),
    ...all.filter(dong => !dongs.has(dong)),
  ]);
}

function DongRow({dong}: {dong: Dong}) {
  const {text, openWalk} = useVisitFacts(dong);
  return (
    <Row
      leading={
        <Dot size={14} color={openWalk ? colors.accent : colors.hairline} />
      }
      title={dong.name}
      detail={text}
      onPress={openWalk}
    />
  );
}

const styles = StyleSheet.create({
  district: {paddingTop: 24, paddingBottom: 8},
});
