import {useMemo, useState} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Dong} from '../../../core/boundaries/pack';
import {Button} from '../../components/Button';
import {Loading} from '../../components/Loading';
import type {Shot} from '../../map/camera';
import {DongMap} from '../../map/DongMap';
import {MapOverlay, OverlayRow} from '../../map/MapOverlay';
import {countryShot, dongShot, openingShot} from '../../map/shots';
import type {Tap} from '../../map/tap';
import {RoundButton} from '../../components/RoundButton';
import {useServices} from '../../contexts/services';
import {useCoverage} from '../../hooks/records/visits';
import {useLatestRoute} from '../../hooks/records/walks';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import {titles} from '../../navigation/titles';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {DongCard} from './DongCard';
import {Tally} from './Tally';

const m = defineMessages({
  wholeCountry: {id: 'map.wholeCountry', defaultMessage: 'Whole country'},
});

export function MapTabScreen() {
  const {t} = useFormat();
  const navigation = useAppNavigation();
  const {boundaries} = useServices();
  const coverage = useCoverage();
  const latestRoute = useLatestRoute();
  const [selected, setSelected] = useState<Dong | null>(null);
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);

  // Undefined until the walker takes the camera; null once they have moved it.
  const [chosenShot, setChosenShot] = useState<Shot | null>();
  const firstShot = useMemo(
    () => latestRoute && openingShot(boundaries, latestRoute),
    [boundaries, latestRoute],
  );
  if (!coverage || !firstShot) return <Loading />;

  function select(tap: Tap | null) {
    setSelected(tap?.dong ?? null);
    if (tap?.isDot) setChosenShot(dongShot(boundaries, tap.dong));
  }

  return (
    <View style={styles.screen}>
      {/* The map waits for the controls' sizes, so that it frames itself once. */}
      {top > 0 && bottom > 0 && (
        <DongMap
          visited={coverage.dongs}
          selected={selected}
          shot={chosenShot === undefined ? firstShot : chosenShot}
          insets={{top, bottom}}
          onUserMove={() => setChosenShot(null)}
          onTap={select}
        />
      )}
      <MapOverlay edge="top" onMeasure={setTop}>
        <Tally coverage={coverage} />
      </MapOverlay>
      {selected ? (
        <MapOverlay key="card" edge="bottom">
          <DongCard
            dong={selected}
            coverage={coverage}
            onClose={() => setSelected(null)}
          />
        </MapOverlay>
      ) : (
        <MapOverlay key="controls" edge="bottom" onMeasure={setBottom}>
          <OverlayRow>
            <RoundButton
              icon="format-list-bulleted"
              label={t(titles.DongList)}
              onPress={() => navigation.navigate('DongList')}
            />
            <Button
              kind="floating"
              icon="zoom-out-map"
              label={t(m.wholeCountry)}
              onPress={() => setChosenShot(countryShot(boundaries))}
              style={styles.wholeCountry}
            />
            <RoundButton
              icon="ios-share"
              label={t(common.share)}
              onPress={() => navigation.navigate('ShareCard')}
            />
          </OverlayRow>
        </MapOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  wholeCountry: {flexShrink: 1},
});
