import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether someone can see this screen: it is on top, and the app is in front. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(
    subscribe,
    () => AppState.currentState === 'active',
  );
  return isFocused && isInFront;
}
