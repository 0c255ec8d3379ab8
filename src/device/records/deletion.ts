import {cutWalk, type Cut} from '../../core/progress/cut';
import {onFault} from '../../core/storage/faults';
import {removePhoto} from '../../core/storage/photos';
import {salvagePoints} from '../../core/storage/salvage';
import {markEdited, readWalk} from '../../core/storage/walks';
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

export function eraseStretch(services: Services, walkId: string, cut: Cut) {
  const {db, boundaries, clock} = services;
  return erase(services, () =>
    db.write(async sql => {
      const {key} = (await readWalk(sql, walkId))!;
      await cutWalk(sql, boundaries, key, cut);
      await markEdited(sql, walkId, clock.now());
    }),
  );
}

/** Ends the open walk. With `at`, all that came after that is erased. */
export async function endWalk(services: Services, at?: number) {
  const outcome = await services.recorder.end(at);
  if (at !== undefined) await cleanUp(services);
  return outcome;
}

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
