import type {Language} from '../../../core/boundaries/pack';
import {colors, mapColors} from '../../lib/theme';
import {
  byZoom,
  growing,
  isOneOf,
  ROUND,
  type Amount,
  type Circle,
  type Expression,
  type Fill,
  type Lettering,
  type Line,
} from './expressions';

// The base map, from Mapbox Streets v8. It is pale, since the dongs are the
// subject, and it names no neighbourhood.

const MAIN_ROADS = ['motorway', 'trunk', 'primary'];
const THROUGH_ROADS = ['secondary', 'tertiary'];
const STREETS = ['street', 'street_limited', 'pedestrian'];

const STATIONS: Expression = [
  'all',
  isOneOf('stop_type', 'station'),
  isOneOf('mode', 'rail', 'metro_rail', 'light_rail', 'monorail'),
];

/** Each fades in over its first zoom. */
const road = (id: string, classes: string[], from: number, width: Amount) =>
  ({
    id,
    type: 'line',
    'source-layer': 'road',
    minzoom: from,
    filter: [
      'all',
      isOneOf('class', ...classes),
      ['!', isOneOf('structure', 'tunnel')],
    ],
    layout: ROUND,
    paint: {
      'line-color': mapColors.road,
      'line-width': width,
      'line-opacity': byZoom(from, 0, from + 1, 1),
    },
  }) satisfies Line;

export const TERRAIN: (Fill | Line)[] = [
  {
    id: 'parks',
    type: 'fill',
    'source-layer': 'landuse',
    minzoom: 10,
    filter: isOneOf('class', 'park', 'wood', 'grass', 'scrub'),
    paint: {
      'fill-color': mapColors.park,
      'fill-opacity': byZoom(10, 0, 11, 1),
    },
  },
  {
    id: 'streams',
    type: 'line',
    'source-layer': 'waterway',
    minzoom: 11,
    filter: isOneOf('class', 'river', 'canal', 'stream'),
    layout: ROUND,
    paint: {
      'line-color': colors.water,
      'line-width': growing(1.5, 11, 0.8, 18, 8),
    },
  },
  {
    id: 'water',
    type: 'fill',
    'source-layer': 'water',
    paint: {'fill-color': colors.water},
  },
  {
    id: 'paths',
    type: 'line',
    'source-layer': 'road',
    minzoom: 13,
    filter: isOneOf('class', 'path', 'track'),
    paint: {
      'line-color': mapColors.path,
      'line-width': growing(1.5, 13, 0.7, 18, 2.5),
      'line-dasharray': [2, 1.5],
    },
  },
  road('streets', STREETS, 12, growing(1.6, 12, 0.4, 18, 12)),
  road('through-roads', THROUGH_ROADS, 10.5, growing(1.6, 11, 0.7, 18, 20)),
  road('main-roads', MAIN_ROADS, 10, growing(1.6, 10, 0.9, 18, 28)),
];

export function landmarks(language: Language): (Circle | Lettering)[] {
  const name: Lettering['layout'] = {
    'text-field': ['coalesce', ['get', `name_${language}`], ['get', 'name']],
    'text-font': ['Open Sans Regular', 'Arial Unicode MS Regular'],
    'text-size': 10.5,
  };
  const ink = (color: string) => ({
    'text-color': color,
    'text-halo-color': colors.land,
    'text-halo-width': 1,
  });
  return [
    {
      id: 'street-names',
      type: 'symbol',
      'source-layer': 'road',
      minzoom: 14.5,
      filter: isOneOf('class', ...MAIN_ROADS, ...THROUGH_ROADS, ...STREETS),
      layout: {...name, 'symbol-placement': 'line'},
      paint: ink(colors.secondary),
    },
    {
      id: 'stations',
      type: 'circle',
      'source-layer': 'transit_stop_label',
      minzoom: 12.5,
      filter: STATIONS,
      paint: {
        'circle-color': mapColors.station,
        'circle-radius': byZoom(12.5, 2, 16, 4),
        'circle-stroke-color': colors.ground,
        'circle-stroke-width': 1,
      },
    },
    {
      id: 'station-names',
      type: 'symbol',
      'source-layer': 'transit_stop_label',
      minzoom: 13,
      filter: STATIONS,
      layout: {...name, 'text-anchor': 'top', 'text-offset': [0, 0.5]},
      paint: ink(mapColors.station),
    },
  ];
}
