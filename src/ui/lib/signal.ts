import type {OpenWalk} from '../../core/recording/openWalk';
import {MAX_ACCURACY_M} from '../../core/recording/rules';

const SILENT_AFTER_MS = 45_000;
/** For this long after a too-fast fix, the ride is taken to be going on. */
const RIDING_FOR_MS = 45_000;

export type Signal =
  'paused' | 'searching' | 'silent' | 'weak' | 'tooFast' | 'afterRide' | 'good';

/** The accuracy of the latest fix and when it came; with none yet, when the wait began. */
export type Reception = {accuracyM: number | null; at: number};

/** What the recorder is making of the GPS right now. */
export function signalOf(
  {state, rules}: OpenWalk,
  {accuracyM, at}: Reception,
  now: number,
): Signal {
  if (state === 'paused') return 'paused';
  if (now - at > SILENT_AFTER_MS) return 'silent';
  if (accuracyM === null) return 'searching';
  if (accuracyM > MAX_ACCURACY_M) return 'weak';
  if (rules.tooFastInARow >= 2) return 'tooFast';
  if (!rules.probation) return 'good';
  const sinceRideMs = rules.newestAccurateT! - rules.probation.since;
  return sinceRideMs < RIDING_FOR_MS ? 'tooFast' : 'afterRide';
}
