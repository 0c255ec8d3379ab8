import * as v from 'valibot';
import type {GoodFix} from '../fix';
import {MAX_EXCURSION_MS} from './excursions';
import {judge, type Verdict} from './judge';
import {Mark, nextMark} from './marks';
import {
  extendTrail,
  isAccurate,
  isRepeat,
  startTrail,
  stepsOf,
  Trail,
  type DongAt,
} from './steps';

// The route as it stands: a settled part, and the newest minutes, which are
// judged again at every fix. docs/recording.md gives the reasons.

const MIN_PROVISIONAL_MS = MAX_EXCURSION_MS + 30_000;
/** Steps that prove nothing settle at this age, unless they are few. */
const MAX_PROVISIONAL_MS = 15 * 60_000;
const FEW_STEPS = 24;
const MAX_STEPS = 70;
/** Settled steps that are kept, to judge the next ones by. */
const LEAD_IN_STEPS = 6;

/** All that the rules remember. Its size does not follow the walk's length. */
export const Track = v.object({
  trail: v.nullable(Trail),
  /** The trail goes on from a ride or a stray position. */
  needsProof: v.boolean(),
  /** No verdict up to this time will change. */
  settledUntil: v.number(),
  lastSettled: v.nullable(Mark),
  /** The time of Start or Resume, across which no points are joined. */
  openedAt: v.number(),
});
export type Track = v.InferOutput<typeof Track>;

/** A track and what follows from it. `marks` are the provisional points. */
export type Ruling = {track: Track; verdicts: Verdict[]; marks: Mark[]};

/** An empty track after Start or Resume. All that came before it is settled. */
export const openTrack = (at: number, lastSettled: Mark | null): Track => ({
  trail: null,
  needsProof: false,
  settledUntil: lastSettled?.t ?? at - 1,
  lastSettled,
  openedAt: Math.max(at, (lastSettled?.t ?? -Infinity) + 1),
});

export const lastMark = ({marks, track}: Ruling) =>
  marks.at(-1) ?? track.lastSettled;

export function ruleOn(track: Track): Ruling {
  const {trail, needsProof, settledUntil, openedAt} = track;
  if (!trail) return {track, verdicts: [], marks: []};

  const isStart = track.lastSettled === null;
  const verdicts = judge(stepsOf(trail), {needsProof, isStart});
  const lastStepT = trail.steps.at(-1)!.t;
  const marks: Mark[] = [];
  let last = track.lastSettled;
  for (const {step, isAccepted, isSure, joinedSince} of verdicts) {
    if (!isAccepted || step.t <= settledUntil) continue;
    const since = Math.max(joinedSince, openedAt);
    const mark = nextMark(last, step, since, isSure && step.t <= lastStepT);
    if (mark) marks.push((last = mark));
  }
  return {track, verdicts, marks};
}

export function addFix(ruling: Ruling, fix: GoodFix, dongAt: DongAt): Ruling {
  const {track} = ruling;
  const {trail} = track;
  if (!isAccurate(fix)) {
    const witnessed = trail && {...trail, witness: fix};
    return {...ruling, track: {...track, trail: witnessed}};
  }
  if (!trail) return ruleOn({...track, trail: startTrail(fix, dongAt)});
  if (isRepeat(trail, fix)) return ruling;

  const settled = settle(ruling, trail);
  return ruleOn({...settled, trail: extendTrail(settled.trail, fix, dongAt)});
}

/** Drops the steps that nothing could overturn any more. */
function settle({track, verdicts, marks}: Ruling, trail: Trail) {
  for (let at = verdicts.length - 2; at >= 0; at--) {
    const {step, basis} = verdicts[at]!;
    if (step.t <= track.settledUntil) break;
    const ageMs = trail.tip.t - step.t;
    const later = verdicts.length - at;
    const isClear = basis === 'onFoot' || basis === 'driven';
    const isFinal =
      (isClear && ageMs >= MIN_PROVISIONAL_MS) ||
      (later > FEW_STEPS && ageMs >= MAX_PROVISIONAL_MS) ||
      later > MAX_STEPS;
    if (!isFinal) continue;

    const from = verdicts[Math.max(0, at - LEAD_IN_STEPS)]!.step.t;
    return {
      ...track,
      trail: {...trail, steps: trail.steps.filter(({t}) => t >= from)},
      needsProof: basis === 'driven' || basis === 'awaitsProof',
      settledUntil: step.t,
      lastSettled:
        marks.filter(({t}) => t <= step.t).at(-1) ?? track.lastSettled,
    };
  }
  return {...track, trail};
}
