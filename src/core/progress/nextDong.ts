import {towardsEdge} from '../boundaries/edge';
import type {Boundaries, Dong} from '../boundaries/pack';
import {METRES_PER_DEGREE, metresBetween, type Box, type LonLat} from '../geo';

/** A dong, and the nearest point of its border. */
export type Approach = {dong: Dong; border: LonLat; metres: number};

const FIRST_REACH_M = 400;
/** Farther than any two dongs are apart. */
const LAST_REACH_M = 1_000_000;
/** Covers the error of treating a few hundred kilometres as flat. */
const SLACK = 0.99;

const cosine = (degrees: number) => Math.cos((degrees * Math.PI) / 180);
const between = (a: LonLat, b: LonLat) =>
  metresBetween({lon: a[0], lat: a[1]}, {lon: b[0], lat: b[1]});

export function approach(
  boundaries: Boundaries,
  dong: Dong,
  from: LonLat,
): Approach {
  const [lon, lat] = from;
  const squash = cosine((lat + dong.centre[1]) / 2);
  const shape = boundaries.areas.dong.shape(dong.area);
  const [east, north] = towardsEdge(shape, lon, lat, squash);
  const border: LonLat = [lon + east, lat + north];
  return {dong, border, metres: between(from, border)};
}

/** No point of the box is nearer than this. */
function metresToBox([west, south, east, north]: Box, [lon, lat]: LonLat) {
  const dx = Math.max(0, west - lon, lon - east) * cosine((lat + north) / 2);
  const dy = Math.max(0, south - lat, lat - north);
  return Math.hypot(dx, dy) * METRES_PER_DEGREE * SLACK;
}

/** The unwalked dong with the nearest border, other than the one stood in. Null abroad. */
export function nearestUnwalked(
  boundaries: Boundaries,
  visited: ReadonlySet<Dong>,
  from: LonLat,
): Approach | null {
  const [lon, lat] = from;
  if (!boundaries.isNearKorea(lon, lat)) return null;
  const areas = boundaries.areas.dong;
  const tried = new Set([boundaries.dongAt(lon, lat)]);
  let best: Approach | null = null;

  for (
    let reach = FIRST_REACH_M;
    ;
    reach = Math.min(reach * 4, best?.metres ?? Infinity)
  ) {
    const dy = reach / SLACK / METRES_PER_DEGREE;
    const dx = dy / cosine(lat + dy / 2);
    const candidates = areas
      .search([lon - dx, lat - dy, lon + dx, lat + dy])
      .map(area => boundaries.dong(area))
      .filter(dong => !visited.has(dong) && !tried.has(dong))
      .map(dong => ({dong, atLeast: metresToBox(areas.box(dong.area), from)}))
      .sort((a, b) => a.atLeast - b.atLeast);
    for (const {dong, atLeast} of candidates) {
      if (best && atLeast >= best.metres) break;
      tried.add(dong);
      const next = approach(boundaries, dong, from);
      if (!best || next.metres < best.metres) best = next;
    }
    if ((best?.metres ?? LAST_REACH_M) <= reach) return best;
  }
}

/** The dong to head for, and what it was chosen from. */
export type Guidance = {
  target: Approach | null;
  from: LonLat;
  here: Dong | null;
  visited: ReadonlySet<Dong>;
};

/** The search is repeated after this far, or this part of the way. */
const RESEARCH = {metres: 10, part: 0.02};
/** Another dong takes over only when it is nearer by this much. */
const TAKEOVER = {metres: 40, part: 0.15};

const marginOf = ({metres, part}: typeof RESEARCH, target: Approach | null) =>
  Math.max(metres, part * (target?.metres ?? 0));

/** Follows a walker. It returns `last` itself for as long as that still holds. */
export function guide(
  boundaries: Boundaries,
  visited: ReadonlySet<Dong>,
  from: LonLat,
  last: Guidance | null,
): Guidance {
  const here = boundaries.dongAt(...from);
  if (last?.visited === visited && last.here === here) {
    const isAllWalked = visited.size === boundaries.dongCount;
    if (
      isAllWalked ||
      between(last.from, from) < marginOf(RESEARCH, last.target)
    ) {
      return last;
    }
  }

  let target = nearestUnwalked(boundaries, visited, from);
  const held = last?.target?.dong;
  if (
    target &&
    held &&
    held !== target.dong &&
    held !== here &&
    !visited.has(held)
  ) {
    const kept = approach(boundaries, held, from);
    if (kept.metres - target.metres < marginOf(TAKEOVER, kept)) target = kept;
  }
  return {target, from, here, visited};
}

/** How far it is to a point, and in which of eight directions: 0 is north, 2 east. */
export function wayTo(from: LonLat, to: LonLat) {
  const east = (to[0] - from[0]) * cosine((from[1] + to[1]) / 2);
  const turn = Math.atan2(east, to[1] - from[1]) / (2 * Math.PI);
  return {metres: between(from, to), direction: Math.round(turn * 8 + 8) % 8};
}
