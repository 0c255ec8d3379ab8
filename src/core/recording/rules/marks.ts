import * as v from 'valibot';
import {metresBetween} from '../../geo';
import {GoodFix} from '../fix';
import {MAX_GAP_MS, MAX_SPEED_MPS} from './limits';
import type {Step} from './steps';

// Strings the accepted steps into segments, within the spec's limits.

/** For this long, a step that is too fast is skipped. Then it opens a segment. */
const MAX_SKIP_MS = 20_000;

/** An accepted point, with the walk's totals up to it. */
export const Mark = v.object({
  ...GoodFix.entries,
  dongCode: v.nullable(v.string()),
  segment: v.number(),
  distanceM: v.number(),
  count: v.number(),
  isSure: v.boolean(),
});
export type Mark = v.InferOutput<typeof Mark>;

/** The mark that follows `last`, or null if the step cannot. */
export function nextMark(
  last: Mark | null,
  step: Step,
  joinedSince: number,
  isSure: boolean,
): Mark | null {
  const {t, lon, lat, accuracyM, dongCode} = step;
  const mark = {
    t,
    lon,
    lat,
    accuracyM,
    dongCode,
    isSure,
    segment: 0,
    distanceM: 0,
    count: 1,
  };
  if (!last) return mark;

  const ms = t - last.t;
  const canJoin = last.t >= joinedSince && ms <= MAX_GAP_MS;
  const metres = canJoin ? metresBetween(last, step) : Infinity;
  const joins = metres <= (MAX_SPEED_MPS * ms) / 1000;
  if (canJoin && !joins && ms <= MAX_SKIP_MS) return null;

  mark.segment = joins ? last.segment : last.segment + 1;
  mark.distanceM = joins ? last.distanceM + metres : last.distanceM;
  mark.count = last.count + 1;
  return mark;
}
