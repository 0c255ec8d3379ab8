import {metresBetween} from '../geo';
import type {TrackPoint} from '../storage/points';

/** A shorter segment may be drift, unless it enters a dong soon after the one before. */
const MIN_WALKED_M = 120;
const SOON_MS = 30 * 60_000;

/** When the walker was last really under way, or null if they never were. */
export function lastWalkedAt(route: TrackPoint[]): number | null {
  const dongs = new Set([null, route[0]?.dongCode]);
  let walkedAt: number | null = null;
  let metres = 0;
  let isWalked = false;
  for (const [index, point] of route.entries()) {
    const before = route[index - 1];
    if (!before) continue;
    if (before.segment === point.segment)
      metres += metresBetween(before, point);
    else [metres, isWalked] = [0, false];

    const entersDong =
      !dongs.has(point.dongCode) && point.t - before.t <= SOON_MS;
    dongs.add(point.dongCode);
    isWalked ||= entersDong || metres >= MIN_WALKED_M;
    if (isWalked) walkedAt = point.t;
  }
  return walkedAt;
}
