import {roughMetres} from '../../geo';
import type {Evidence, Gait} from './gait';
import {isTooFast, type Hop} from './hops';
import {MAX_SPEED_MPS} from './limits';

// A ride is sustained speed, together with all the crawling and standing on
// either side of it, up to the nearest proof of being on foot.

const SUSTAINED_S = 8;
/** A single hop that lasts this long is no mere jump of the position. */
const SUSTAINED_ALONE_S = 20;
const MIN_SHARE_OF_SPEED = 0.7;

/** Which hops only a vehicle could have made. */
export function findDriven(hops: Hop[]): boolean[] {
  const isDriven = hops.map(() => false);
  hops.forEach((hop, last) => {
    if (!isTooFast(hop)) return;
    let first = last;
    let {seconds} = hop;
    const neededS = () => (first === last ? SUSTAINED_ALONE_S : SUSTAINED_S);
    while (seconds < neededS()) {
      const before = hops[--first];
      if (!before || before.speed < MAX_SPEED_MPS * MIN_SHARE_OF_SPEED) return;
      if (hop.isJump && !isTooFast(before)) return;
      seconds += before.seconds;
    }
    if (roughMetres(hops[first]!.from, hop.to) > MAX_SPEED_MPS * seconds) {
      isDriven.fill(true, first, last + 1);
    }
  });
  return isDriven;
}

/** Which hops belong to a ride, given the gaits that are enough to end one. */
export function growRides(
  {hops, isDriven, needsProof}: Evidence,
  gaits: Gait[],
): boolean[] {
  if (!needsProof && !isDriven.includes(true)) return isDriven;
  const isRidden = [...isDriven];
  const grow = (isRiding: boolean, hop: Hop, at: number) => {
    const goesOn = isRiding && (gaits[at] === 'unknown' || hop.isBridge);
    // The first hop on foot may hold some braking, so it must not fill a dong.
    const isRisky = isRiding && hop.from.dongCode !== hop.to.dongCode;
    if (goesOn || isRisky) isRidden[at] = true;
    return goesOn || isDriven[at]!;
  };
  hops.reduce(grow, needsProof);
  hops.reduceRight(grow, false);
  return isRidden;
}
