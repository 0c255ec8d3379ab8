import pLimit from 'p-limit';
import type {Boundaries} from '../boundaries/pack';
import type {Clock} from '../clock';
import {deleteAllRecords, deleteWalk} from '../progress/deletion';
import type {Database, Sql} from '../storage/database';
import {readRoute, type RoutePoint} from '../storage/points';
import {Draft, type Batch} from './draft';
import type {Fix, FixSource} from './fix';
import {insertWalk, readOpenWalk, type OpenWalk} from './openWalk';
import {MAX_GAP_MS} from './rules';

export type RecorderUpdate = {
  walk: OpenWalk | null;
  /** Points accepted since the last update, in order. */
  route: RoutePoint[];
  /** The newest usable fix since the last update. */
  fix: {accuracyM: number} | null;
  /** Visits or walks changed, so whatever was read from them is out of date. */
  changedRecords: boolean;
  /** Fixes are waiting in memory because a write failed. */
  hasUnsavedFixes: boolean;
};

type Parts = {
  db: Database;
  boundaries: Boundaries;
  clock: Clock;
  source: FixSource;
  newId: () => string;
};

export type Recorder = Awaited<ReturnType<typeof openRecorder>>;

/**
 * Picks up the open walk, if there is one. Open one recorder a process.
 *
 * Its commands run one at a time, and each is one transaction. The state in
 * memory changes only after the commit, so it never runs ahead of the disk.
 */
export async function openRecorder(parts: Parts) {
  const {db, boundaries, clock, source} = parts;
  const listeners = new Set<(update: RecorderUpdate) => void>();
  let walk = await db.read(readOpenWalk);
  let unsaved: Batch[] = [];
  /** An earlier process left the walk recording, and nothing has come since. */
  let isInherited = walk?.state === 'recording';

  const queue = pLimit(1);
  /** `now` is the time of the call, however long the command waits its turn. */
  const command =
    <Args extends unknown[], Result>(
      run: (now: number, ...args: Args) => Promise<Result>,
    ) =>
    (...args: Args) => {
      const now = clock.now();
      return queue(() => run(now, ...args));
    };

  const describe = (update?: Partial<RecorderUpdate>): RecorderUpdate => ({
    walk,
    route: [],
    fix: null,
    changedRecords: false,
    hasUnsavedFixes: unsaved.length > 0,
    ...update,
  });

  function publish(update?: Partial<RecorderUpdate>) {
    const described = describe(update);
    for (const listener of listeners) listener(described);
  }

  const diedBefore = (time: number) =>
    isInherited && time - walk!.aliveAt > MAX_GAP_MS;

  /** Saves the waiting fixes together with a change. */
  async function commit(now: number, change?: (draft: Draft) => void) {
    if (!walk) throw new Error('No walk is in progress.');
    const draft = new Draft(walk, boundaries);
    const backAt = unsaved[0] ? batchStart(unsaved[0]) : now;
    if (diedBefore(backAt)) {
      draft.pause({interrupted: true});
      if (unsaved.length) draft.resume(backAt, {keepsEarlierFixes: true});
    }
    for (const batch of unsaved) draft.receive(batch);
    change?.(draft);

    const saved = await db.write(sql => draft.save(sql));
    walk = saved.walk;
    unsaved = [];
    isInherited = false;
    publish({
      route: saved.points.filter(point => point.accepted),
      fix: saved.points.at(-1) ?? null,
      changedRecords: saved.firstVisits.length > 0 || !walk,
    });
  }

  // Fixes that come anyway find no recording walk, and stop the source again.
  const stopSource = () => source.stop().catch(() => {});

  async function withSource(begin: () => Promise<void>) {
    try {
      await source.subscribe(record);
      await begin();
    } catch (error) {
      if (walk?.state !== 'recording') await stopSource();
      throw error;
    }
  }

  async function forget(remove: (sql: Sql) => Promise<void>) {
    const remaining = await db.write(async sql => {
      await remove(sql);
      return readOpenWalk(sql);
    });
    if (!remaining) {
      walk = null;
      unsaved = [];
      isInherited = false;
      await stopSource();
    }
    publish({changedRecords: true});
  }

  /** Resolves once the fixes are on disk, or are kept for another try. */
  const record = command(async (now, fixes: Fix[]) => {
    if (walk?.state !== 'recording') return stopSource();
    if (!fixes.length) return;
    unsaved.push({fixes, receivedAt: now});
    await commit(now).catch(() => publish());
  });

  return {
    record,

    /** Does nothing if a walk is open already. */
    start: command(async now => {
      if (walk) return;
      await withSource(async () => {
        const first = {id: parts.newId(), now, edition: boundaries.edition};
        walk = await db.write(sql => insertWalk(sql, first));
        publish();
      });
    }),

    pause: command(async now => {
      await commit(now, draft => {
        draft.liveUntil(now);
        draft.pause({interrupted: false});
      });
      await stopSource();
    }),

    /** Also restarts the updates of a walk that is recording, and then cuts nothing. */
    resume: command(now =>
      withSource(async () => {
        if (walk?.state === 'recording' && !isInherited) return;
        await commit(now, draft => draft.resume(now));
      }),
    ),

    end: command(async (now, at: 'now' | 'lastSignOfLife' = 'now') => {
      await commit(now, draft => {
        if (at === 'now') draft.liveUntil(now);
        draft.end();
      });
      await stopSource();
    }),

    /**
     * For when someone opens the app. A walk that has been dead for long waits
     * for their answer, so that fixes from wherever they are now do not join it.
     */
    holdIfInterrupted: command(async now => {
      if (unsaved.length || !diedBefore(now)) return;
      await commit(now);
      await stopSource();
    }),

    /** A sign of life while no fixes come. It also retries unsaved ones. */
    heartbeat: command(async now => {
      if (walk?.state !== 'recording') return;
      if (isInherited && !unsaved.length) return;
      await commit(now, draft => draft.liveUntil(now)).catch(() => {});
    }),

    /** Deletes any walk; for the open one, that is discarding it. */
    deleteWalk: command((_, id: string) =>
      forget(sql => deleteWalk(sql, boundaries, id)),
    ),

    deleteAll: command(() => forget(deleteAllRecords)),

    /** The first update holds the whole route so far, unless that is not wanted. */
    watch: command(
      async (
        _,
        listener: (update: RecorderUpdate) => void,
        {withRoute}: {withRoute: boolean},
      ) => {
        const id = withRoute ? walk?.id : undefined;
        const route = id ? await db.read(sql => readRoute(sql, id)) : [];
        listener(describe({route}));
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    ),
  };
}

/** A batch that the phone held back shows life for as long as it spans. */
function batchStart({fixes, receivedAt}: Batch): number {
  const times = fixes.map(fix => fix.t).sort((a, b) => b - a);
  let spanMs = 0;
  for (let i = 1; times[i - 1]! - times[i]! <= MAX_GAP_MS; i++) {
    spanMs = times[0]! - times[i]!;
  }
  return receivedAt - Math.round(spanMs);
}
