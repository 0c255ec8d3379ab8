import {useMemo, useState} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {DongMap} from '../../map/DongMap';
import {MapOverlay, OverlayRow} from '../../map/MapOverlay';
import {RoundButton} from '../../components/RoundButton';
import {useLiveWalk} from '../../contexts/liveWalk';
import {useCoverage, useNewDongs} from '../../hooks/records/visits';
import {useFormat} from '../../hooks/useFormat';
import {useIsOnScreen} from '../../hooks/useIsOnScreen';
import {titles} from '../../navigation/titles';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {FirstVisitToast} from './FirstVisitToast';
import {SignalPill} from './SignalPill';

const FOLLOW_ZOOM = 13.6;

const m = defineMessages({
  recentre: {id: 'activeWalk.recentre', defaultMessage: 'Recentre'},
});

export function LiveMap({walkId}: {walkId: string}) {
  const {t} = useFormat();
  const navigation = useAppNavigation();
  const coverage = useCoverage();
  const fresh = useNewDongs(walkId);
  const route = useLiveWalk(live => live.route);
  const position = useLiveWalk(live => live.position);
  const [isFollowing, setIsFollowing] = useState(true);

  // Moving the camera with the screen off would only cost battery.
  const isOnScreen = useIsOnScreen();
  const centre = isFollowing && isOnScreen ? position : null;
  const shot = useMemo(() => centre && {centre, zoom: FOLLOW_ZOOM}, [centre]);

  return (
    <View style={styles.map}>
      {coverage && (
        <DongMap
          visited={coverage.dongs}
          fresh={fresh}
          route={route}
          walker={position}
          shot={shot}
          onUserMove={() => setIsFollowing(!position)}
        />
      )}
      <MapOverlay edge="top">
        <OverlayRow>
          <RoundButton
            icon="arrow-back"
            label={t(titles.back)}
            onPress={() => navigation.goBack()}
          />
          <SignalPill />
        </OverlayRow>
        <FirstVisitToast walkId={walkId} />
      </MapOverlay>
      {!isFollowing && (
        <MapOverlay edge="bottom">
          <OverlayRow>
            <View />
            <RoundButton
              icon="my-location"
              label={t(m.recentre)}
              onPress={() => setIsFollowing(true)}
            />
          </OverlayRow>
        </MapOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({map: {flex: 1, minHeight: '36%'}});
