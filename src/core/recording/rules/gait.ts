import type {Headway} from './drift';
import {isUnseenMove, type Hop, type Span} from './hops';

// Proof that someone is on foot. Standing proves nothing, for a bus stands too.

export const MAX_WALKING_MPS = 2;
export const MAX_BURST_MPS = 2.7;
const BURST_SLACK_M = 3;
/** Strides longer than this mean noise, which makes a walker look faster. */
const CLEAR_STRIDE_M = 15;
const PACE_SLACK_PER_M = 0.03;
const BURST_SLACK_PER_M = 0.5;
const WALKING_PROOF_M = 125;

/** A runner holds a pace, and traffic does not. */
const RUNNING_PROOF_S = 180;
const MIN_RUNNING_MPS = 1.5;
const PACE_TOLERANCE = 0.3;

/** Less must do where the fixes begin or end, as on the way to a parked car. */
const WALKING_HINT_M = 40;
const RUNNING_HINT_S = 120;

export type Gait = 'proven' | 'likely' | 'unknown';

/** Each hop's speed together with its neighbours', which evens out the noise. */
export function findPaces(hops: Hop[]): number[] {
  return hops.map((hop, at) => {
    let {metres, seconds} = hop;
    for (let side = -1; side <= 1; side += 2) {
      const beside = hops[at + side];
      if (!beside || beside.isBreak) continue;
      metres += beside.metres;
      seconds += beside.seconds;
    }
    return metres / seconds;
  });
}

export type Evidence = {
  hops: Hop[];
  headway: Headway[];
  paces: number[];
  /** The hops that only a vehicle could have made. */
  isDriven: boolean[];
  /** The hops go on from a ride, so their start is no edge. */
  needsProof: boolean;
};

export function findGaits(evidence: Evidence): Gait[] {
  const {hops, needsProof} = evidence;
  const gaits = hops.map((): Gait => 'unknown');
  const mark = ({first, end, strength}: Proof) => {
    const isAtEdge = (first === 0 && !needsProof) || end === hops.length;
    if (strength === 'proof') gaits.fill('proven', first, end);
    if (strength !== 'hint' || !isAtEdge) return;
    for (let at = first; at < end; at++) {
      if (gaits[at] === 'unknown') gaits[at] = 'likely';
    }
  };
  walks(evidence).forEach(mark);
  runs(evidence).forEach(mark);
  return gaits;
}

type Proof = Span & {strength: 'proof' | 'hint'};

/** No proof reaches across a ride, or across a move made during a silence. */
function canGoOn({hops, isDriven}: Evidence, at: number): boolean {
  const hop = hops[at];
  return !!hop && !isDriven[at] && (hop.isJump || !isUnseenMove(hop));
}

function walks(evidence: Evidence): Proof[] {
  const {hops, headway, paces} = evidence;
  const found: Proof[] = [];
  let first = 0;
  let metres = 0;
  for (let at = 0; at <= hops.length; at++) {
    const hop = hops[at];
    const isMoving = headway[at] !== 'none';
    const goesOn =
      canGoOn(evidence, at) && (!isMoving || isWalked(hop!, paces[at]!));
    if (goesOn) {
      if (isMoving && !hop!.isBridge) metres += hop!.metres;
      continue;
    }
    if (metres >= Math.max(WALKING_HINT_M, hops[at - 1]?.to.roamM ?? 0)) {
      const strength = metres >= WALKING_PROOF_M ? 'proof' : 'hint';
      found.push({first, end: at, strength});
    }
    first = at + 1;
    metres = 0;
  }
  return found;
}

function isWalked({metres, seconds, to}: Hop, pace: number): boolean {
  const slack = Math.max(0, to.strideM - CLEAR_STRIDE_M);
  return (
    pace <= MAX_WALKING_MPS + slack * PACE_SLACK_PER_M &&
    metres <=
      MAX_BURST_MPS * seconds + BURST_SLACK_M + slack * BURST_SLACK_PER_M
  );
}

function runs(evidence: Evidence): Proof[] {
  const {hops, paces, isDriven} = evidence;
  const found: Proof[] = [];
  let first = 0;
  let metres = 0;
  let seconds = 0;
  for (let at = 0; at <= hops.length; at++) {
    const hop = hops[at];
    if (hop?.isJump && !isDriven[at]) continue;
    const pace = metres / seconds;
    const holds = Math.abs(paces[at]! - pace) <= pace * PACE_TOLERANCE;
    if (!hop || hop.isBreak || isDriven[at] || !holds) {
      if (seconds >= RUNNING_HINT_S && pace >= MIN_RUNNING_MPS) {
        const strength = seconds >= RUNNING_PROOF_S ? 'proof' : 'hint';
        found.push({...widen(evidence, {first, end: at}, pace), strength});
      }
      first = at;
      metres = seconds = 0;
    }
    if (hop && !hop.isBreak && !isDriven[at]) {
      metres += hop.metres;
      seconds += hop.seconds;
    }
  }
  return found;
}

/** A run goes on through its stops, and through whatever is no faster. */
function widen(evidence: Evidence, {first, end}: Span, pace: number): Span {
  const {hops, paces} = evidence;
  const belongs = (at: number) =>
    canGoOn(evidence, at) &&
    (hops[at]!.isBreak || paces[at]! <= pace * (1 + PACE_TOLERANCE));
  while (belongs(first - 1)) first--;
  while (belongs(end)) end++;
  return {first, end};
}
