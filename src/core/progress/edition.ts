import type {Boundaries} from '../boundaries/pack';
import type {Place} from '../geo';
import type {Database, Sql} from '../storage/database';
import {onFault} from '../storage/faults';
import {SELECT_LAT, SELECT_LON} from '../storage/points';
import {readSetting, writeSetting} from '../storage/settings';
import {evaluateBadges} from './badges';
import {fillMissingVisits} from './visits';

/**
 * Re-derives every dong from the stored coordinates if the bundled edition has
 * changed. Each walk is one transaction, so a pass that is cut short goes on
 * from where it stopped. A full disk only puts it off until the next launch.
 */
export const adoptEdition = (
  db: Database,
  boundaries: Boundaries,
  onProgress?: (fraction: number) => void,
) => rederiveAll(db, boundaries, onProgress).catch(onFault('full', () => {}));

async function rederiveAll(
  db: Database,
  boundaries: Boundaries,
  onProgress?: (fraction: number) => void,
) {
  const {edition} = boundaries;
  if ((await db.read(sql => readSetting(sql, 'edition'))) === edition) return;

  const stale = await db.write(async sql => {
    await writeSetting(sql, 'edition', '');
    return sql.query<{key: number}>(
      'SELECT key FROM walks WHERE edition <> ?',
      edition,
    );
  });
  for (const [index, {key}] of stale.entries()) {
    const keepDongs = () =>
      db.write(sql => keepKnownDongs(sql, boundaries, key));
    await db
      .write(sql => rederiveWalk(sql, boundaries, key))
      .catch(onFault('damaged', keepDongs));
    onProgress?.((index + 1) / stale.length);
  }
  await db.write(async sql => {
    await sql.run('DELETE FROM visits');
    await fillMissingVisits(sql);
    await evaluateBadges(sql, boundaries);
    await writeSetting(sql, 'edition', edition);
  });
}

/** Consecutive accepted points in one dong. */
type Stretch = {dong: string | null; from: number; to: number; moved: boolean};

async function rederiveWalk(sql: Sql, boundaries: Boundaries, walk: number) {
  const points = await sql.query<Place & {t: number; dong: string | null}>(
    `SELECT t, ${SELECT_LON} AS lon, ${SELECT_LAT} AS lat, dong FROM points
     WHERE walk = ? AND accepted ORDER BY t`,
    walk,
  );
  const stretches: Stretch[] = [];
  let stretch: Stretch | undefined;
  for (const point of points) {
    const dong = boundaries.dongAt(point.lon, point.lat)?.code ?? null;
    if (stretch?.dong !== dong) {
      stretch = {dong, from: point.t, to: point.t, moved: false};
      stretches.push(stretch);
    }
    stretch.to = point.t;
    stretch.moved ||= dong !== point.dong;
  }

  for (const {dong, from, to} of stretches.filter(({moved}) => moved)) {
    await sql.run(
      'UPDATE points SET dong = ? WHERE walk = ? AND t BETWEEN ? AND ? AND accepted',
      dong,
      walk,
      from,
      to,
    );
  }
  await sql.run('DELETE FROM walk_dongs WHERE walk = ?', walk);
  await sql.run(
    `INSERT INTO walk_dongs (walk, dong, first_at)
     SELECT walk, dong, min(t) FROM points
     WHERE walk = ? AND dong IS NOT NULL GROUP BY dong`,
    walk,
  );
  await markDerived(sql, boundaries, walk);
}

/** A walk whose points cannot be read keeps those of its dongs that still exist. */
async function keepKnownDongs(sql: Sql, boundaries: Boundaries, walk: number) {
  const dongs = await sql.query<{dong: string}>(
    'SELECT dong FROM walk_dongs WHERE walk = ?',
    walk,
  );
  for (const {dong} of dongs) {
    if (boundaries.dongByCode(dong)) continue;
    await sql.run(
      'DELETE FROM walk_dongs WHERE walk = ? AND dong = ?',
      walk,
      dong,
    );
  }
  await markDerived(sql, boundaries, walk);
}

const markDerived = (sql: Sql, {edition}: Boundaries, walk: number) =>
  sql.run('UPDATE walks SET edition = ? WHERE key = ?', edition, walk);
