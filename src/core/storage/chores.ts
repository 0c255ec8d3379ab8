import type {Sql} from './database';

/**
 * Clean-up that cannot be part of a transaction. It is noted in the one that
 * makes it necessary, so that a kill in between only delays it.
 */
export type Chore = 'compaction' | 'caches' | 'badges';

const nameOf = (chore: Chore) => `owed:${chore}`;

export const owe = (sql: Sql, chore: Chore) =>
  sql.run(
    'INSERT OR IGNORE INTO settings (name, value) VALUES (?, 1)',
    nameOf(chore),
  );

export const isOwed = async (sql: Sql, chore: Chore) =>
  (await sql.query('SELECT 1 FROM settings WHERE name = ?', nameOf(chore)))
    .length > 0;

export const markDone = (sql: Sql, chore: Chore) =>
  sql.run('DELETE FROM settings WHERE name = ?', nameOf(chore));
