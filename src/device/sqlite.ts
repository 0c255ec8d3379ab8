import {openDatabaseAsync} from 'expo-sqlite';
import type {Connection, SqlValue} from '../core/storage/database';

export async function connectSqlite(name: string): Promise<Connection> {
  const db = await openDatabaseAsync(name, {useNewConnection: true});
  return {
    exec: sql => db.execAsync(sql),
    query: <Row>(sql: string, ...params: SqlValue[]) =>
      db.getAllAsync<Row>(sql, params),
    close: () => db.closeAsync(),
  };
}
