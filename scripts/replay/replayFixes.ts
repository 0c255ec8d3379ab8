import {randomUUID} from 'node:crypto';
import type {Boundaries} from '../../src/core/boundaries/pack';
import type {Fix} from '../../src/core/recording/fix';
import {openRecorder} from '../../src/core/recording/recorder';
import {MAX_AHEAD_OF_CLOCK_MS} from '../../src/core/recording/rules';
import {createScriptedSource} from '../../src/core/recording/scriptedSource';
import {openDatabase} from '../../src/core/storage/database';
import {exportRecords} from '../../src/core/storage/export';
import {connectNodeSqlite} from '../lib/nodeSqlite';

/** Records the fixes as one walk in a fresh database, and returns its export. */
export async function replayFixes(fixes: Fix[], boundaries: Boundaries) {
  // A fix dated far ahead of the next one has a wrong date, not the clock.
  const setsClock = (fix: Fix, index: number) =>
    fix.t - (fixes[index + 1] ?? fix).t <= MAX_AHEAD_OF_CLOCK_MS;

  const source = createScriptedSource(fixes.find(setsClock)!.t);
  const db = await openDatabase(connectNodeSqlite(':memory:'));
  const recorder = await openRecorder({
    db,
    boundaries,
    source,
    clock: source,
    newId: randomUUID,
  });

  await recorder.start();
  for (const [index, fix] of fixes.entries()) {
    if (setsClock(fix, index)) source.setTime(Math.max(source.now(), fix.t));
    await source.deliver([fix]);
  }
  await recorder.end();

  let json = '';
  await exportRecords(db, {
    exportedAt: source.now(),
    boundaryVersion: boundaries.version,
    write: text => (json += text),
  });
  await db.close();
  return json;
}
