import type {Place} from '../geo';
import type {Sql, SqlValue} from './database';

export type TrackPoint = Place & {
  t: number;
  accuracyM: number;
  accepted: boolean;
  segment: number;
  dongCode: string | null;
};

export type RoutePoint = Place & {segment: number};

/** Coordinates are stored as whole ten-millionths of a degree, about 1 cm. */
const SCALE = 1e7;
const ROWS_PER_STATEMENT = 50;

export const SELECT_LON = `lon_e7 / ${SCALE}.0`;
export const SELECT_LAT = `lat_e7 / ${SCALE}.0`;

/** The value that a coordinate will have when it is read back. */
export const asStored = (degrees: number) =>
  Math.round(degrees * SCALE) / SCALE;

/** A point replaces one of the same time: that is how a verdict is revised. */
export async function savePoints(sql: Sql, walk: number, points: TrackPoint[]) {
  for (let from = 0; from < points.length; from += ROWS_PER_STATEMENT) {
    const rows = points.slice(from, from + ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT OR REPLACE INTO points
         (walk, t, lat_e7, lon_e7, accuracy_m, accepted, segment, dong)
       VALUES ${rows.map(() => '(?,?,?,?,?,?,?,?)').join()}`,
      ...rows.flatMap((point): SqlValue[] => [
        walk,
        point.t,
        Math.round(point.lat * SCALE),
        Math.round(point.lon * SCALE),
        point.accuracyM,
        point.accepted ? 1 : 0,
        point.segment,
        point.dongCode,
      ]),
    );
  }
}

export async function readPoints(
  sql: Sql,
  walk: number,
): Promise<TrackPoint[]> {
  const rows = await sql.query<
    Omit<TrackPoint, 'accepted'> & {accepted: 0 | 1}
  >(
    `SELECT t, ${SELECT_LON} AS lon, ${SELECT_LAT} AS lat, accuracy_m AS accuracyM,
       accepted, segment, dong AS dongCode
     FROM points WHERE walk = ? ORDER BY t`,
    walk,
  );
  return rows.map(row => ({...row, accepted: row.accepted === 1}));
}

export function readRoute(
  sql: Sql,
  walkId: string,
  until = Number.MAX_SAFE_INTEGER,
): Promise<RoutePoint[]> {
  return sql.query(
    `SELECT ${SELECT_LON} AS lon, ${SELECT_LAT} AS lat, segment FROM points
     WHERE walk = (SELECT key FROM walks WHERE id = ?) AND accepted AND t <= ?
     ORDER BY t`,
    walkId,
    until,
  );
}
