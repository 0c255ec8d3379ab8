import type {Place} from '../geo';

/** A position as the phone reports it. `t` is the fix's own time. */
export type Fix = Place & {t: number; accuracyM: number | null};

export type FixSource = {
  /** Starts location updates, or restarts them. Rejects if they cannot start. */
  subscribe(onFix: (fixes: Fix[]) => Promise<void>): Promise<void>;
  /** Stops them. Safe to call when they are not running. */
  stop(): Promise<void>;
};
