import type {Connection} from '../../core/storage/database';
import {faultIn} from '../../core/storage/faults';
import {connectDriver} from './driver';
import {databaseFile} from './file';

/** Long enough for the last statement of a runtime that is being destroyed. */
const LOCK_WAIT_MS = 1000;

/** Connects to a database on the phone, whatever state it was left in. */
export async function connectSqlite(name: string): Promise<Connection> {
  if (name === ':memory:') return connectDriver(name);

  const file = databaseFile(name);
  file.settle();
  let current = await connectDriver(name);

  async function reconnect(meanwhile?: () => void) {
    await current.close();
    try {
      meanwhile?.();
    } finally {
      file.settle();
      current = await connectDriver(name);
    }
  }

  async function compact() {
    try {
      await current.run('VACUUM INTO ?', file.draftPath());
    } catch (error) {
      file.settle();
      throw error;
    }
    await reconnect(file.adoptDraft);
  }

  // Whatever this does not put right shows again when the database is used.
  const fault = await current
    .exec(`PRAGMA busy_timeout = ${LOCK_WAIT_MS}; BEGIN IMMEDIATE; ROLLBACK`)
    .catch(faultIn);
  if (fault === 'locked') {
    // On Android, expo-sqlite leaves a destroyed runtime's connection open. No
    // one can reach it to end its transaction, but it locks only the old file.
    await compact().catch(() => {});
  } else if (fault === 'full') {
    // This keeps the log's index in memory, so reading needs no free space.
    await reconnect();
    await current.exec('PRAGMA locking_mode = EXCLUSIVE');
  }

  return {
    exec: sql => current.exec(sql),
    run: (sql, ...params) => current.run(sql, ...params),
    query: (sql, ...params) => current.query(sql, ...params),
    close: () => current.close(),
    compact,
  };
}
