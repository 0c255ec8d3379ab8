import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useServices} from '../contexts/services';
import {useIsInFront} from './useIsInFront';

const RECHECK_MS = 10_000;

/** Permissions change outside the app, so this asks again while it is on screen. */
export function useLocationStatus() {
  const {location} = useServices();
  const isInFront = useIsInFront();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['locationStatus'],
    queryFn: () => location.check(),
    enabled: isInFront && isFocused,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: RECHECK_MS,
    throwOnError: false,
  }).data;
}
