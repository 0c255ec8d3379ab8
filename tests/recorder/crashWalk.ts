import {offset, seededRandom, stroll, wander} from '../support/paths';
import {T0} from '../support/records';
import {cell} from '../support/standIn';

/** A walk, a ride and another walk, in batches of one to four fixes. */
export function crashBatches() {
  const random = seededRandom(11);
  const first = wander(offset(cell(1830), 380), T0, 120, random);
  const ride = stroll(first.at(-1), first.at(-1).t + 3000, 30, {
    stepM: 45,
    stepMs: 3000,
  });
  const second = wander(ride.at(-1), ride.at(-1).t + 3000, 250, random);

  const fixes = [...first, ...ride, ...second];
  const batches = [];
  while (fixes.length) batches.push(fixes.splice(0, 1 + random() * 4));
  return batches;
}
