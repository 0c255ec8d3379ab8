import * as v from 'valibot';
import {roughMetres} from '../../geo';
import type {GoodFix} from '../fix';

/** Over longer spans, a bend in the path hides the receiver's wobble. */
const MAX_WOBBLE_SPAN_MS = 12_000;
/** The share of an average that its newest value makes. */
const WOBBLE_WEIGHT = 0.08;
const ACCURACY_WEIGHT = 0.2;
/** A corner or a spike may raise the wobble only a little. */
const MAX_WOBBLE_RATIO = 2;
const MAX_WOBBLE_RISE_M = 0.5;

const MIN_STRIDE_M = 8;
const MAX_STRIDE_M = 35;
const STRIDE_PER_WOBBLE = 12;
const MIN_ROAM_M = 20;
const ROAM_PER_STRIDE = 2;
const ROAM_PER_ACCURACY = 3.3;

/**
 * Running averages of the accuracy that the phone claims, and of the wobble that
 * its fixes show. Either alone misleads: phones both flatter and smooth.
 */
export const Noise = v.object({accuracyM: v.number(), wobbleM: v.number()});
export type Noise = v.InferOutput<typeof Noise>;

export const firstNoise = ({accuracyM}: GoodFix): Noise => ({
  accuracyM,
  wobbleM: 0,
});

/** The noise after three fixes in a row, of which only the last is new. */
export function nextNoise(
  {accuracyM, wobbleM}: Noise,
  first: GoodFix,
  middle: GoodFix,
  last: GoodFix,
): Noise {
  const spanMs = last.t - first.t;
  const share = (middle.t - first.t) / spanMs;
  const expected = {
    lon: first.lon + (last.lon - first.lon) * share,
    lat: first.lat + (last.lat - first.lat) * share,
  };
  const seenM = Math.min(
    spanMs > MAX_WOBBLE_SPAN_MS ? 0 : roughMetres(expected, middle),
    wobbleM * MAX_WOBBLE_RATIO + MAX_WOBBLE_RISE_M,
  );
  return {
    accuracyM: accuracyM + (last.accuracyM - accuracyM) * ACCURACY_WEIGHT,
    wobbleM: wobbleM + (seenM - wobbleM) * WOBBLE_WEIGHT,
  };
}

/** The least hop whose length is mostly the walker's, not the receiver's. */
export const strideOf = ({accuracyM, wobbleM}: Noise) =>
  Math.min(
    MAX_STRIDE_M,
    Math.max(MIN_STRIDE_M, accuracyM, wobbleM * STRIDE_PER_WOBBLE),
  );

/** How far the position may roam while the phone lies still. */
export const roamOf = (noise: Noise) =>
  Math.max(
    MIN_ROAM_M,
    strideOf(noise) * ROAM_PER_STRIDE,
    noise.accuracyM * ROAM_PER_ACCURACY,
  );
