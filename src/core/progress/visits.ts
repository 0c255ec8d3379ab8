import type {Sql} from '../storage/database';
import {SELECT_UTC_OFFSET} from '../storage/walks';

// `walk_dongs` lists each walk's dongs, and `visits` holds the earliest walk of
// each dong. Nothing here reads the points.

export type DongEntry = {dongCode: string; t: number};

/** Notes that a walk entered these dongs, and returns those that no walk had. */
export async function enterDongs(sql: Sql, walk: number, entries: DongEntry[]) {
  const firstVisits: string[] = [];
  for (const {dongCode, t} of entries) {
    await sql.run(
      'INSERT OR IGNORE INTO walk_dongs VALUES (?, ?, ?)',
      walk,
      dongCode,
      t,
    );
    const inserted = await sql.query(
      'INSERT OR IGNORE INTO visits VALUES (?, ?, ?, 0) RETURNING dong',
      dongCode,
      walk,
      t,
    );
    if (inserted.length) firstVisits.push(dongCode);
  }
  return firstVisits;
}

/** Gives each dong that has no visit to the earliest walk that passed there. */
export async function fillMissingVisits(sql: Sql) {
  // With min(), SQLite takes first_at from the row that holds the minimum.
  await sql.run(
    `INSERT INTO visits
     SELECT dong, min(walk), first_at, 1 FROM walk_dongs
     WHERE dong NOT IN (SELECT dong FROM visits) GROUP BY dong`,
  );
}

export async function countVisits(sql: Sql): Promise<number> {
  const [row] = await sql.query<{n: number}>(
    'SELECT count(*) AS n FROM visits',
  );
  return row!.n;
}

export async function listVisitedCodes(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{dong: string}>('SELECT dong FROM visits');
  return rows.map(row => row.dong);
}

/** `firstDay` is the date where it was walked, as `yyyy-MM-dd`. */
export async function readVisit(sql: Sql, dongCode: string) {
  const [visit] = await sql.query<{
    firstWalkId: string;
    firstAt: number;
    firstDay: string;
  }>(
    `SELECT id AS firstWalkId, first_at AS firstAt,
       date((first_at + ${SELECT_UTC_OFFSET}) / 1000, 'unixepoch') AS firstDay
     FROM visits JOIN walks ON key = walk WHERE dong = ?`,
    dongCode,
  );
  return visit ?? null;
}

/** The dongs that this walk was the first to enter, in that order. */
export function listNewDongs(sql: Sql, walkId: string) {
  return sql.query<{code: string; announced: 0 | 1}>(
    `SELECT dong AS code, announced FROM visits
     WHERE walk = (SELECT key FROM walks WHERE id = ?) ORDER BY first_at`,
    walkId,
  );
}

/** Stored, so that a toast missed with the screen off outlives the process. */
export async function markAnnounced(sql: Sql, dongCode: string) {
  await sql.run('UPDATE visits SET announced = 1 WHERE dong = ?', dongCode);
}
