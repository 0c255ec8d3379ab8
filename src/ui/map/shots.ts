import type {
  Boundaries,
  Division,
  Dong,
  Territory,
} from '../../core/boundaries/pack';
import {boxAround, type Box, type LonLat} from '../../core/geo';
import {routeEnd, type Route} from '../lib/route';
import type {Shot} from './camera';
import {CLOSE_ZOOM, DISTRICT_ZOOM} from './zooms';

const DONG_MAX_ZOOM = 13;
export const OPENING_ZOOM = 12.3;
/** Tight, since a city needs every point of a phone's width for its names. */
const TERRITORY_PADDING = 6;
const BOX_DETAILS = {province: 4.5, district: 6, dong: 10};

/** The box of the part that holds its dot, or the middle of Ulleung-eup would be open sea. */
function mainBox(boundaries: Boundaries, {level, area, centre}: Division): Box {
  const [main] = boundaries.areas[level].sheet(BOX_DETAILS[level]).shape(area);
  return boxAround([centre, ...(main?.[0] ?? [])]);
}

export const countryShot = (boundaries: Boundaries): Shot => ({
  box: boundaries.areas.dong.bounds,
});

/** A district is framed with the dots of all its dongs, on whatever island. */
export function territoryShot(
  boundaries: Boundaries,
  subject: Territory,
): Shot {
  const [west, south, east, north] = mainBox(boundaries, subject);
  const dongs = subject.level === 'district' ? boundaries.dongsIn(subject) : [];
  return {
    box: boxAround([
      [west, south],
      [east, north],
      ...dongs.map(dong => dong.centre),
    ]),
    padding: TERRITORY_PADDING,
    betterZoom: CLOSE_ZOOM + 0.01,
    minZoom: DISTRICT_ZOOM + 0.1,
    maxZoom: DONG_MAX_ZOOM,
    subject,
  };
}

/** Always close enough for the dong to be drawn as a polygon. */
export const dongShot = (boundaries: Boundaries, dong: Dong): Shot => ({
  box: mainBox(boundaries, dong),
  minZoom: CLOSE_ZOOM + 0.1,
  maxZoom: DONG_MAX_ZOOM,
  subject: dong.district,
});

/** Keeps a dong that was tapped at `at` clear of its card. */
export const revealShot = (
  boundaries: Boundaries,
  dong: Dong,
  at: LonLat,
): Shot => ({
  reveal: {box: boundaries.areas.dong.box(dong.area), at},
  subject: dong.district,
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
    ? routeShot(latest, OPENING_ZOOM)!
    : countryShot(boundaries);
}
