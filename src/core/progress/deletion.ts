import type {Boundaries} from '../boundaries/pack';
import type {Sql} from '../storage/database';
import {evaluateBadges} from './badges';
import {fillMissingVisits} from './visits';

/** Removes a walk, and hands its first visits to the next walks that passed there. */
export async function deleteWalk(sql: Sql, boundaries: Boundaries, id: string) {
  await sql.run('DELETE FROM walks WHERE id = ?', id);
  await fillMissingVisits(sql);
  await evaluateBadges(sql, boundaries);
}

export async function deleteAllRecords(sql: Sql) {
  await sql.exec(`
    DELETE FROM points;
    DELETE FROM walks;
    DELETE FROM badges;
    DELETE FROM sqlite_sequence;
    DELETE FROM settings WHERE name <> 'edition';
  `);
}
