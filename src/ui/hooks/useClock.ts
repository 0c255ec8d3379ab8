import {useSyncExternalStore, useState} from 'react';
import type {Clock} from '../../core/clock';
import {useServices} from '../contexts/services';

const TICK_MS = 1000;

function createTicker(clock: Clock) {
  let now = clock.now();
  return {
    now: () => now,
    subscribe: (onTick: () => void) => {
      const timer = setInterval(() => {
        now = clock.now();
        onTick();
      }, TICK_MS);
      return () => clearInterval(timer);
    },
  };
}

/** A value that follows the time. The component renders only when the value changes. */
export function useClock<T extends string | number | boolean>(
  derive: (now: number) => T,
): T {
  const {clock} = useServices();
  const [ticker] = useState(() => createTicker(clock));
  return useSyncExternalStore(ticker.subscribe, () => derive(ticker.now()));
}
