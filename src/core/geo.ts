import {distance} from '@turf/distance';

export type LonLat = [lon: number, lat: number];
export type Box = [west: number, south: number, east: number, north: number];
export type GeoPoint = {lon: number; lat: number};

/** Haversine distance. */
export function metresBetween(a: GeoPoint, b: GeoPoint): number {
  return distance([a.lon, a.lat], [b.lon, b.lat], {units: 'meters'});
}

export const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Distance on a flat map: many times faster, and as good over a few kilometres. */
export function roughMetres(a: GeoPoint, b: GeoPoint): number {
  const turn = Math.abs(b.lon - a.lon);
  const east =
    (turn > 180 ? 360 - turn : turn) * Math.cos(a.lat * RADIANS_PER_DEGREE);
  const north = b.lat - a.lat;
  return Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
}

export function boxAround(positions: Iterable<LonLat>): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export function boxContains(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] &&
    outer[1] <= inner[1] &&
    outer[2] >= inner[2] &&
    outer[3] >= inner[3]
  );
}
