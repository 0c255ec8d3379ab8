import Sqlite from 'better-sqlite3';
import type {Connection, SqlValue} from '../../src/core/storage/database';

/** The core's connection over better-sqlite3, for code that runs in Node. */
export function connectNodeSqlite(file: string): Connection {
  const db = new Sqlite(file);
  // As on a phone. better-sqlite3 alone turns on SQLite's defensive mode.
  db.unsafeMode(true);
  const statements = new Map<string, Sqlite.Statement>();

  function prepared(sql: string) {
    const statement = statements.get(sql) ?? db.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  const later = <T>(work: () => T) => Promise.resolve().then(work);
  return {
    exec: sql => later(() => void db.exec(sql)),
    run: (sql, ...params) => later(() => void prepared(sql).run(params)),
    query: <Row>(sql: string, ...params: SqlValue[]) =>
      later(() => prepared(sql).all(params) as Row[]),
    close: () => later(() => void db.close()),
  };
}
