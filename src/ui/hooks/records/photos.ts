import {useMutation} from '@tanstack/react-query';
import {
  addPhoto,
  listPhotos,
  MAX_PHOTOS,
  removePhoto,
  type Photo,
} from '../../../core/storage/photos';
import {
  pickPhotos,
  shrinkPhoto,
  type PhotoOrigin,
} from '../../../device/photos/picker';
import {useServices} from '../../contexts/services';
import {useRecords, useRefreshRecords} from './useRecords';

export function usePhotos(walkId: string) {
  const {photos} = useServices();
  return useRecords(['photos', walkId], async sql =>
    Promise.all(
      (await listPhotos(sql, walkId)).map(async photo => ({
        ...photo,
        uri: await photos.uriOf(photo.fileName),
      })),
    ),
  );
}

/** A photo that cannot be copied is counted, and does not stop the others. */
export function useAddPhotos(walkId: string) {
  const {db, photos, clock, newId} = useServices();
  const refresh = useRefreshRecords();

  async function copyIn(uri: string) {
    const id = newId();
    const photo = {id, fileName: `${id}.jpg`};
    try {
      await photos.keep(await shrinkPhoto(uri), photo.fileName);
      await db.write(sql => addPhoto(sql, walkId, photo, clock.now()));
    } catch (error) {
      await photos.remove(photo.fileName);
      throw error;
    }
    await refresh('photos', walkId);
  }

  return useMutation({
    async mutationFn(origin: PhotoOrigin) {
      const held = await db.read(sql => listPhotos(sql, walkId));
      const room = MAX_PHOTOS - held.length;
      const picked = await pickPhotos(origin, room);
      if (picked === 'denied') return picked;

      let failed = 0;
      for (const uri of picked.slice(0, room)) {
        await copyIn(uri).catch(() => failed++);
      }
      await photos.clearTemporary();
      // Some pickers ignore the limit.
      return {failed, isOverLimit: picked.length > room};
    },
  });
}

export function useRemovePhoto(walkId: string) {
  const {db, photos, clock} = useServices();
  const refresh = useRefreshRecords();
  return useMutation({
    async mutationFn(photo: Photo) {
      await db.write(sql => removePhoto(sql, walkId, photo.id, clock.now()));
      await photos.remove(photo.fileName);
    },
    onSettled: () => void refresh('photos', walkId),
  });
}
