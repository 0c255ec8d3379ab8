import * as v from 'valibot';
import {asStored} from '../storage/points';
import {GoodFix, type Fix} from './fix';
import {isAccurate} from './rules/steps';

// Turns what the phone delivers into fixes that are plausible, in order, spaced
// out, and dated on the walk's timeline whatever their own dates say.

/**
 * About 2 s. iOS sends a fix each second, whatever interval is asked for, and so
 * can Android, which loses the interval when it restores the task.
 */
const MIN_SPACING_MS = 1900;
/** Two batches this far apart, whose dates are as far apart, are live. */
const MIN_LIVE_INTERVAL_MS = 500;
const MAX_LIVE_ERROR = 0.5;

export const Intake = v.object({
  /** The newest fix let in or thinned out; before any, just before Start or Resume. */
  newestAt: v.number(),
  lastKept: v.nullable(GoodFix),
  /** What is added to a fix's own date. */
  offsetMs: v.number(),
  /** Fixes dated in the past. They are stale, unless the next batch follows on. */
  backdated: v.nullable(
    v.object({fixes: v.array(GoodFix), receivedAt: v.number()}),
  ),
});
export type Intake = v.InferOutput<typeof Intake>;

export const openIntake = (at: number): Intake => ({
  newestAt: at - 1,
  lastKept: null,
  offsetMs: 0,
  backdated: null,
});

/** The batch's plausible fixes, in the order of their own dates. */
export const plausibleFixes = (fixes: Fix[]): GoodFix[] =>
  fixes
    .filter(isPlausible)
    .map(({t, lon, lat, accuracyM}) => ({
      t: Math.round(t),
      lon: asStored(lon),
      lat: asStored(lat),
      accuracyM,
    }))
    .sort((a, b) => a.t - b.t);

function isPlausible(fix: Fix): fix is GoodFix {
  return (
    Number.isFinite(fix.t) &&
    Number.isFinite(fix.accuracyM) &&
    fix.accuracyM! >= 0 &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    (fix.lat !== 0 || fix.lon !== 0)
  );
}

/** Lets in a batch of plausible fixes that was received at `now`. */
export function admit(intake: Intake, batch: GoodFix[], now: number) {
  const {fixes, offsetMs, backdated} = redate(intake, batch, now);
  let {newestAt, lastKept} = intake;
  const kept: GoodFix[] = [];
  for (const fix of fixes) {
    if (fix.t <= newestAt) continue;
    newestAt = fix.t;
    if (!lastKept || isWorthKeeping(fix, lastKept)) kept.push((lastKept = fix));
  }
  return {intake: {newestAt, lastKept, offsetMs, backdated}, fixes: kept};
}

const isWorthKeeping = (fix: GoodFix, last: GoodFix) =>
  fix.t - last.t >= MIN_SPACING_MS || (isAccurate(fix) && !isAccurate(last));

const shift = (fixes: GoodFix[], ms: number) =>
  ms === 0 ? fixes : fixes.map(fix => ({...fix, t: fix.t + ms}));

function redate(intake: Intake, batch: GoodFix[], now: number) {
  const {newestAt, offsetMs, backdated} = intake;
  const newest = batch.at(-1)!;
  const timely = shift(batch, offsetMs).filter(
    ({t}) => t > newestAt && t <= now,
  );
  const toNowMs = now - newest.t;

  // Nothing comes from the future, so such a date is wrong, and the newest is now.
  if (offsetMs > toNowMs) {
    const early = batch.filter(({t}) => t + offsetMs > now);
    const isOffset = early.length >= timely.length;
    return {
      fixes: isOffset
        ? [...timely, ...shift(early, toNowMs)].sort((a, b) => a.t - b.t)
        : timely,
      offsetMs: isOffset ? toNowMs : offsetMs,
      backdated: null,
    };
  }
  if (timely.length) return {fixes: timely, offsetMs, backdated: null};

  if (backdated && followsOn(backdated, newest, now)) {
    const fixes = shift([...backdated.fixes, ...batch], toNowMs);
    return {fixes, offsetMs: toNowMs, backdated: null};
  }
  return {fixes: [], offsetMs, backdated: {fixes: batch, receivedAt: now}};
}

function followsOn(
  {fixes, receivedAt}: NonNullable<Intake['backdated']>,
  newest: GoodFix,
  now: number,
) {
  const elapsedMs = now - receivedAt;
  const errorMs = Math.abs(newest.t - fixes.at(-1)!.t - elapsedMs);
  return (
    elapsedMs >= MIN_LIVE_INTERVAL_MS && errorMs <= elapsedMs * MAX_LIVE_ERROR
  );
}
