import type {Database, Sql} from './database';
import {onFault} from './faults';
import {rebuildTable} from './tables';

/** More than any walk holds. */
const ALL = 2 ** 24;
/** More than the pages that SQLite rebalances when it appends a row. */
const LAST_POINTS = 1000;

/** A walk's first or last points. */
type Run = {walk: number; order: 'ASC' | 'DESC'; length: number};

const select = (columns: string, table: string, {order}: Run) =>
  `SELECT ${columns} FROM ${table} WHERE walk = ? ORDER BY t ${order} LIMIT ?`;

const canRead = (sql: Sql, query: string, ...params: number[]) =>
  sql.query(`SELECT sum(lat_e7) FROM (${query})`, ...params).then(
    () => true,
    onFault('damaged', () => false),
  );

/** Where the newest points are damaged, no further walk can be stored. */
export const canAppendPoints = (db: Database) =>
  db.read(sql =>
    canRead(
      sql,
      'SELECT lat_e7 FROM points ORDER BY walk DESC, t DESC LIMIT ?',
      LAST_POINTS,
    ),
  );

/**
 * Moves the points that can still be read to a new table. A page can hold the
 * ends of two walks, so a damaged walk keeps what lies before and after the damage.
 */
export async function salvagePoints(db: Database) {
  // Found first, because a transaction that has met damage can no longer write.
  const damaged = await db.read(findDamagedWalks);
  await db.write(async sql => {
    const columns = (
      await sql.query<{name: string}>('PRAGMA table_info(points)')
    )
      .map(({name}) => name)
      .join();
    const walks = await listKeys(sql);
    await rebuildTable(sql, 'points', async oldTable => {
      for (const walk of walks) {
        for (const run of damaged.get(walk) ?? [whole(walk)]) {
          await sql.run(
            `INSERT OR IGNORE INTO points (${columns}) ${select(columns, oldTable, run)}`,
            walk,
            run.length,
          );
        }
      }
    });
  });
}

const whole = (walk: number): Run => ({walk, order: 'ASC', length: ALL});

const listKeys = async (sql: Sql) =>
  (await sql.query<{key: number}>('SELECT key FROM walks ORDER BY key')).map(
    ({key}) => key,
  );

/** Each damaged walk's runs that can be read. */
async function findDamagedWalks(sql: Sql) {
  const isReadable = (run: Run) =>
    canRead(sql, select('lat_e7', 'points', run), run.walk, run.length);

  async function longestRun(walk: number, order: Run['order']) {
    let length = 0;
    for (let step = ALL / 2; step >= 1; step /= 2) {
      if (await isReadable({walk, order, length: length + step}))
        length += step;
    }
    return {walk, order, length};
  }

  const damaged = new Map<number, Run[]>();
  for (const walk of await listKeys(sql)) {
    if (await isReadable(whole(walk))) continue;
    damaged.set(walk, [
      await longestRun(walk, 'ASC'),
      await longestRun(walk, 'DESC'),
    ]);
  }
  return damaged;
}
