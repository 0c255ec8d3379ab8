import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {multiPolygon} from '@turf/helpers';
import type {Feature, MultiPolygon} from 'geojson';
import type {Areas, Shape} from './areas';

/** A walk stays among a few dongs, so a small cache of shapes is enough. */
const MAX_DECODED_SHAPES = 24;

/**
 * Returns a function from a position to the area that holds it, or -1.
 *
 * An answer is reused while the position is nearer to the last tested one than
 * that one is to its area's edge: no border can lie between the two.
 */
export function createLookup(areas: Areas) {
  const decoded = new Map<number, Feature<MultiPolygon>>();
  let found = -1;
  let testedLon = 0;
  let testedLat = 0;
  let clearanceSquared = 0;

  function polygonOf(area: number) {
    let polygon = decoded.get(area);
    if (!polygon) {
      if (decoded.size === MAX_DECODED_SHAPES) decoded.clear();
      polygon = multiPolygon(areas.shape(area));
      decoded.set(area, polygon);
    }
    return polygon;
  }

  function test(lon: number, lat: number) {
    const holdsPosition = (area: number) =>
      booleanPointInPolygon([lon, lat], polygonOf(area));

    if (found < 0 || !holdsPosition(found)) {
      found = areas.search([lon, lat, lon, lat]).find(holdsPosition) ?? -1;
    }
    testedLon = lon;
    testedLat = lat;
    clearanceSquared =
      found < 0
        ? 0
        : squaredDistanceToEdge(
            polygonOf(found).geometry.coordinates as Shape,
            lon,
            lat,
          );
    return found;
  }

  return function areaAt(lon: number, lat: number): number {
    const dx = lon - testedLon;
    const dy = lat - testedLat;
    return dx * dx + dy * dy < clearanceSquared ? found : test(lon, lat);
  };
}

/** In plain degrees, the plane in which the polygons are tested. */
function squaredDistanceToEdge(shape: Shape, x: number, y: number): number {
  let nearest = Infinity;
  let reach = Infinity;
  for (const rings of shape) {
    for (const ring of rings) {
      let bx = ring[0]![0] - x;
      let by = ring[0]![1] - y;
      for (let i = 1, length = ring.length; i < length; i++) {
        const ax = bx;
        const ay = by;
        const end = ring[i]!;
        bx = end[0] - x;
        by = end[1] - y;
        // Most edges lie wholly to one side, beyond the nearest so far.
        if (ax > reach ? bx > reach : ax < -reach && bx < -reach) continue;
        if (ay > reach ? by > reach : ay < -reach && by < -reach) continue;

        const dx = bx - ax;
        const dy = by - ay;
        const along = -(ax * dx + ay * dy) / (dx * dx + dy * dy);
        const clamped = along > 0 ? (along < 1 ? along : 1) : 0;
        const px = ax + clamped * dx;
        const py = ay + clamped * dy;
        if (px * px + py * py < nearest) {
          nearest = px * px + py * py;
          reach = Math.sqrt(nearest);
        }
      }
    }
  }
  return nearest;
}
