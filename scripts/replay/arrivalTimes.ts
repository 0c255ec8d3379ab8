import type {Fix} from '../../src/core/recording/fix';

/** A longer silence is a wrong date. */
const MAX_SILENCE_MS = 24 * 3_600_000;
/** A fix is merely late if the dates are back on course within this many fixes. */
const MAX_LATE_FIXES = 3;
/** A step that comes back to within this many intervals undoes an earlier one. */
const UNDO_INTERVALS = 4;

/**
 * When each fix of a log came, by a clock that follows the dates but not their
 * steps. A step is a fall, a rise that is undone or undoes a fall, or a rise of
 * over a day. Any other rise is a silence.
 */
export function arrivalTimes(fixes: Fix[]): number[] {
  const rises = risesIn(fixes);
  const forward = rises.filter(ms => ms > 0).sort((a, b) => a - b);
  const usualMs = Math.min(
    forward[(forward.length - 1) >> 1] ?? 0,
    MAX_SILENCE_MS,
  );
  const toleranceMs = usualMs * UNDO_INTERVALS;

  const falls = rises.filter(ms => ms < 0);
  const elapsed = rises.map(ms => {
    if (ms < 0) return usualMs;
    const undone =
      ms > toleranceMs
        ? falls.findIndex(fall => Math.abs(fall + ms) <= toleranceMs)
        : -1;
    if (undone >= 0) falls.splice(undone, 1);
    return undone >= 0 || ms > MAX_SILENCE_MS ? usualMs : ms;
  });

  // The first fix alone may be the one with the wrong date.
  const isFirstWrong = elapsed[1] !== rises[1] && elapsed[2] === rises[2];
  let now = isFirstWrong ? fixes[1]!.t - usualMs : fixes[0]!.t;
  return elapsed.map(ms => (now += ms));
}

/** By how much each fix moves the dates on. Repeated and late ones do not. */
function risesIn(fixes: Fix[]): number[] {
  const seen = new Set<string>();
  let latest = fixes[0]!.t;
  return fixes.map(({t, lat, lon}, index) => {
    const identity = `${t} ${lat} ${lon}`;
    const isStale =
      seen.has(identity) ||
      (t < latest &&
        fixes
          .slice(index + 1, index + 1 + MAX_LATE_FIXES)
          .some(next => next.t > latest));
    seen.add(identity);
    if (isStale) return 0;
    const rise = t - latest;
    latest = t;
    return rise;
  });
}
