import type {Boundaries} from '../../src/core/boundaries/pack';
import type {Fix} from '../../src/core/recording/fix';
import {MAX_AHEAD_OF_CLOCK_MS} from '../../src/core/recording/rules';
import {connectNodeSqlite} from '../lib/nodeSqlite';
import {openScriptedRecorder} from '../lib/scriptedRecorder';

/** Records the fixes as one walk in a fresh database, and returns its export. */
export async function replayFixes(fixes: Fix[], boundaries: Boundaries) {
  // A fix dated far ahead of the next one has a wrong date, and moves no clock.
  const setsClock = (fix: Fix, index: number) =>
    fix.t - (fixes[index + 1] ?? fix).t <= MAX_AHEAD_OF_CLOCK_MS;

  const {db, recorder, feed, exportJson} = await openScriptedRecorder(
    connectNodeSqlite(':memory:'),
    boundaries,
    fixes.find(setsClock)!.t,
  );
  await recorder.start();
  for (const [index, fix] of fixes.entries()) {
    await (setsClock(fix, index) ? feed([fix]) : recorder.record([fix]));
  }
  await recorder.end();
  return exportJson().finally(() => db.close());
}
