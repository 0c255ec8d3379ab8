import type {Feature, FeatureCollection, Geometry} from 'geojson';
import type {Areas, Shape} from '../../core/boundaries/areas';
import type {Boundaries, Dong} from '../../core/boundaries/pack';
import type {Box, LonLat} from '../../core/geo';
import {remoteIslands} from './islands';

// The GeoJSON of each source in layers.ts.

/** Fresh dongs are those that the walk in view was the first to enter. */
export type Fills = {visited: ReadonlySet<Dong>; fresh: readonly Dong[]};

const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

const feature = (kind: string, geometry: Geometry, more?: object): Feature => ({
  type: 'Feature',
  properties: {kind, ...more},
  geometry,
});

// Both leave out an empty geometry, which the phone's parsers may refuse.
const points = (kind: string, coordinates: LonLat[], more?: object) =>
  coordinates.length
    ? [feature(kind, {type: 'MultiPoint', coordinates}, more)]
    : [];
const lines = (kind: string, coordinates: LonLat[][]) =>
  coordinates.length
    ? [feature(kind, {type: 'MultiLineString', coordinates})]
    : [];

const polygon = (coordinates: Shape, more?: object) =>
  feature('area', {type: 'MultiPolygon', coordinates}, more);

function areasIn(
  areas: Areas,
  region: Box | null,
  describe?: (area: number) => object,
) {
  const near = region ? areas.search(region) : [];
  const {shapes, majorBorders} = areas.outline(near);
  return [
    ...shapes.map((shape, index) => polygon(shape, describe?.(near[index]!))),
    ...lines('border', majorBorders),
  ];
}

export function provinceFeatures(boundaries: Boundaries, region: Box | null) {
  const specks = remoteIslands(boundaries).filter(island => island.isSpeck);
  return collect([
    ...areasIn(boundaries.areas.province, region),
    ...points(
      'islet',
      specks.map(island => island.at),
    ),
  ]);
}

export const districtFeatures = (boundaries: Boundaries, region: Box | null) =>
  collect(areasIn(boundaries.areas.district, region));

export function dongFeatures(
  boundaries: Boundaries,
  region: Box | null,
  {visited, fresh}: Fills,
) {
  return collect(
    areasIn(boundaries.areas.dong, region, area => {
      const dong = boundaries.dong(area);
      const walked = fresh.includes(dong) ? 'fresh' : 'visited';
      return {kind: visited.has(dong) ? walked : 'area', code: dong.code};
    }),
  );
}

export const selectionFeatures = (boundaries: Boundaries, dong?: Dong | null) =>
  collect(dong ? [polygon(boundaries.areas.dong.shape(dong.area))] : []);

/** In points, with the whole country in view: large for one dot, fine for thousands. */
export const dotRadius = (count: number) =>
  6 - 1.3 * Math.log10(Math.max(1, count));

export function dotFeatures({visited, fresh}: Fills) {
  const size = {radius: dotRadius(visited.size)};
  const centres = (dongs: Iterable<Dong>) =>
    Array.from(dongs, dong => dong.centre);
  return collect([
    ...points('visited', centres(visited), size),
    ...points('fresh', centres(fresh), size),
  ]);
}

/** A segment of one point has no line, so it is drawn as a point. */
export const routeFeatures = (segments: LonLat[][]) =>
  collect([
    ...lines(
      'line',
      segments.filter(segment => segment.length > 1),
    ),
    ...points(
      'points',
      segments.filter(segment => segment.length === 1).flat(),
    ),
  ]);

export const walkerFeatures = (position?: LonLat | null) =>
  collect(points('points', position ? [position] : []));
