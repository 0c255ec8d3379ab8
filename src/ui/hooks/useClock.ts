import {useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {Clock} from '../../core/clock';
import {useServices} from '../contexts/services';

const TICK_MS = 1000;

function createTicker(clock: Clock) {
  let reading = clock.read();
  return {
    read: () => reading,
    subscribe: (onTick: () => void) => {
      const timer = setInterval(() => {
        if (AppState.currentState === 'background') return;
        reading = clock.read();
        onTick();
      }, TICK_MS);
      return () => clearInterval(timer);
    },
  };
}

/** A value that follows the time. The component renders only when the value changes. */
export function useClock<T extends string | number | boolean>(
  derive: (now: number, steady: number) => T,
): T {
  const {clock} = useServices();
  const [ticker] = useState(() => createTicker(clock));
  return useSyncExternalStore(ticker.subscribe, () => {
    const {wall, steady} = ticker.read();
    return derive(wall, steady);
  });
}
