import {MAX_BURST_MPS, MAX_WALKING_MPS, type Evidence, type Gait} from './gait';
import type {Hop} from './hops';
import {growRides} from './rides';

// A dong is announced only on evidence that is unlikely to be overturned.

/** A pace above a walker's may be a bus pulling away, until it has lasted. */
const BRISK_PROOF_S = 60;

/** Which hops are beyond reasonable doubt, if they count at all. */
export function findCertain(evidence: Evidence, gaits: Gait[]): boolean[] {
  const {hops, headway, paces} = evidence;
  const mayBeRidden = growRides(
    evidence,
    gaits.map(gait => (gait === 'likely' ? 'unknown' : gait)),
  );

  let briskS = 0;
  for (let at = 0; at < hops.length && briskS < BRISK_PROOF_S; at++) {
    const {isJump, seconds} = hops[at]!;
    const isBrisk = headway[at] === 'made' && paces[at]! > MAX_WALKING_MPS;
    if (!isJump) briskS = isBrisk && !mayBeRidden[at] ? briskS + seconds : 0;
  }
  const isPaceProven = briskS >= BRISK_PROOF_S;
  const isBurst = (hop?: Hop) =>
    !!hop && !hop.isBreak && hop.speed > MAX_BURST_MPS;
  // The slow hops beside a burst may be the same vehicle, starting or braking.
  return hops.map(
    (_, at) =>
      !mayBeRidden[at] &&
      (isPaceProven ||
        !(
          isBurst(hops[at - 2]) ||
          isBurst(hops[at - 1]) ||
          isBurst(hops[at]) ||
          isBurst(hops[at + 1])
        )),
  );
}
