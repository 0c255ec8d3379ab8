import {buildSync} from 'esbuild';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import {expectConsistent} from '../support/invariants';
import {seededRandom} from '../support/paths';
import {openRecords} from '../support/records';
import {scratchFolders} from '../support/scratch';
import {openStandIn} from '../support/standIn';
import {crashBatches} from './crashWalk';

const RUNS = Number(process.env.CRASH_RUNS ?? 12);
const BUNDLE = '.cache/crashProcess.cjs';

const newFolder = scratchFolders();
const boundaries = openStandIn();
const batches = crashBatches();
const endOf = count => batches[count - 1].at(-1).t;

/** Kills the recording process a random moment after a random batch. */
async function crash(file, random) {
  const child = spawn(process.execPath, [BUNDLE, file]);
  const killAfter = 1 + Math.floor(random() * (batches.length - 10));
  let acknowledged = 0;
  child.stdout.on('data', dots => {
    acknowledged += dots.length;
    if (acknowledged < killAfter || child.killed) return;
    const until = performance.now() + random();
    while (performance.now() < until);
    child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return acknowledged;
}

const essence = ({walks: [walk], dongVisits}) => ({
  points: walk.points,
  distanceM: walk.distanceM,
  dongs: dongVisits.map(({dongCode, firstAt}) => [dongCode, firstAt]),
});

test(
  `a recorder that is killed ${RUNS} times loses nothing`,
  async () => {
    buildSync({
      entryPoints: ['tests/recorder/crashProcess.ts'],
      outfile: BUNDLE,
      bundle: true,
      platform: 'node',
      external: ['better-sqlite3'],
    });
    const whole = await openRecords({boundaries});
    await whole.recorder.start();
    const stages = [null];
    for (const batch of batches) {
      await whole.feed(batch);
      stages.push(essence(await whole.exported()));
    }
    await whole.recorder.end();
    const uninterrupted = essence(await whole.exported());
    expect(uninterrupted.dongs.length).toBeGreaterThan(1);

    const random = seededRandom(5);
    for (let run = 0; run < RUNS; run++) {
      const folder = newFolder();
      const file = `${folder}/walks.db`;
      const done = await crash(file, random);
      fs.cpSync(folder, `${folder}-copy`, {recursive: true});

      // The batch in flight is wholly there or wholly missing.
      const headless = await openRecords({file, boundaries, now: endOf(done)});
      expect(await headless.rows('PRAGMA integrity_check')).toEqual([
        {integrity_check: 'ok'},
      ]);
      const survived = await headless.exported();
      expect(stages.slice(done, done + 2)).toContainEqual(essence(survived));
      expectConsistent(survived, boundaries);

      for (const batch of batches.slice(done)) await headless.feed(batch);
      await headless.recorder.end();
      expect(essence(await headless.exported())).toEqual(uninterrupted);
      await headless.db.close();

      // The walker comes back an hour later instead, and continues.
      const prompted = await openRecords({
        file: `${folder}-copy/walks.db`,
        boundaries,
        now: endOf(done) + 3_600_000,
      });
      await prompted.recorder.holdIfInterrupted();
      await prompted.recorder.resume();
      const [before] = survived.walks;
      const [after] = (await prompted.exported()).walks;
      expect(after).toMatchObject({
        state: 'recording',
        activeSec: before.activeSec,
      });
      expect(after.points.map(({t}) => t)).toEqual(
        before.points.map(({t}) => t),
      );
      expect(after.distanceM).toBeGreaterThanOrEqual(before.distanceM);
      await prompted.db.close();
    }
  },
  30_000 + RUNS * 3000,
);
