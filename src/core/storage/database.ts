import pLimit from 'p-limit';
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
export type Connection = Sql & {close(): Promise<void>};

/**
 * Everything waits its turn on the one connection, so transactions never
 * overlap and no read sees half of one. Do not call one of these inside another.
 */
export type Database = {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** One transaction. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Empties the write-ahead log, where deleted rows would otherwise linger. */
  scrub(options?: {shrink: boolean}): Promise<void>;
  close(): Promise<void>;
};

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

  try {
    await connection.exec(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = ON;
    `);
    await migrate(connection, transact);
  } catch (error) {
    await connection.close();
    throw error;
  }

  return {
    read: work => inTurn(work, connection),
    write: work => inTurn(() => transact(work)),
    scrub: options =>
      inTurn(async () => {
        if (options?.shrink) await connection.exec('VACUUM');
        await connection.exec('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
    close: () => inTurn(() => connection.close()),
  };
}
