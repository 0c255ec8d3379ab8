import {useMutation} from '@tanstack/react-query';
import {listPhotos} from '../../../core/storage/photos';
import {mirror} from '../../../device/mirror';
import {outbox} from '../../../device/outbox/outbox';
import {clearTileCache} from '../../../device/tileCache';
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
  const {db, recorder, photos} = useServices();
  return useDeletion(async () => {
    const files = await db.read(sql => listPhotos(sql, walkId));
    await recorder.deleteWalk(walkId);
    for (const {fileName} of files) await photos.remove(fileName);
    outbox.clear();
    await db.scrub();
  });
}

export function useDeleteAll() {
  const {db, recorder, photos, isDemo} = useServices();
  return useDeletion(async () => {
    await recorder.deleteAll();
    await photos.clear();
    await photos.clearTemporary();
    outbox.clear();
    await db.scrub({shrink: true});
    if (isDemo) return;
    mirror.clear();
    await clearTileCache();
  });
}
