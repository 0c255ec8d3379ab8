import pLimit from 'p-limit';
import {isOwed, markDone} from './chores';
import {onFault} from './faults';
import {migrate} from './migrations';

export type SqlValue = string | number | null;

export type Sql = {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement that returns no rows. */
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  query<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
};

/** An open SQLite connection, from expo-sqlite or from a Node driver. */
export type Connection = Sql & {
  close(): Promise<void>;
  /** Does VACUUM's work without holding the records in memory, and reconnects. */
  compact?(): Promise<void>;
};

/**
 * Everything waits its turn on the one connection, so transactions never
 * overlap and no read sees half of one. Do not call one of these inside another.
 */
export type Database = {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** One transaction. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Erases what deleted rows leave behind, in the write-ahead log and the file. */
  scrub(): Promise<void>;
  close(): Promise<void>;
};

async function configure(connection: Connection) {
  await connection.exec(`
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);
  // The change is a write, and the records can be read without it.
  await connection
    .exec('PRAGMA journal_mode = WAL')
    .catch(onFault('full', () => {}));
}

/** Brings the schema up to date. If that fails, the file is left as it was. */
export async function openDatabase(connection: Connection): Promise<Database> {
  const inTurn = pLimit(1);

  async function transact<T>(work: (sql: Sql) => Promise<T>) {
    try {
      await connection.exec('BEGIN IMMEDIATE');
      const result = await work(connection);
      await connection.exec('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has rolled back already.
      await connection.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  async function scrub() {
    if (await isOwed(connection, 'compaction')) {
      await (connection.compact?.() ?? connection.exec('VACUUM'));
      await configure(connection);
      await markDone(connection, 'compaction');
    }
    await connection.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  try {
    await configure(connection);
    await migrate(connection, transact);
  } catch (error) {
    await connection.close();
    throw error;
  }

  return {
    read: work => inTurn(work, connection),
    write: work => inTurn(() => transact(work)),
    scrub: () => inTurn(scrub),
    close: () => inTurn(() => connection.close()),
  };
}
