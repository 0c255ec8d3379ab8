import {findCertain} from './certainty';
import {findHeadway} from './drift';
import {hopsWithoutExcursions} from './excursions';
import {findGaits, findPaces, type Evidence} from './gait';
import {findDriven, growRides} from './rides';
import type {Step} from './steps';
import {findPieces} from './strays';

/** A new piece is in doubt for this long, which a wrong position rarely lasts. */
const NEW_PIECE_MS = 20_000;

export type Verdict = {
  step: Step;
  isAccepted: boolean;
  /** It is unlikely to be taken back, so its dong can be announced. */
  isSure: boolean;
  /** Since when the way to it is known, and was not ridden. */
  joinedSince: number;
  /** What the hop to it showed. Later steps cannot overturn the first two. */
  basis: 'onFoot' | 'driven' | 'awaitsProof' | 'plain';
};

type Past = {
  /** The steps go on from a ride or a stray position. */
  needsProof: boolean;
  /** Standing still is believed at Start. At Resume it may be a bus at a light. */
  isStart: boolean;
};

/**
 * Judges the steps as if the walk ended with the last of them. Those that are
 * part of an excursion get no verdict.
 */
export function judge(
  allSteps: Step[],
  {needsProof, isStart}: Past,
): Verdict[] {
  const hops = hopsWithoutExcursions(allSteps);
  const steps = [allSteps[0]!, ...hops.map(hop => hop.to)];
  const headway = findHeadway(hops);
  const paces = findPaces(hops);
  const isDriven = findDriven(hops);
  const evidence: Evidence = {hops, headway, paces, isDriven, needsProof};
  const gaits = findGaits(evidence);
  const isRidden = growRides(evidence, gaits);
  const isCertain = findCertain(evidence, gaits);
  const counts = headway.map((made, at) => made !== 'none' && !isRidden[at]);

  function basisOf(hop: number, isInDoubt: boolean): Verdict['basis'] {
    if (isDriven[hop]) return 'driven';
    if (isInDoubt) return 'awaitsProof';
    return gaits[hop] === 'proven' ? 'onFoot' : 'plain';
  }

  const verdicts: Verdict[] = [];
  let joinedSince = -Infinity;
  for (const {first, last, isStray} of findPieces(steps, hops, headway)) {
    const since = steps[first]!.t + NEW_PIECE_MS;
    const hasLasted = hops
      .slice(first, last)
      .some(({to}, index) => to.t >= since && isCertain[first + index]);
    for (let at = first; at <= last; at++) {
      const step = steps[at]!;
      const hop = at - 1;
      const isAfterRide = at === 0 ? needsProof : isRidden[hop]!;
      if (isAfterRide || hops[hop]?.isBreak) joinedSince = step.t;

      // Where the walker turns up counts, even if they only stand there.
      const opens = at === first && !isAfterRide && !isRidden[at];
      const witness = opens ? at : hop;
      verdicts.push({
        step,
        isAccepted: !isStray && (opens || !!counts[hop] || !!counts[at]),
        isSure:
          hasLasted &&
          !!isCertain[witness] &&
          ((isStart && at === 0) || headway[witness] === 'made'),
        joinedSince,
        basis: basisOf(hop, isAfterRide || isStray),
      });
    }
  }
  return verdicts;
}
