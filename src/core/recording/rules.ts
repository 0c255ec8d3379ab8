import {metresBetween, type Place} from '../geo';
import type {DongEntry} from '../progress/visits';
import {asStored, type TrackPoint} from '../storage/points';
import type {Fix} from './fix';

// Which fixes count. docs/recording.md gives the reasons and the limits.

export const MAX_ACCURACY_M = 30;
export const MAX_GAP_MS = 120_000;
const MAX_SPEED_MPS = 6.94;
export const MAX_AHEAD_OF_CLOCK_MS = 10 * 60_000;
const RIDE_MIN_ANCHOR_AGE_MS = 20_000;
const JITTER_M = 10;
const WALKING_PACE_MPS = 2;
const PROBATION_M = 100;
const PROBATION_MS = 180_000;
const FAST_PROBATION_MS = 360_000;
const SHORT_PROBATION_M = 50;

type Sighting = Place & {t: number};

/** All that the rules remember of a walk. Its size does not follow the walk's length. */
export type RuleState = {
  /** The time of Start or Resume, until the first batch after it has come. */
  notBefore: number | null;
  newestAccurateT: number | null;
  /** The last believable fix, accepted or not. Speed is measured from it. */
  anchor: Sighting | null;
  tooFastInARow: number;
  /** The end of the open segment. */
  lastAccepted: TrackPoint | null;
  segment: number;
  /** After a ride: the points that wait for proof of walking. */
  probation: {since: number; held: TrackPoint[]; pathM: number} | null;
  dongs: string[];
  acceptedCount: number;
  distanceM: number;
};

export type Ruling = {
  state: RuleState;
  /** To be stored in order; a later one replaces an earlier one of the same time. */
  points: TrackPoint[];
  /** The accepted points at which the walk enters, or re-enters, a dong. */
  entries: DongEntry[];
};

type DongAt = (place: Place) => string | null;

export function initialRules(startedAt: number): RuleState {
  return {
    notBefore: startedAt,
    newestAccurateT: null,
    anchor: null,
    tooFastInARow: 0,
    lastAccepted: null,
    segment: 0,
    probation: null,
    dongs: [],
    acceptedCount: 0,
    distanceM: 0,
  };
}

/** The ruling on no fixes at all. */
export const noRuling = (state: RuleState): Ruling => ({
  state,
  points: [],
  entries: [],
});

/** Extends a ruling with one batch of fixes, received at `now`. */
export function judgeBatch(
  before: Ruling,
  fixes: Fix[],
  now: number,
  dongAt: DongAt,
): Ruling {
  const ruling = copy(before);
  const earliest = ruling.state.notBefore ?? -Infinity;
  ruling.state.notBefore = null;

  const usable = fixes
    .filter(isPlausible)
    .filter(({t}) => t >= earliest && t <= now + MAX_AHEAD_OF_CLOCK_MS)
    .sort((a, b) => a.t - b.t);
  for (const fix of usable) {
    judgeFix(ruling, dongAt, {
      t: Math.round(fix.t),
      lon: asStored(fix.lon),
      lat: asStored(fix.lat),
      accuracyM: fix.accuracyM,
      accepted: false,
      segment: ruling.state.segment,
      dongCode: null,
    });
  }
  return ruling;
}

/** At Pause or End: settles any probation, closes the segment and drops the anchor. */
export function judgeStop(before: Ruling, dongAt: DongAt): Ruling {
  const ruling = copy(before);
  const {state} = ruling;
  if (state.probation && state.probation.pathM >= SHORT_PROBATION_M) {
    if (isWalkingPace(state.probation)) acceptHeld(ruling, dongAt);
  }
  state.probation = null;
  state.anchor = null;
  state.lastAccepted = null;
  state.tooFastInARow = 0;
  return ruling;
}

// The helpers below change a ruling in place. They replace what the state
// holds, never alter it, so this shallow copy keeps the two functions above pure.
function copy({state, points, entries}: Ruling): Ruling {
  return {state: {...state}, points: [...points], entries: [...entries]};
}

function isPlausible(fix: Fix): fix is Fix & {accuracyM: number} {
  return (
    Number.isFinite(fix.accuracyM) &&
    fix.accuracyM! >= 0 &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    (fix.lat !== 0 || fix.lon !== 0)
  );
}

function judgeFix(ruling: Ruling, dongAt: DongAt, point: TrackPoint) {
  const {state, points} = ruling;
  const previousT = state.newestAccurateT ?? -Infinity;
  if (point.t <= previousT) return;

  const counts =
    point.accuracyM <= MAX_ACCURACY_M &&
    isBelievable(state, point) &&
    (point.t - previousT > MAX_GAP_MS || !isJitter(state, point, dongAt));

  if (counts && !state.probation) return accept(ruling, point, dongAt);
  points.push(point);
  if (counts) hold(ruling, {...point, dongCode: dongAt(point)}, dongAt);
}

/** Tells walking from spikes and rides, and moves the anchor. */
function isBelievable(state: RuleState, {t, lon, lat}: TrackPoint): boolean {
  const {anchor} = state;
  const here = {t, lon, lat};
  state.newestAccurateT = t;

  if (!anchor || speedBetween(anchor, here) <= MAX_SPEED_MPS) {
    state.anchor = here;
    state.tooFastInARow = 0;
    return true;
  }
  state.tooFastInARow += 1;
  const isRide =
    (state.tooFastInARow >= 2 || state.probation !== null) &&
    t - anchor.t >= RIDE_MIN_ANCHOR_AGE_MS;
  if (isRide) {
    state.anchor = here;
    state.tooFastInARow = 0;
    state.lastAccepted = null;
    state.probation = {since: t, held: [], pathM: 0};
  }
  return false;
}

function isJitter(state: RuleState, point: TrackPoint, dongAt: DongAt) {
  const held = state.probation?.held ?? [];
  const last = held.at(-1) ?? state.lastAccepted;
  if (!last || metresBetween(last, point) >= JITTER_M) return false;

  const dong = dongAt(point);
  return (
    dong === null ||
    state.dongs.includes(dong) ||
    held.some(({dongCode}) => dongCode === dong)
  );
}

function hold(ruling: Ruling, point: TrackPoint, dongAt: DongAt) {
  const {since, held, pathM} = ruling.state.probation!;
  const last = held.at(-1);
  const probation = {
    since,
    held: [...held, point],
    pathM: pathM + (last ? metresBetween(last, point) : 0),
  };
  ruling.state.probation = probation;

  const neededMs = isWalkingPace(probation) ? PROBATION_MS : FAST_PROBATION_MS;
  if (probation.pathM >= PROBATION_M && spanMs(probation.held) >= neededMs) {
    acceptHeld(ruling, dongAt);
  }
}

function acceptHeld(ruling: Ruling, dongAt: DongAt) {
  const {held} = ruling.state.probation!;
  ruling.state.probation = null;
  for (const point of held) accept(ruling, point, dongAt);
}

function accept(ruling: Ruling, point: TrackPoint, dongAt: DongAt) {
  const {state} = ruling;
  const last = state.lastAccepted;
  if (last && point.t - last.t <= MAX_GAP_MS) {
    state.distanceM += metresBetween(last, point);
  } else if (state.acceptedCount > 0) {
    state.segment += 1;
  }

  const dongCode = dongAt(point);
  if (dongCode !== null && dongCode !== last?.dongCode) {
    ruling.entries.push({dongCode, t: point.t});
    state.dongs = [...new Set([...state.dongs, dongCode])];
  }
  state.lastAccepted = {
    ...point,
    accepted: true,
    segment: state.segment,
    dongCode,
  };
  state.acceptedCount += 1;
  ruling.points.push(state.lastAccepted);
}

const speedBetween = (a: Sighting, b: Sighting) =>
  metresBetween(a, b) / ((b.t - a.t) / 1000);

const spanMs = (points: TrackPoint[]) => points.at(-1)!.t - points[0]!.t;

const isWalkingPace = ({held, pathM}: {held: TrackPoint[]; pathM: number}) =>
  pathM <= (WALKING_PACE_MPS * spanMs(held)) / 1000;
