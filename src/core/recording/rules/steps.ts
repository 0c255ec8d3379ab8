import * as v from 'valibot';
import {roughMetres, type GeoPoint} from '../../geo';
import {GoodFix} from '../fix';
import {MAX_ACCURACY_M, MAX_SPEED_MPS} from './limits';
import {firstNoise, nextNoise, Noise, roamOf, strideOf} from './noise';

// Reduces the fixes to steps: the few that could become points of the route.

/** A position repeated this closely is not news: the receiver may be frozen. */
const REPEAT_M = 0.3;
/** Under the spec's gap, so that the slowest walk stays in one segment. */
const MAX_STEP_MS = 100_000;
/** So that the newest minutes stay few steps at any speed. */
const MIN_STEP_MS = 2900;
const MIN_JUMP_M = 15;
const JUMP_PER_WOBBLE = 5;
/** A step is set before such a gain in speed, so that no hop is half a ride. */
const SURGE_MPS = 2;
const PACE_WEIGHT = 0.3;
/** With longer strides, a fix just over a border says too little. */
const MAX_STRIDE_AT_BORDER_M = 20;
/** A vague fix can expose a lone accurate one that is this many accuracies away. */
const WITNESS_ACCURACIES = 4;
const MIN_WITNESS_SILENCE_MS = 20_000;

export const Step = v.object({
  ...GoodFix.entries,
  dongCode: v.nullable(v.string()),
  strideM: v.number(),
  roamM: v.number(),
  /** No walker could have come here from the fix before. */
  isJump: v.boolean(),
});
export type Step = v.InferOutput<typeof Step>;

export const Trail = v.object({
  steps: v.array(Step),
  /** The newest accurate fix that was news. It stands in as a last step. */
  tip: Step,
  beforeTip: v.nullable(Step),
  /** The newest inaccurate fix since the tip. */
  witness: v.nullable(GoodFix),
  noise: Noise,
  paceMps: v.number(),
});
export type Trail = v.InferOutput<typeof Trail>;

export type DongAt = (point: GeoPoint) => string | null;

export const stepsOf = ({steps, tip}: Trail) =>
  steps.at(-1)?.t === tip.t ? steps : [...steps, tip];

export const isAccurate = (fix: GoodFix) => fix.accuracyM <= MAX_ACCURACY_M;

export const isRepeat = ({tip}: Trail, fix: GoodFix) =>
  roughMetres(tip, fix) < REPEAT_M;

export function startTrail(fix: GoodFix, dongAt: DongAt): Trail {
  const noise = firstNoise(fix);
  const tip = toStep(fix, noise, dongAt(fix), false);
  return {steps: [tip], tip, beforeTip: null, witness: null, noise, paceMps: 0};
}

/** The trail with one more accurate fix. */
export function extendTrail(trail: Trail, fix: GoodFix, dongAt: DongAt): Trail {
  const {tip: previous, beforeTip, paceMps} = trail;
  const metres = roughMetres(previous, fix);
  const speed = Math.min(MAX_SPEED_MPS, metres / secondsFrom(previous, fix));
  const isJump = jumpsTo(trail, fix, metres);
  const noise =
    beforeTip && !isJump && !previous.isJump
      ? nextNoise(trail.noise, beforeTip, previous, fix)
      : trail.noise;
  const tip = toStep(fix, noise, dongAt(fix), isJump);

  const isSudden =
    isJump || (speed > paceMps + SURGE_MPS && isStep(trail.steps, tip));
  const isLate = fix.t - trail.steps.at(-1)!.t > MAX_STEP_MS;
  const steps = isSudden || isLate ? stepsOf(trail) : trail.steps;
  return {
    steps: isSudden || isStep(steps, tip) ? [...steps, tip] : steps,
    tip,
    beforeTip: previous,
    witness: null,
    noise,
    paceMps: paceMps + (speed - paceMps) * PACE_WEIGHT,
  };
}

function toStep(
  {t, lon, lat, accuracyM}: GoodFix,
  noise: Noise,
  dongCode: string | null,
  isJump: boolean,
): Step {
  const strideM = Math.round(strideOf(noise));
  const roamM = Math.round(roamOf(noise));
  return {t, lon, lat, accuracyM, dongCode, strideM, roamM, isJump};
}

const secondsFrom = (from: GoodFix, to: GoodFix) => (to.t - from.t) / 1000;

function jumpsTo(trail: Trail, fix: GoodFix, metres: number): boolean {
  const {tip, witness, noise, paceMps} = trail;
  const seconds = secondsFrom(tip, fix);
  const slackM = Math.max(MIN_JUMP_M, noise.wobbleM * JUMP_PER_WOBBLE);
  if (metres > Math.max(MAX_SPEED_MPS * seconds, paceMps * seconds + slackM)) {
    return true;
  }
  return (
    witness !== null &&
    fix.t - tip.t > MIN_WITNESS_SILENCE_MS &&
    roughMetres(witness, fix) >
      witness.accuracyM * WITNESS_ACCURACIES +
        MAX_SPEED_MPS * secondsFrom(witness, fix)
  );
}

function isStep(steps: Step[], tip: Step): boolean {
  const last = steps.at(-1)!;
  return (
    tip.t - last.t > MAX_STEP_MS ||
    (tip.t - last.t >= MIN_STEP_MS && roughMetres(last, tip) >= tip.strideM) ||
    (tip.dongCode !== last.dongCode &&
      tip.strideM <= MAX_STRIDE_AT_BORDER_M &&
      steps.every(step => step.dongCode !== tip.dongCode))
  );
}
