import {onFault} from '../../core/storage/faults';
import {removePhoto} from '../../core/storage/photos';
import {salvagePoints} from '../../core/storage/salvage';
import type {Services} from '../services';
import {cleanUp, withRoom} from './cleanUp';

/**
 * Runs a transaction that removes records, on a full disk and among damaged
 * points too, and erases their traces. It fails only if the rows are still there.
 */
async function erase(services: Services, remove: () => Promise<void>) {
  const salvageFirst = () => salvagePoints(services.db).then(remove);
  await withRoom(() => remove().catch(onFault('damaged', salvageFirst)));
  await cleanUp(services);
}

export const eraseWalk = (services: Services, walkId: string) =>
  erase(services, () => services.recorder.deleteWalk(walkId));

export const eraseAll = (services: Services) =>
  erase(services, () => services.recorder.deleteAll());

export function erasePhoto(
  services: Services,
  walkId: string,
  photoId: string,
) {
  const {db, clock} = services;
  return erase(services, () =>
    db.write(sql => removePhoto(sql, walkId, photoId, clock.now())),
  );
}
