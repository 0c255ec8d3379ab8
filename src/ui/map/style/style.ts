import type {LayerSpecification, StyleSpecification} from 'maplibre-gl';
import type {Language} from '../../../core/boundaries/pack';
import {GLYPH_URL, TILE_URL} from '../../../device/buildSettings';
import {mapColors} from '../../lib/theme';
import {landmarks, TERRAIN} from './baseLayers';
import type {Layer} from './builders';
import {SOURCE_IDS, SOURCE_LAYERS, SOURCE_OPTIONS} from './layers';

export const BASE_SOURCE = 'streets';

const ATTRIBUTION = [
  ['https://www.mapbox.com/about/maps', '© Mapbox'],
  ['https://www.openstreetmap.org/copyright', '© OpenStreetMap'],
  ['https://apps.mapbox.com/feedback/', 'Improve this map'],
]
  .map(([url, text]) => `<a href="${url}" target="_blank">${text}</a>`)
  .join(' ');

/** Each of our layers goes just under the unseen layer that ends its tier. */
export const endOfTier = (tier: Layer['tier']) => `end-of-${tier}`;

const tierEnd = (tier: Layer['tier']): LayerSpecification => ({
  id: endOfTier(tier),
  type: 'background',
  layout: {visibility: 'none'},
});

/** Bundled, and with its tiles' address inline, so that loading it needs no network. */
export function baseStyle(language: Language): StyleSpecification {
  const fromTiles = (layers: Omit<LayerSpecification, 'source'>[]) =>
    layers
      .filter(({type}) => TILE_URL && (GLYPH_URL || type !== 'symbol'))
      .map(layer => ({...layer, source: BASE_SOURCE}) as LayerSpecification);
  return {
    version: 8,
    ...(GLYPH_URL && {glyphs: GLYPH_URL}),
    sources: TILE_URL
      ? {
          [BASE_SOURCE]: {
            type: 'vector',
            tiles: [TILE_URL],
            maxzoom: 16,
            attribution: ATTRIBUTION,
          },
        }
      : {},
    layers: [
      {
        id: 'background',
        type: 'background',
        // Land, because the tiles draw only water.
        paint: {'background-color': mapColors.abroad},
      },
      tierEnd('ground'),
      ...fromTiles(TERRAIN),
      tierEnd('areas'),
      ...fromTiles(landmarks(language)),
      tierEnd('marks'),
    ],
  };
}

/** The base style with our sources, still empty, and our layers in their places. */
export function fullStyle(language: Language): StyleSpecification {
  const style = baseStyle(language);
  const ours = SOURCE_IDS.flatMap(source =>
    SOURCE_LAYERS[source].map(({tier, ...layer}) => ({
      layer: {...layer, source},
      above: endOfTier(tier),
    })),
  );
  const under = (id: string) =>
    ours.filter(({above}) => above === id).map(({layer}) => layer);
  const empty = {
    type: 'geojson',
    data: {type: 'FeatureCollection', features: []},
    ...SOURCE_OPTIONS,
  };
  return {
    ...style,
    sources: {
      ...style.sources,
      ...Object.fromEntries(SOURCE_IDS.map(id => [id, empty])),
    } as StyleSpecification['sources'],
    layers: style.layers.flatMap(layer => [...under(layer.id), layer]),
  };
}
