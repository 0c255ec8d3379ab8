import {useQuery} from '@tanstack/react-query';
import {useServices} from '../contexts/services';
import {useIsOnScreen} from './useIsOnScreen';

const RECHECK_MS = 10_000;

/** Permissions change outside the app, so this asks again while it is on screen. */
export function useLocationStatus() {
  const {location} = useServices();
  const isOnScreen = useIsOnScreen();
  return useQuery({
    queryKey: ['locationStatus'],
    queryFn: () => location.check(),
    enabled: isOnScreen,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: RECHECK_MS,
    throwOnError: false,
  }).data;
}
