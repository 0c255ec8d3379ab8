import type {Sql} from './database';

export type Pause = {from: number; to: number};

/** An ended walk's pauses, in order. */
export const readPauses = (sql: Sql, walk: number) =>
  sql.query<Pause>(
    `SELECT from_at AS "from", coalesce(to_at, from_at) AS "to"
     FROM pauses WHERE walk = ? ORDER BY from_at`,
    walk,
  );

export async function replacePauses(sql: Sql, walk: number, pauses: Pause[]) {
  await sql.run('DELETE FROM pauses WHERE walk = ?', walk);
  await sql.run(
    `INSERT INTO pauses (walk, from_at, to_at)
     SELECT ?, value ->> 'from', value ->> 'to' FROM json_each(?)`,
    walk,
    JSON.stringify(pauses),
  );
}
