import type {QueryClient} from '@tanstack/react-query';
import {adoptEdition} from '../core/progress/edition';
import type {Services} from '../device/services';
import {createLiveWalkStore, type LiveWalkStore} from './contexts/liveWalk';
import {RECORDS} from './hooks/records/useRecords';
import {createQueryClient} from './lib/queryClient';

/** Well under the 120 s after which a silent walk is taken to have died. */
const HEARTBEAT_MS = 30_000;

/** The screens' state over one set of services: the real ones, or the demo's. */
export type Session = {
  services: Services;
  queryClient: QueryClient;
  liveWalk: LiveWalkStore;
  close(): void;
};

export async function openSession(
  services: Services,
  onUpgradeProgress?: (fraction: number) => void,
): Promise<Session> {
  const {db, boundaries, recorder, clock} = services;
  await recorder.holdIfInterrupted();
  await adoptEdition(db, boundaries, onUpgradeProgress);

  const queryClient = createQueryClient();
  const {store, apply} = createLiveWalkStore(clock);
  const unwatch = await recorder.watch(
    update => {
      apply(update);
      if (update.changedRecords) {
        void queryClient.invalidateQueries({queryKey: [RECORDS]});
      }
    },
    {withRoute: true},
  );
  const heartbeat = setInterval(() => void recorder.heartbeat(), HEARTBEAT_MS);

  return {
    services,
    queryClient,
    liveWalk: store,
    close() {
      clearInterval(heartbeat);
      unwatch();
      queryClient.clear();
    },
  };
}
