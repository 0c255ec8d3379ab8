import {
  isOneOf,
  ROUND,
  type Amount,
  type Circle,
  type Colour,
  type Fill,
  type Line,
} from './expressions';

export type Layer = (Fill | Line | Circle) & {
  /** Under the base map, over its terrain, or over its landmarks too. */
  tier: 'ground' | 'areas' | 'marks';
};

/** Every feature has a `kind`, by which the layers pick it. */
const ofKind = (kinds: string[]) => isOneOf('kind', ...kinds);

export const fill = (
  id: string,
  kinds: string[],
  color: Colour,
  opacity: Amount,
): Layer => ({
  id,
  type: 'fill',
  tier: 'areas',
  filter: ofKind(kinds),
  paint: {
    'fill-color': color,
    'fill-opacity': opacity,
    'fill-antialias': false,
  },
});

export const line = (
  id: string,
  kinds: string[],
  [color, width]: [Colour, Amount],
  opacity: Amount = 1,
  more?: Line['paint'],
): Layer => ({
  id,
  type: 'line',
  tier: 'areas',
  filter: ofKind(kinds),
  layout: ROUND,
  paint: {
    'line-color': color,
    'line-width': width,
    'line-opacity': opacity,
    ...more,
  },
});

export const circle = (
  id: string,
  kinds: string[],
  [color, radius]: [Colour, Amount],
  [rimColor, rimWidth]: [string, Amount],
  opacity: Amount = 1,
): Layer => ({
  id,
  type: 'circle',
  tier: 'marks',
  filter: ofKind(kinds),
  paint: {
    'circle-color': color,
    'circle-radius': radius,
    'circle-opacity': opacity,
    'circle-stroke-color': rimColor,
    'circle-stroke-width': rimWidth,
    'circle-stroke-opacity': opacity,
  },
});

export const onGround = (layer: Layer): Layer => ({...layer, tier: 'ground'});
export const onTop = (layer: Layer): Layer => ({...layer, tier: 'marks'});
