import * as v from 'valibot';
import type {ClockReading} from '../clock';

// A walk has a time of its own, which follows the phone's clock but not its steps.

/** The two clocks may disagree by this much without either having stepped. */
const TOLERANCE_MS = 1000;
/** Fixes may be this late without casting doubt on the phone's clock. */
const MAX_DELAY_MS = 10_000;
/** No recording phone sleeps this long. */
const MAX_SLEEP_MS = 24 * 3_600_000;

export const Timeline = v.object({
  /** The walk's last sign of life: a batch of fixes, a heartbeat or a button. */
  now: v.number(),
  /** How far the phone's clock is ahead of the walk's time. */
  skewMs: v.number(),
  /** The part of that which later fixes may yet show to be time asleep. */
  doubtMs: v.number(),
});
export type Timeline = v.InferOutput<typeof Timeline>;

/** What a batch of fixes says about the time. */
export type Witness = {
  /** The date of the newest. */
  at: number;
  /** It lies one step on from where the walker was last under way. */
  isNextStep: boolean;
};

export const timelineAt = (now: number, wall: number): Timeline => ({
  now,
  skewMs: wall - now,
  doubtMs: 0,
});

/** The timeline at `reading`. `before` is missing in a new process. */
export function advance(
  {now, skewMs, doubtMs}: Timeline,
  before: ClockReading | null,
  reading: ClockReading,
  witness: Witness | null = null,
): Timeline {
  const byWall = reading.wall - skewMs;
  if (!before) return timelineAt(Math.max(now, byWall), reading.wall);

  const bySteady =
    now + Math.max(0, Math.round(reading.steady - before.steady));
  const agree = Math.abs(byWall - bySteady) <= TOLERANCE_MS;
  const least = agree ? Math.max(now, byWall) : bySteady;
  const mayHaveSlept =
    !wasAwakeSince(before, reading) &&
    byWall - least <= MAX_SLEEP_MS &&
    !(
      witness?.isNextStep &&
      byWall - least > MAX_DELAY_MS &&
      witness.at - least > MAX_DELAY_MS
    );

  // Sleep and a step forward look alike, unless the fixes' dates tell them apart.
  const shown = mayHaveSlept ? Math.max(least, byWall) : least;
  const most = shown + doubtMs;
  let next = shown;
  if (witness) {
    const vouched = Math.min(most, Math.max(least, witness.at));
    next = most - vouched > MAX_DELAY_MS ? vouched : most;
  }
  return {now: next, skewMs: reading.wall - next, doubtMs: most - next};
}

const wasAwakeSince = (before: ClockReading | null, {wakeId}: ClockReading) =>
  wakeId !== null && wakeId === before?.wakeId;

/** A pause can last for days, so the phone's clock is believed unless it was seen to step. */
export function afterPause(
  timeline: Timeline,
  before: ClockReading | null,
  reading: ClockReading,
) {
  if (wasAwakeSince(before, reading)) return advance(timeline, before, reading);
  const {wall} = reading;
  return timelineAt(Math.max(timeline.now, wall, wall - timeline.skewMs), wall);
}
