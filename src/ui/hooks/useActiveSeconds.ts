import {useLiveWalk} from '../contexts/liveWalk';
import {useClock} from './useClock';

/** The open walk's timer. */
export function useActiveSeconds(): number {
  const walk = useLiveWalk(live => live.walk);
  const statusAt = useLiveWalk(live => live.statusAt);
  return useClock((_, steady) => {
    if (!walk) return 0;
    const runningMs =
      walk.state === 'recording' ? Math.max(0, steady - statusAt) : 0;
    return Math.floor((walk.activeMs + runningMs) / 1000);
  });
}
