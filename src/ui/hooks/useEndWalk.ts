import {useMutation} from '@tanstack/react-query';
import {endWalk} from '../../device/records/deletion';
import {useServices} from '../contexts/services';
import {common} from '../lib/commonMessages';
import {useAppNavigation, useOpenAboveTabs} from '../routes/useAppNavigation';
import {useFailureSheet} from './useFailureSheet';

/** Ends the open walk and shows its summary. Home reports one that is not saved yet. */
export function useEndWalk(walkId: string) {
  const services = useServices();
  const navigation = useAppNavigation();
  const openAboveTabs = useOpenAboveTabs();
  return useMutation({
    mutationFn: (at?: number) => endWalk(services, at),
    onSuccess: outcome =>
      outcome === 'saved'
        ? openAboveTabs('WalkSummary', {walkId})
        : navigation.popTo('Tabs', {screen: 'Home'}),
    onError: useFailureSheet(common.saveFailed),
  });
}
