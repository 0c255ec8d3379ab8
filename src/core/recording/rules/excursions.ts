import {hopBetween, isTooFast, type Hop} from './hops';
import {MAX_GAP_MS} from './limits';
import type {Step} from './steps';

// Two errors of the receiver end where the walker could be: a dash away and back,
// and a position that sticks and then catches up. One straight hop replaces each.

export const MAX_EXCURSION_MS = 90_000;
const MIN_PACE_MPS = 2;
const PACE_MARGIN = 1.5;
/** A vehicle gets somewhere; an excursion's path is much longer than its result. */
const MAX_STRAIGHTNESS = 0.75;
/** A jump that fades comes back to within this share, faster than the walker could. */
const MAX_SHARE_OF_JUMP = 0.6;
const MAX_STUCK_MPS = 0.4;

export function hopsWithoutExcursions(steps: Step[]): Hop[] {
  const hops: Hop[] = [];
  for (let at = 1; at < steps.length; at++) {
    const hop = hopBetween(steps[at - 1]!, steps[at]!);
    const before = hops[hops.length - 1];
    if (!isTooFast(hop) || (before && isTooFast(before))) {
      hops.push(hop);
      continue;
    }

    const back = findReturn(steps, at, hop, before?.speed ?? 0);
    if (back) {
      hops.push(hopBetween(hop.from, steps[back]!, true));
      at = back;
    } else {
      const stuckAt = findSticking(hops, hop);
      const [first] = hops.splice(stuckAt ?? hops.length);
      hops.push(first ? hopBetween(first.from, hop.to, true) : hop);
    }
  }
  return hops;
}

/** The step at which a dash, whose first hop ends at `start`, comes back nearest. */
function findReturn(
  steps: Step[],
  start: number,
  dash: Hop,
  paceBefore: number,
) {
  const origin = dash.from;
  const pace = Math.max(MIN_PACE_MPS, paceBefore * PACE_MARGIN);
  let pathM = 0;
  let nearestM = Infinity;
  let found: number | undefined;

  for (let at = start; at < steps.length; at++) {
    const step = steps[at]!;
    if (step.t - origin.t > MAX_EXCURSION_MS) break;
    const hop = hopBetween(steps[at - 1]!, step);
    const direct = hopBetween(origin, step);
    pathM += hop.metres;
    const isFading =
      direct.metres < dash.metres * MAX_SHARE_OF_JUMP &&
      pathM - dash.metres > pace * (direct.seconds - dash.seconds);
    const limitM = Math.min(
      nearestM,
      pace * direct.seconds + origin.strideM,
      isTooFast(hop) || isFading ? pathM * MAX_STRAIGHTNESS : 0,
    );
    if (direct.metres < limitM && !isTooFast(direct)) {
      nearestM = direct.metres;
      found = at;
    } else if (found && !isTooFast(hop)) {
      break;
    }
  }
  return found;
}

/** The hop from which the position stood still, if a jump makes up for just that. */
function findSticking(hops: Hop[], jump: Hop): number | undefined {
  let first = hops.length;
  while (first > 0 && hops[first - 1]!.speed < MAX_STUCK_MPS) first--;
  const [before, stuck] = [hops[first - 1], hops[first]];
  if (!jump.isJump || !before || !stuck || before.isBreak) return undefined;

  const {speed, seconds} = hopBetween(stuck.from, jump.to);
  const pace = Math.max(MIN_PACE_MPS, before.speed * PACE_MARGIN);
  const fits = seconds * 1000 <= MAX_GAP_MS && speed <= pace;
  return fits && !isTooFast(before) ? first : undefined;
}
