import {roughMetres} from '../../geo';
import {MAX_GAP_MS, MAX_SPEED_MPS} from './limits';
import type {Step} from './steps';

/** The way from one step to the next. */
export type Hop = {
  from: Step;
  to: Step;
  metres: number;
  seconds: number;
  speed: number;
  /** The path between its ends is unknown: the position jumped, or fixes stopped. */
  isBreak: boolean;
  isJump: boolean;
  /** It stands in for an excursion, so it is a guess and proves nothing. */
  isBridge: boolean;
};

export function hopBetween(from: Step, to: Step, isBridge = false): Hop {
  const isJump = to.isJump && !isBridge;
  const metres = roughMetres(from, to);
  const seconds = (to.t - from.t) / 1000;
  const isBreak = isJump || to.t - from.t > MAX_GAP_MS;
  return {
    from,
    to,
    metres,
    seconds,
    speed: metres / seconds,
    isBreak,
    isJump,
    isBridge,
  };
}

export const isTooFast = (hop: Hop) => hop.speed > MAX_SPEED_MPS;

/** After a silence that ends where it began, nothing has been missed. */
export const isUnseenMove = (hop: Hop) =>
  hop.isBreak && hop.metres >= hop.to.roamM;

/** The hops from `first` up to, but not including, `end`. */
export type Span = {first: number; end: number};
