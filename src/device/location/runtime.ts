import {AppState, Platform} from 'react-native';
import {isInFront} from '../clock';
import {isUpdating} from './source';

/**
 * Android destroys a runtime that the task started 2 s after its last call ends,
 * which is sooner than the next fix. Each call ends with the returned function,
 * and one of them stays pending there for as long as the updates run.
 */
export function createRuntimeKeeper() {
  // A runtime that has had a screen is never destroyed for being idle.
  let isAtRisk = Platform.OS === 'android' && !isInFront();
  let endPendingCall: (() => void) | undefined;

  function letGo() {
    endPendingCall?.();
    endPendingCall = undefined;
  }

  if (isAtRisk) {
    AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      isAtRisk = false;
      letGo();
    });
  }

  return async () => {
    const isNeeded = isAtRisk && (await isUpdating());
    // A screen can come while that is being asked.
    if (!isNeeded || !isAtRisk) return letGo();
    if (endPendingCall) return;
    await new Promise<void>(resolve => (endPendingCall = resolve));
  };
}
