import type {ClockReading} from '../clock';
import {roughMetres} from '../geo';
import type {GoodFix} from './fix';
import {
  end,
  liveUntil,
  newWalk,
  receive,
  resume,
  revive,
  type Change,
  type OpenWalk,
} from './openWalk';
import {recover} from './recovery';
import type {DongAt} from './rules/steps';
import {advance, afterPause, timelineAt, type Witness} from './timeline';

// What each thing that can happen to an open walk does to it. Pure.

/** A phone's clock from before the app existed is wrong, and a fix's date is better. */
const EARLIEST_BELIEVABLE = Date.UTC(2026, 0, 1);
const MIN_UNDER_WAY_MPS = 0.5;
const MAX_STEP_MS = 6000;

export type WalkEvent =
  | {kind: 'fixes'; fixes: GoodFix[]}
  | {kind: 'heartbeat' | 'pause' | 'resume'}
  | {kind: 'end'; at?: number};

export type Moment = {
  reading: ClockReading;
  /** The reading at the walk's last event, or null if an earlier process had that. */
  before: ClockReading | null;
  isWalkerPresent: boolean;
};

export function applyEvent(
  walk: OpenWalk,
  event: WalkEvent,
  moment: Moment,
  dongAt: DongAt,
): Change[] {
  const isOrphan = walk.state === 'recording' && moment.before === null;
  if (event.kind === 'fixes' && (isOrphan || walk.state === 'held')) {
    return afterDeath(walk, event.fixes, moment, dongAt);
  }
  if (!isOrphan) return inLife(walk, event, moment, dongAt);
  if (event.kind === 'heartbeat' && !moment.isWalkerPresent) return [];

  // Whoever presses a button is present.
  const held = afterDeath(walk, [], {...moment, isWalkerPresent: true}, dongAt);
  return [...held, ...inLife(held.at(-1)!.walk, event, moment, dongAt)];
}

function inLife(
  walk: OpenWalk,
  event: WalkEvent,
  {before, reading}: Moment,
  dongAt: DongAt,
): Change[] {
  if (walk.state !== 'recording') {
    if (walk.state === 'ended') return [];
    if (event.kind === 'end') return [end(walk, walk.timeline, event.at)];
    if (event.kind !== 'resume') return [];
    return [
      resume(
        walk,
        afterPause(
          walk.timeline,
          walk.state === 'paused' ? before : null,
          reading,
        ),
      ),
    ];
  }

  const witness = event.kind === 'fixes' ? witnessOf(walk, event.fixes) : null;
  const timeline = advance(walk.timeline, before, reading, witness);
  switch (event.kind) {
    case 'fixes': {
      const dated = withBelievableDate(
        walk,
        timeline.now,
        event.fixes,
        reading,
      );
      if (!dated) return [receive(walk, timeline, event.fixes, dongAt)];
      const change = receive(dated, dated.timeline, event.fixes, dongAt);
      return [{...change, before: walk}];
    }
    case 'pause':
      return [liveUntil(walk, timeline, 'paused')];
    case 'end':
      return [end(walk, timeline, event.at)];
    default:
      return [liveUntil(walk, timeline)];
  }
}

function afterDeath(
  dead: OpenWalk,
  fixes: GoodFix[],
  {reading, isWalkerPresent}: Moment,
  dongAt: DongAt,
): Change[] {
  const timeline = advance(dead.timeline, null, reading);
  const dateOf = (fix: GoodFix) => fix.t + dead.intake.offsetMs;
  const recovery = recover({
    aliveAt: dead.timeline.now,
    now: timeline.now,
    fixTimes: fixes.map(dateOf),
    canAsk: isWalkerPresent || dead.state === 'held',
  });
  if (recovery.then === 'goOn') return [receive(dead, timeline, fixes, dongAt)];

  const changes: Change[] = [];
  const walk = () => changes.at(-1)?.walk ?? dead;
  const at = (now: number) => ({...timeline, now});
  const {aliveUntil} = recovery;

  const queued = fixes.filter(fix => dateOf(fix) <= aliveUntil);
  if (aliveUntil > dead.timeline.now) {
    changes.push(revive(dead, dead.timeline));
    changes.push(receive(walk(), at(aliveUntil), queued, dongAt));
  }
  if (walk().state === 'recording') {
    changes.push(liveUntil(walk(), at(aliveUntil), 'held'));
  }
  if (recovery.then === 'pauseUntil') {
    changes.push(revive(walk(), at(recovery.backAt)));
    const later = fixes.slice(queued.length);
    changes.push(
      receive(walk(), timeline, later.length ? later : fixes, dongAt),
    );
  }
  return changes;
}

function witnessOf({intake, ruling}: OpenWalk, fixes: GoodFix[]): Witness {
  const newest = fixes.at(-1)!;
  const {trail} = ruling.track;
  const isNextStep =
    trail !== null &&
    trail.tip.t >= intake.newestAt - MAX_STEP_MS &&
    trail.paceMps >= MIN_UNDER_WAY_MPS &&
    roughMetres(trail.tip, newest) <= (trail.paceMps * MAX_STEP_MS) / 1000;
  return {at: newest.t + intake.offsetMs, isNextStep};
}

/** A walk that has only just begun, moved to the date of its first fixes. */
function withBelievableDate(
  walk: OpenWalk,
  now: number,
  fixes: GoodFix[],
  {wall}: ClockReading,
): OpenWalk | null {
  const {t} = fixes.at(-1)!;
  const activeMs = now - walk.startedAt;
  const isUntouched =
    walk.intake.lastKept === null &&
    walk.activeMs === walk.timeline.now - walk.startedAt;
  if (!isUntouched || now >= EARLIEST_BELIEVABLE || t < EARLIEST_BELIEVABLE) {
    return null;
  }
  const begun = newWalk(walk, timelineAt(t - activeMs, wall));
  return liveUntil(begun, timelineAt(t, wall)).walk;
}
