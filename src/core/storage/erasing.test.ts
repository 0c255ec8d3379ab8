import fs from 'node:fs';
import {damagePageOf} from '../../../tests/support/damage';
import {stroll} from '../../../tests/support/paths';
import {openRecords, T0} from '../../../tests/support/records';
import {scratchFolders} from '../../../tests/support/scratch';
import {cell} from '../../../tests/support/standIn';
import {salvagePoints} from './salvage';

const newFolder = scratchFolders();
const SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

test('a commit waits for the disk', async () => {
  const {rows} = await openRecords({file: `${newFolder()}/walks.db`});
  const FULL = 2;
  expect(await rows('PRAGMA synchronous')).toEqual([{synchronous: FULL}]);
});

test('Delete all needs a few pages of space, however many records there are', async () => {
  const file = `${newFolder()}/walks.db`;
  const {db, walk, recorder, rows} = await openRecords({file});
  await walk(stroll(cell(1), T0, 3));
  await db.write(sql =>
    sql.exec(`
      WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1e5)
      INSERT INTO points (walk, t, lat_e7, lon_e7, accuracy_m, accepted, segment)
      SELECT 1, i, 375e6, 127e7, 5, 0, 0 FROM n`),
  );
  await db.scrub();
  const schema = await rows(SCHEMA);
  expect(fs.statSync(file).size).toBeGreaterThan(2e6);

  await recorder.deleteAll();
  expect(fs.statSync(`${file}-wal`).size).toBeLessThan(200_000);
  await db.scrub();
  expect(fs.statSync(file).size).toBeLessThan(200_000);
  expect(await rows(SCHEMA)).toEqual(schema);
});

test('salvage loses only the points on the damaged page', async () => {
  const file = `${newFolder()}/walks.db`;
  const path = stroll(cell(1), T0, 600);
  const recording = await openRecords({file});
  await recording.walk(path);
  const schema = await recording.rows(SCHEMA);
  const before = await recording.rows('SELECT * FROM points');
  await recording.db.close();
  damagePageOf(file, path[300]);

  const {db, rows} = await openRecords({file});
  await salvagePoints(db);
  await db.scrub();

  const after = await rows('SELECT * FROM points');
  const lost = before.length - after.length;
  const gapAt = after.findIndex((point, at) => point.t !== before[at].t);
  expect(lost).toBeLessThan(120);
  expect(after).toEqual(before.toSpliced(gapAt, lost));
  expect(await rows(SCHEMA)).toEqual(schema);
  expect(await rows('PRAGMA integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);
});
