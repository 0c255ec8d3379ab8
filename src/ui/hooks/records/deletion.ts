import {useMutation} from '@tanstack/react-query';
import {eraseAll, eraseWalk} from '../../../device/records/deletion';
import {useServices} from '../../contexts/services';
import {common} from '../../lib/commonMessages';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useFailureSheet} from '../useFailureSheet';

/** Runs a deletion, then returns to the tabs. */
function useDeletion(mutationFn: () => Promise<void>) {
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn,
    onSuccess: () => navigation.popToTop(),
    onError: useFailureSheet(common.deleteFailed),
  });
}

export function useDeleteWalk(walkId: string) {
  const services = useServices();
  return useDeletion(() => eraseWalk(services, walkId));
}

export function useDeleteAll() {
  const services = useServices();
  return useDeletion(() => eraseAll(services));
}
