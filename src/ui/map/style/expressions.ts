import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

// Short forms of the style language that both renderers share.

export type Expression = ExpressionSpecification;
export type Amount = number | Expression;
export type Colour = string | Expression;

export type Fill = Omit<FillLayerSpecification, 'source'>;
export type Line = Omit<LineLayerSpecification, 'source'>;
export type Circle = Omit<CircleLayerSpecification, 'source'>;
export type Lettering = Omit<SymbolLayerSpecification, 'source'>;

export const isOneOf = (field: string, ...values: string[]) =>
  ['match', ['get', field], values, true, false] as Expression;

export const byZoom = (...stops: Amount[]) =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as Expression;

/** For sizes that keep step with the ground, which doubles at each zoom. */
export const growing = (base: number, ...stops: Amount[]) =>
  ['interpolate', ['exponential', base], ['zoom'], ...stops] as Expression;

export function rgba(hex: string, alpha: number) {
  const channel = (at: number) => parseInt(hex.slice(at, at + 2), 16);
  return `rgba(${channel(1)}, ${channel(3)}, ${channel(5)}, ${alpha})`;
}

export const ROUND = {'line-join': 'round', 'line-cap': 'round'} as const;
