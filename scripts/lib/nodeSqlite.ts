import Sqlite from 'better-sqlite3';
import type {Connection, SqlValue} from '../../src/core/storage/database';

/** The core's connection over better-sqlite3, for code that runs in Node. */
export function connectNodeSqlite(file: string): Connection {
  const db = new Sqlite(file);
  const statements = new Map<string, Sqlite.Statement>();

  function query(sql: string, params: SqlValue[]) {
    const statement = statements.get(sql) ?? db.prepare(sql);
    statements.set(sql, statement);
    if (statement.reader) return statement.all(params);
    statement.run(params);
    return [];
  }

  const later = <T>(work: () => T) => Promise.resolve().then(work);
  return {
    exec: sql => later(() => void db.exec(sql)),
    query: <Row>(sql: string, ...params: SqlValue[]) =>
      later(() => query(sql, params) as Row[]),
    close: () => later(() => void db.close()),
  };
}
