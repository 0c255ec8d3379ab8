import {useLiveWalk} from '../../contexts/liveWalk';
import {useClock} from '../../hooks/useClock';
import {signalOf} from '../../lib/signal';

export function useSignal() {
  const walk = useLiveWalk(live => live.walk);
  const reception = useLiveWalk(live => live.reception);
  return useClock(now => (walk ? signalOf(walk, reception, now) : 'paused'));
}
