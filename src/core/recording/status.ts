import type {LonLat} from '../geo';
import type {OpenWalk, WalkState} from './openWalk';
import {isAccurate} from './rules/steps';
import {lastMark} from './rules/track';

/** For this long after a vehicle's speed, the ride is taken to be going on. */
const RIDING_FOR_MS = 20_000;
const FROZEN_AFTER_MS = 15_000;

/** What the recorder makes of the newest fixes. Only `onFoot` is being counted. */
export type Motion =
  'searching' | 'weak' | 'frozen' | 'riding' | 'inDoubt' | 'onFoot';

/** All that a screen may know of the open walk. It is what End would save. */
export type WalkStatus = {
  id: string;
  state: Exclude<WalkState, 'ended'>;
  startedAt: number;
  /** Its last sign of life, which is where End would end it. */
  aliveAt: number;
  distanceM: number;
  activeMs: number;
  /** Null from Start or Resume until there is a good fix. */
  position: LonLat | null;
  dongCode: string | null;
  motion: Motion;
  accuracyM: number | null;
  /** How long no fix has come. */
  silenceMs: number;
  longestSilenceMs: number;
  /** It has no route, and no points that could become one. */
  isEmpty: boolean;
};

export function statusOf(walk: OpenWalk | null): WalkStatus | null {
  if (!walk || walk.state === 'ended') return null;
  const {id, state, startedAt, activeMs, longestSilenceMs, ruling} = walk;
  const {trail} = ruling.track;
  const last = lastMark(ruling);
  const motion = motionOf(walk);
  // One wild fix does not move the walker.
  const isWild = trail?.tip.isJump && !trail.beforeTip?.isJump;
  const here = isWild && motion !== 'riding' ? trail.beforeTip : trail?.tip;

  return {
    id,
    state,
    startedAt,
    aliveAt: walk.timeline.now,
    distanceM: last?.distanceM ?? 0,
    activeMs,
    position: here ? [here.lon, here.lat] : null,
    dongCode: here?.dongCode ?? null,
    motion,
    accuracyM: walk.intake.lastKept?.accuracyM ?? null,
    silenceMs: walk.timeline.now - walk.heardAt,
    longestSilenceMs,
    isEmpty: (last?.count ?? 0) < 2 && !isHolding(walk),
  };
}

function motionOf(walk: OpenWalk): Motion {
  const {lastKept} = walk.intake;
  const {track, verdicts} = walk.ruling;
  if (lastKept && !isAccurate(lastKept)) return 'weak';
  if (!lastKept || !track.trail) return 'searching';
  if (lastKept.t - track.trail.tip.t >= FROZEN_AFTER_MS) return 'frozen';
  if (
    verdicts.at(-1)!.basis === 'awaitsProof' ||
    verdicts.at(-1)!.basis === 'driven'
  ) {
    return isHolding(walk) ? 'inDoubt' : 'riding';
  }
  return 'onFoot';
}

/** The newest steps will count, if walking on proves them. */
function isHolding({ruling: {verdicts}}: OpenWalk): boolean {
  const newest = verdicts.at(-1);
  return (
    newest?.basis === 'awaitsProof' &&
    !verdicts.some(
      ({step, basis}) =>
        basis === 'driven' && newest.step.t - step.t < RIDING_FOR_MS,
    )
  );
}
