import {useMutation} from '@tanstack/react-query';
import {useServices} from '../contexts/services';
import {common} from '../lib/commonMessages';
import {useOpenAboveTabs} from '../navigation/useAppNavigation';
import {useFailureSheet} from './useFailureSheet';

/** Saves the open walk and shows its summary. */
export function useEndWalk(walkId: string, at: 'now' | 'lastSignOfLife') {
  const {recorder} = useServices();
  const openAboveTabs = useOpenAboveTabs();
  return useMutation({
    mutationFn: () => recorder.end(at),
    onSuccess: () => openAboveTabs('WalkSummary', {walkId}),
    onError: useFailureSheet(common.saveFailed),
  });
}
