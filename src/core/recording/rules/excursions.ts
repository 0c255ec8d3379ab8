import {hopBetween, isTooFast, type Hop} from './hops';
import type {Step} from './steps';

// An excursion is a dash away and back to where the walker could be: the
// receiver's error. One straight hop takes its place.

export const MAX_EXCURSION_MS = 90_000;
const MIN_PACE_MPS = 2;
const PACE_MARGIN = 1.5;
/** A vehicle gets somewhere; an excursion's path is much longer than its result. */
const MAX_STRAIGHTNESS = 0.75;

export function hopsWithoutExcursions(steps: Step[]): Hop[] {
  const hops: Hop[] = [];
  let before: Hop | undefined;
  for (let at = 1; at < steps.length; at++) {
    let hop = hopBetween(steps[at - 1]!, steps[at]!);
    if (isTooFast(hop) && !(before && isTooFast(before))) {
      const back = findReturn(steps, at - 1, before?.speed ?? 0);
      if (back) {
        hop = hopBetween(hop.from, steps[back]!, true);
        at = back;
      }
    }
    hops.push(hop);
    before = hop;
  }
  return hops;
}

/** The step at which a dash comes back nearest to where the position left. */
function findReturn(steps: Step[], left: number, paceBefore: number) {
  const origin = steps[left]!;
  const pace = Math.max(MIN_PACE_MPS, paceBefore * PACE_MARGIN);
  let pathM = 0;
  let nearestM = Infinity;
  let found: number | undefined;

  for (let at = left + 1; at < steps.length; at++) {
    const step = steps[at]!;
    if (step.t - origin.t > MAX_EXCURSION_MS) break;
    const hop = hopBetween(steps[at - 1]!, step);
    pathM += hop.metres;
    if (!isTooFast(hop)) {
      if (found) break;
      continue;
    }
    const direct = hopBetween(origin, step);
    const reachM = pace * direct.seconds + origin.strideM;
    const limitM = Math.min(nearestM, reachM, pathM * MAX_STRAIGHTNESS);
    if (direct.metres < limitM && !isTooFast(direct)) {
      nearestM = direct.metres;
      found = at;
    }
  }
  return found;
}
