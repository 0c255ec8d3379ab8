import {roughMetres} from '../../geo';
import type {Hop} from './hops';

// A still phone's position roams, but gets nowhere. So a hop is the walker's own
// only if it is part of a way that leads beyond the roaming.

const MIN_HEADWAY_MPS = 0.1;
/** How long such a way may be, in roams. */
const MAX_WINDING = 2;
/** A hop far slower than the rest of that way is a stop beside it. */
const MIN_SHARE_OF_PACE = 0.4;
/** A hop this brisk counts while it is too early to tell where it leads. */
const PROMISING_MPS = 0.6;
const PROMISING_FOR_MS = 45_000;
/** The part of a stride that shows the walker coming to a stop or leaving it. */
const MIN_EDGE_STRIDES = 0.3;
const LONG_STAND_S = 150;
const MAX_FLUKE_ROAMS = 1.6;

export type Headway = 'made' | 'likely' | 'none';

export function findHeadway(hops: Hop[]): Headway[] {
  const own = hops.map((_, at) => headwayAt(hops, at));
  dropFlukes(hops, own);
  return own.map((headway, at) => {
    const {isBreak, metres, to} = hops[at]!;
    const isEdge =
      headway !== 'made' &&
      !isBreak &&
      metres >= to.strideM * MIN_EDGE_STRIDES &&
      (own[at - 1] === 'made' || own[at + 1] === 'made');
    return isEdge ? 'made' : headway;
  });
}

/** In hours of standing, the position does roam far now and then. */
function dropFlukes(hops: Hop[], headway: Headway[]) {
  const standsFrom = (at: number, direction: 1 | -1) => {
    let seconds = 0;
    for (; headway[at] === 'none' && seconds < LONG_STAND_S; at += direction) {
      seconds += hops[at]!.seconds;
    }
    return seconds >= LONG_STAND_S;
  };

  for (let first = 1; first < hops.length; first++) {
    if (headway[first] === 'none' || !standsFrom(first - 1, -1)) continue;
    const origin = hops[first]!.from;
    let end = first;
    while (
      end < hops.length &&
      !standsFrom(end, 1) &&
      roughMetres(origin, hops[end]!.to) < origin.roamM * MAX_FLUKE_ROAMS
    ) {
      end++;
    }
    if (standsFrom(end, 1)) headway.fill('none', first, end);
  }
}

function headwayAt(hops: Hop[], at: number): Headway {
  const hop = hops[at]!;
  if (hop.isBreak) return 'none';
  if (leadsAway(hops, at, -1) || leadsAway(hops, at, 1)) return 'made';
  return hop.speed >= PROMISING_MPS && isUndecided(hops, at)
    ? 'likely'
    : 'none';
}

/** Follows the way from a hop, back or forward in time. */
function leadsAway(hops: Hop[], at: number, direction: 1 | -1): boolean {
  const {from, to, speed} = hops[at]!;
  const origin = direction > 0 ? from : to;
  const {roamM} = to;
  let pathM = 0;
  let seconds = 0;
  for (let hop = hops[at]; hop && !hop.isBreak; hop = hops[(at += direction)]) {
    if (speed < hop.speed * MIN_SHARE_OF_PACE) return false;
    pathM += hop.metres;
    seconds += hop.seconds;
    if (pathM < roamM) continue;
    const awayM = roughMetres(origin, direction > 0 ? hop.to : hop.from);
    if (awayM >= roamM) return awayM >= seconds * MIN_HEADWAY_MPS;
    if (pathM > roamM * MAX_WINDING) return false;
  }
  return false;
}

/** The fixes stop too soon after the hop to show where it leads. */
function isUndecided(hops: Hop[], at: number): boolean {
  const until = hops[at]!.to.t + PROMISING_FOR_MS;
  for (let hop = hops[at]; hop && !hop.isBreak; hop = hops[++at]) {
    if (hop.to.t > until) return false;
  }
  return true;
}
