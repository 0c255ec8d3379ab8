import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useIsInFront = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
