import type {Database} from './database';
import {SELECT_LAT, SELECT_LON} from './points';
import {SELECT_ACTIVE_SEC} from './walks';

// SQLite writes the JSON, a walk at a time. That keeps the work off the
// JavaScript thread and the memory flat, however many walks there are.

const iso = (column: string) =>
  `strftime('%Y-%m-%dT%H:%M:%fZ', ${column} / 1000.0, 'unixepoch')`;

const NEXT_WALK = `
  SELECT key, json_object(
    'id', id,
    'startedAt', ${iso('started_at')},
    'endedAt', ${iso('ended_at')},
    'state', state,
    'distanceM', distance_m,
    'activeSec', ${SELECT_ACTIVE_SEC},
    'memo', memo,
    'newDongCodes', (
      SELECT json_group_array(dong)
      FROM (SELECT dong FROM visits WHERE walk = walks.key ORDER BY first_at)
    ),
    'createdAt', ${iso('started_at')},
    'updatedAt', ${iso('updated_at')},
    'points', (
      SELECT json_group_array(json_object(
        't', ${iso('t')},
        'lat', ${SELECT_LAT},
        'lon', ${SELECT_LON},
        'accuracyM', accuracy_m,
        'accepted', json(iif(accepted, 'true', 'false')),
        'segment', segment,
        'dongCode', dong
      ))
      FROM (SELECT * FROM points WHERE walk = walks.key ORDER BY t)
    ),
    'photos', (
      SELECT json_group_array(file_name)
      FROM (SELECT file_name FROM photos WHERE walk = walks.key ORDER BY rowid)
    )
  ) AS json
  FROM walks WHERE key > ? ORDER BY key LIMIT 1`;

const VISITS = `
  SELECT json_group_array(json_object(
    'dongCode', dong, 'firstWalkId', id, 'firstAt', ${iso('first_at')}
  )) AS json
  FROM (
    SELECT dong, id, first_at FROM visits JOIN walks ON key = walk
    WHERE walk <= ? ORDER BY walk, first_at
  )`;

export type ExportOptions = {
  exportedAt: number;
  boundaryVersion: string;
  write: (text: string) => void;
  onProgress?: (fraction: number) => void;
};

/** Writes every record as one line of JSON, in the shape in docs/formats.md. */
export async function exportRecords(db: Database, options: ExportOptions) {
  const {write, onProgress} = options;
  const first = async <Row>(query: string, ...params: number[]) =>
    (await db.read(sql => sql.query<Row>(query, ...params)))[0];

  const {total} = (await first<{total: number}>(
    'SELECT count(*) AS total FROM walks',
  ))!;
  const exportedAt = JSON.stringify(new Date(options.exportedAt));
  const version = JSON.stringify(options.boundaryVersion);
  write(`{"exportedAt":${exportedAt},"boundaryVersion":${version},"walks":[`);

  let lastKey = 0;
  for (let done = 1; done <= total; done++) {
    const walk = await first<{key: number; json: string}>(NEXT_WALK, lastKey);
    if (!walk) break;
    if (done > 1) write(',');
    write(walk.json);
    lastKey = walk.key;
    onProgress?.(done / total);
  }

  const visits = (await first<{json: string}>(VISITS, lastKey))!;
  write(`],"dongVisits":${visits.json}}`);
}
