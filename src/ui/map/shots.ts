import type {Boundaries, Dong} from '../../core/boundaries/pack';
import {boxAround} from '../../core/geo';
import {routeEnd, type Route} from '../lib/route';
import type {Shot} from './camera';
import {CLOSE_ZOOM} from './layers';

const DONG_MAX_ZOOM = 13;
const OPENING_MAX_ZOOM = 12.3;

export const countryShot = (boundaries: Boundaries): Shot => ({
  box: boundaries.areas.dong.bounds,
});

/** Always close enough for the dong to be drawn as a polygon. */
export const dongShot = (boundaries: Boundaries, dong: Dong): Shot => ({
  box: boxAround(
    // Not its remote islets, or the middle of Ulleung-eup would be open sea.
    boundaries.areas.dong
      .shape(dong.area)
      .map(([outer]) => outer!)
      .reduce((a, b) => (b.length > a.length ? b : a)),
  ),
  minZoom: CLOSE_ZOOM + 0.1,
  maxZoom: DONG_MAX_ZOOM,
});

/** Null for a route with no points. */
export function routeShot(route: Route, maxZoom: number): Shot | null {
  const points = [...route.settled, ...route.tail].flat();
  return points.length ? {box: boxAround(points), maxZoom} : null;
}

/** The latest walk among its neighbours, or the whole country if it has no dongs to show. */
export function openingShot(boundaries: Boundaries, latest: Route): Shot {
  const end = routeEnd(latest);
  return end && boundaries.isNearKorea(...end)
    ? routeShot(latest, OPENING_MAX_ZOOM)!
    : countryShot(boundaries);
}
