import {roughMetres} from '../../geo';
import type {Headway} from './drift';
import {MAX_EXCURSION_MS} from './excursions';
import {isUnseenMove, type Hop} from './hops';
import type {Step} from './steps';

// Breaks cut the steps into pieces. A piece without real walking in it is believed
// only if a walker could have both reached and left it.

const ESTABLISHED_MS = 60_000;
const ESTABLISHED_M = 40;
/** Among buildings the position shifts by this much, and either side may be right. */
const MAX_SHIFT_M = 70;
const MAX_UNSEEN_MPS = 2.2;
/** Pieces that lead this many times farther out than onward are a detour. */
const DETOUR_RATIO = 2;
const MIN_DETOUR_M = 100;

/** The steps from `first` to `last`, both included. Step n starts hop n. */
export type Piece = {first: number; last: number; isStray: boolean};

export function findPieces(
  steps: Step[],
  hops: Hop[],
  headway: Headway[],
): Piece[] {
  const pieces: (Piece & {isEstablished: boolean})[] = [];
  let first = 0;
  let metres = 0;
  for (let at = 0; at <= hops.length; at++) {
    const hop = hops[at];
    if (hop && !hop.isJump && !isUnseenMove(hop)) {
      if (headway[at] !== 'none') metres += hop.metres;
      continue;
    }
    const ms = steps[at]!.t - steps[first]!.t;
    const isEstablished = metres >= ESTABLISHED_M && ms >= ESTABLISHED_MS;
    // A jump that may yet return casts no doubt on a longer piece before it.
    const mayReturn =
      hop?.isJump &&
      steps.at(-1)!.t - hop.from.t < Math.min(ms, MAX_EXCURSION_MS);
    const isStray =
      !isEstablished &&
      (isLeap(hops[first - 1]) || (isLeap(hop) && !mayReturn));
    pieces.push({first, last: at, isStray, isEstablished});
    first = at + 1;
    metres = 0;
  }

  let origin = pieces[0]!;
  return pieces.map((piece, index) => {
    if (piece.isEstablished) origin = piece;
    if (piece === origin || piece.isStray) return piece;
    const from = steps[origin.last]!;
    const outM = roughMetres(from, steps[piece.first]!);
    const isDetour =
      outM > MIN_DETOUR_M &&
      pieces
        .slice(index + 1)
        .some(
          ({first}) => roughMetres(from, steps[first]!) * DETOUR_RATIO < outM,
        );
    return {...piece, isStray: isDetour};
  });
}

const isLeap = (hop?: Hop) =>
  hop !== undefined &&
  hop.metres > MAX_SHIFT_M &&
  (hop.isJump || hop.speed > MAX_UNSEEN_MPS);
