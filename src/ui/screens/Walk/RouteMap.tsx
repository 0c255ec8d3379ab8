import {useMemo} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {DongMap} from '../../map/DongMap';
import {routeShot} from '../../map/shots';
import {Notice} from '../../components/Notice';
import {useCoverage, useNewDongs} from '../../hooks/records/visits';
import {useRoute} from '../../hooks/records/walks';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../lib/theme';

const MAX_ZOOM = 14;

const m = defineMessages({
  noRoute: {
    id: 'routeMap.noRoute',
    defaultMessage: 'No route was recorded on this walk.',
  },
});

export function RouteMap({walkId}: {walkId: string}) {
  const {t} = useFormat();
  const route = useRoute(walkId);
  const coverage = useCoverage();
  const fresh = useNewDongs(walkId);
  const shot = useMemo(() => route && routeShot(route, MAX_ZOOM), [route]);
  if (shot === null) return <Notice isCalm text={t(m.noRoute)} />;

  return (
    <View style={styles.frame}>
      {shot && coverage && fresh && (
        <DongMap coverage={coverage} fresh={fresh} route={route} shot={shot} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 240,
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
});
