import 'maplibre-gl/dist/maplibre-gl.css';

import type {FeatureCollection} from 'geojson';
import {
  AttributionControl,
  Map as MapLibre,
  Marker,
  type GeoJSONSource,
  type LayerSpecification,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {createPortal} from 'react-dom';
import {useIntl} from 'react-intl';
import {MAX_ZOOM, MIN_ZOOM} from './camera';
import type {CanvasProps} from './canvas';
import type {Label} from './labels';
import {
  BASE_STYLE,
  SOURCE_IDS,
  SOURCE_LAYERS,
  SOURCE_OPTIONS,
  TILE_LAYER,
  type Layer,
  type SourceId,
} from './layers';
import {MapLabel} from './MapLabel';

const ATTRIBUTION =
  '<a href="https://www.mapbox.com/about/maps" target="_blank">© Mapbox</a> <a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap</a>';

function fullStyle(): StyleSpecification {
  const [water, ...tiles] = BASE_STYLE.layers;
  const layers = SOURCE_IDS.flatMap(source =>
    SOURCE_LAYERS[source].map((layer: Layer) => ({...layer, source})),
  );
  const empty = {
    type: 'geojson',
    data: {type: 'FeatureCollection', features: []},
    ...SOURCE_OPTIONS,
  };
  return {
    ...BASE_STYLE,
    sources: {
      ...BASE_STYLE.sources,
      ...Object.fromEntries(SOURCE_IDS.map(id => [id, empty])),
    },
    layers: [
      water,
      ...layers.filter(layer => layer.isUnderTiles),
      ...tiles,
      ...layers.filter(layer => !layer.isUnderTiles),
    ] as LayerSpecification[],
  } as StyleSpecification;
}

export function MapCanvas(props: CanvasProps) {
  const {ref, sources, labels} = props;
  const intl = useIntl();
  const container = useRef<HTMLDivElement>(null);
  const renderer = useRef<MapLibre>(null);
  const [styledMap, setStyledMap] = useState<MapLibre>();

  const report = useEffectEvent((map: MapLibre, isByUser: boolean) =>
    props.onCameraChange(
      {centre: map.getCenter().wrap().toArray(), zoom: map.getZoom()},
      isByUser,
    ),
  );
  const press = useEffectEvent(props.onPress);
  const createMap = useEffectEvent(
    () =>
      new MapLibre({
        container: container.current!,
        style: fullStyle(),
        center: props.startCamera.centre,
        zoom: props.startCamera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        interactive: props.isInteractive,
        attributionControl: false,
        locale: {
          'Map.Title': intl.formatMessage({
            id: 'map.canvas',
            defaultMessage: 'Map of dongs',
          }),
        },
      }),
  );

  useEffect(() => {
    const map = createMap();
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('style.load', () => setStyledMap(map));
    map.on('move', event => report(map, event.originalEvent !== undefined));
    map.on('click', event => press(event.lngLat.wrap().toArray()));
    map.on('error', event => {
      // Tiles may fail: the bundled land is beneath them.
      if (!('sourceId' in event && event.sourceId === TILE_LAYER)) {
        console.error(event.error);
      }
    });
    const firstTile = map.on('sourcedata', event => {
      if (event.sourceId !== TILE_LAYER || !event.tile) return;
      firstTile.unsubscribe();
      map.addControl(
        new AttributionControl({
          compact: false,
          customAttribution: ATTRIBUTION,
        }),
      );
    });
    renderer.current = map;
    // The browser tests ask the renderer what it has drawn.
    Object.assign(container.current!, {renderer: map});
    return () => map.remove();
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: ({centre, zoom}, duration) =>
        void renderer.current?.easeTo({center: centre, zoom, duration}),
    }),
    [],
  );

  return (
    <div ref={container} data-testid="map" style={{flex: 1}}>
      {styledMap && (
        <>
          {SOURCE_IDS.map(id => (
            <Source key={id} map={styledMap} id={id} data={sources[id]} />
          ))}
          {labels.map(label => (
            <Pin key={label.key} map={styledMap} label={label} />
          ))}
        </>
      )}
    </div>
  );
}

function Source(props: {map: MapLibre; id: SourceId; data: FeatureCollection}) {
  const {map, id, data} = props;
  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);
  return null;
}

function Pin({map, label}: {map: MapLibre; label: Label}) {
  const [element] = useState(() => {
    const pin = document.createElement('div');
    pin.style.cssText = 'display: flex; pointer-events: none';
    pin.ariaHidden = 'true';
    pin.role = 'none';
    return pin;
  });
  const [lon, lat] = label.at;

  useEffect(() => {
    const marker = new Marker({element}).setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, lon, lat]);

  return createPortal(
    <MapLabel text={label.text} isStrong={label.isStrong} />,
    element,
  );
}
