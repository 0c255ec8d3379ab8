import {evaluateBadges} from '../../core/progress/badges';
import {isOwed, markDone} from '../../core/storage/chores';
import {onFault} from '../../core/storage/faults';
import {canAppendPoints, salvagePoints} from '../../core/storage/salvage';
import {inbox} from '../inbox/inbox';
import {mirror} from '../mirror';
import {outbox} from '../outbox/outbox';
import {reserve} from '../reserve';
import type {Services} from '../services';
import {clearTileCache} from '../tileCache';
import {removeStrayPhotos} from './photos';

/** Runs work that leads to more free space, even if there is none to begin with. */
export const withRoom = <T>(work: () => Promise<T>) =>
  work().catch(
    onFault('full', () => {
      reserve.release();
      outbox.clear();
      return work();
    }),
  );

/**
 * Erases what deleted records leave behind. It runs after each deletion and at
 * each launch, and never fails: what it cannot do now, it finds to do next time.
 */
export async function cleanUp(services: Services) {
  const steps = [
    () => removeStrayPhotos(services),
    async () => inbox.clear(),
    () => settleBadges(services),
    async () => outbox.clear(),
    () => withRoom(() => services.db.scrub()),
    () => clearCaches(services),
    () => reserve.refill(),
  ];
  for (const step of steps) await step().catch(() => {});
}

/** Damage is left alone until it is in the way, as it is among the newest points. */
export async function ensureRecordable(services: Services) {
  if (await canAppendPoints(services.db)) return;
  await salvagePoints(services.db);
  await cleanUp(services);
}

export async function settleBadges({db, boundaries}: Services) {
  if (!(await db.read(sql => isOwed(sql, 'badges')))) return;
  await db.write(sql => evaluateBadges(sql, boundaries));
}

async function clearCaches({db, isDemo}: Services) {
  if (isDemo || !(await db.read(sql => isOwed(sql, 'caches')))) return;
  mirror.clear();
  await clearTileCache();
  await db.write(sql => markDone(sql, 'caches'));
}
