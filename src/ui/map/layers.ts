import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import {TILE_URL} from '../../device/buildSettings';
import {colors} from '../lib/theme';

// The map's whole look, in the style language that both renderers share.

/** From here up dongs are polygons; below, dots. */
export const CLOSE_ZOOM = 11;
/** From here up to the close view, the land is drawn by district. */
export const DISTRICT_ZOOM = 8.5;

export const TILE_LAYER = 'tiles';

/** Bundled, so that our layers never wait for the network. */
export const BASE_STYLE: StyleSpecification = {
  version: 8,
  sources: TILE_URL
    ? {tiles: {type: 'raster', tiles: [TILE_URL], tileSize: 512}}
    : {},
  layers: [
    {
      id: 'water',
      type: 'background',
      paint: {'background-color': colors.water},
    },
    ...(TILE_URL
      ? [{id: TILE_LAYER, type: 'raster', source: 'tiles'} as const]
      : []),
  ],
};

export type Layer = (
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<CircleLayerSpecification, 'source'>
) & {
  /** Tiles cover it wherever they have loaded. */
  isUnderTiles?: boolean;
};

type ZoomRange = {minzoom?: number; maxzoom?: number};
type ByZoom = number | ExpressionSpecification;

const FAINT_BORDER = '#D5CCC4';
const BORDER = '#9C9089';

const PROVINCES = {maxzoom: DISTRICT_ZOOM};
const DISTRICTS = {minzoom: DISTRICT_ZOOM, maxzoom: CLOSE_ZOOM};
const DONGS = {minzoom: CLOSE_ZOOM};

/** Every feature has a `kind`, by which the layers pick it. */
const ofKind = (...kinds: string[]) =>
  [
    'any',
    ...kinds.map(kind => ['==', ['get', 'kind'], kind]),
  ] as ExpressionSpecification;

const byZoom = (...stops: ByZoom[]) =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;

const WALKED = ['visited', 'fresh'];
const AREAS = ['area', ...WALKED];
const WALKED_COLOR: ExpressionSpecification = [
  'match',
  ['get', 'kind'],
  'fresh',
  colors.fresh,
  colors.accent,
];

const land = (id: string, range: ZoomRange): Layer => ({
  id,
  type: 'fill',
  ...range,
  isUnderTiles: true,
  filter: ofKind(...AREAS),
  paint: {'fill-color': colors.land, 'fill-antialias': false},
});

const line = (
  id: string,
  kinds: string[],
  color: string,
  width: ByZoom,
  range?: ZoomRange,
): Layer => ({
  id,
  type: 'line',
  ...range,
  filter: ofKind(...kinds),
  layout: {'line-join': 'round', 'line-cap': 'round'},
  paint: {'line-color': color, 'line-width': width},
});

const circle = (
  id: string,
  kinds: string[],
  [color, radius]: [string | ExpressionSpecification, ByZoom],
  [rimColor, rimWidth]: [string, ByZoom],
  range?: ZoomRange,
): Layer => ({
  id,
  type: 'circle',
  ...range,
  filter: ofKind(...kinds),
  paint: {
    'circle-color': color,
    'circle-radius': radius,
    'circle-stroke-color': rimColor,
    'circle-stroke-width': rimWidth,
  },
});

const route = (id: string): Layer[] => [
  line(`${id}-line`, ['line'], colors.ink, byZoom(10, 2, 16, 4.5)),
  circle(`${id}-points`, ['points'], [colors.ink, 3], [colors.ink, 0]),
];

const DOT_RADIUS: ExpressionSpecification = ['get', 'radius'];

/** The layers of each GeoJSON source, from the bottom up. */
export const SOURCE_LAYERS = {
  provinces: [
    land('province-land', PROVINCES),
    line('province-outlines', ['area'], colors.coast, 0.8, PROVINCES),
    circle('islets', ['islet'], [colors.land, 2], [BORDER, 1], {
      maxzoom: CLOSE_ZOOM,
    }),
  ],
  districts: [
    land('district-land', DISTRICTS),
    line('district-outlines', ['area'], FAINT_BORDER, 1, DISTRICTS),
    line('province-borders', ['border'], BORDER, 1.4, DISTRICTS),
  ],
  dongs: [
    land('dong-land', DONGS),
    line('dong-outlines', ['area'], FAINT_BORDER, 1, DONGS),
    {
      id: 'dong-fills',
      type: 'fill',
      ...DONGS,
      filter: ofKind(...WALKED),
      paint: {
        'fill-color': WALKED_COLOR,
        // Lighter close up, where the streets beneath matter more.
        'fill-opacity': byZoom(11, 0.62, 13, 0.48, 16, 0.3),
        'fill-antialias': false,
      },
    },
    line(
      'walked-outlines',
      WALKED,
      colors.ground,
      byZoom(11, 0.8, 15, 2),
      DONGS,
    ),
    line(
      'district-borders',
      ['border'],
      '#80736D',
      byZoom(11, 1.2, 15, 2.2),
      DONGS,
    ),
  ],
  selection: [line('selection', ['area'], colors.ink, 3, DONGS)],
  dots: [
    circle(
      'dots',
      WALKED,
      [WALKED_COLOR, byZoom(5.5, DOT_RADIUS, 8, ['+', DOT_RADIUS, 1.2], 11, 7)],
      [colors.ground, byZoom(7, 0, 11, 1.5)],
      {maxzoom: CLOSE_ZOOM},
    ),
  ],
  route: route('route'),
  routeTail: route('route-tail'),
  walker: [circle('walker', ['points'], [colors.ink, 8], [colors.ground, 3])],
} satisfies Record<string, Layer[]>;

export type SourceId = keyof typeof SOURCE_LAYERS;
export const SOURCE_IDS = Object.keys(SOURCE_LAYERS) as SourceId[];

/** No simplifying by the renderer, which would open gaps between neighbours. */
export const SOURCE_OPTIONS = {tolerance: 0};

export const layerAbove = (layer: Layer) =>
  layer.isUnderTiles && TILE_URL ? TILE_LAYER : undefined;
