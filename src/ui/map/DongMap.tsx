import {useMemo, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../contexts/services';
import {useFormat} from '../hooks/useFormat';
import {colors, MARGIN} from '../lib/theme';
import {Text} from '../components/Text';
import type {Insets, Shot, Size} from './camera';
import {chooseLabels} from './labels';
import {MapCanvas} from './MapCanvas';
import {countryShot} from './shots';
import {resolveTap, type Tap} from './tap';
import {useMapCamera} from './useMapCamera';
import {useMapSources, type MapContent} from './useMapSources';

const m = defineMessages({
  failed: {
    id: 'map.failed',
    defaultMessage: 'The map cannot be shown. Walks are still recorded.',
  },
});

type Props = MapContent & {
  /** The map goes to each new shot. Null leaves it where it is. */
  shot: Shot | null;
  insets?: Insets;
  /** Without this, the map is a picture that cannot be moved. */
  onUserMove?: () => void;
  onTap?: (tap: Tap | null) => void;
};

const NO_INSETS = {top: 0, bottom: 0};

/** Fills its parent. A failure of the map stays inside it. */
export function DongMap(props: Props) {
  const {t} = useFormat();
  const [size, setSize] = useState<Size>();
  const failure = (
    <View style={styles.failure}>
      <Text variant="detail">{t(m.failed)}</Text>
    </View>
  );
  return (
    <View
      testID="map-frame"
      style={styles.frame}
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden screen reports no size.
        if (layout.width && layout.height) setSize(layout);
      }}
    >
      <ErrorBoundary fallback={failure}>
        {size && <SizedMap {...props} size={size} />}
      </ErrorBoundary>
    </View>
  );
}

function SizedMap(props: Props & {size: Size}) {
  const {shot, size, insets = NO_INSETS, visited, onUserMove, onTap} = props;
  const {boundaries} = useServices();
  const {canvas, view, onCameraChange, zoomNow} = useMapCamera({
    shot,
    startShot: shot ?? countryShot(boundaries),
    size,
    insets,
    onUserMove,
  });
  const sources = useMapSources(boundaries, view.regions, props);
  const labels = useMemo(
    () => chooseLabels(boundaries, visited, view.camera, size, insets),
    [boundaries, visited, view.camera, size, insets],
  );

  return (
    <MapCanvas
      ref={canvas}
      startCamera={view.camera}
      sources={sources}
      labels={labels}
      isInteractive={onUserMove !== undefined}
      onCameraChange={onCameraChange}
      onPress={place =>
        onTap?.(resolveTap(boundaries, visited, place, zoomNow()))
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: {...StyleSheet.absoluteFill, backgroundColor: colors.water},
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: MARGIN,
  },
});
