import fc from 'fast-check';
import {stroll} from '../support/paths';
import {openRecords, T0} from '../support/records';
import {cell} from '../support/standIn';
import {saveMemo} from '../../src/core/storage/walks';
import {boundaries} from './outing';

const HOUR = 3_600_000;

/** Walks of one to three legs, with pauses between them, some across midnight. */
export const anyHistory = fc.array(
  fc.record({
    afterHours: fc.constantFrom(1, 13.8, 22, 24, 60),
    memo: fc.constantFrom('', '한강 🌸 "따옴표"\n\\ ]}', '{"walks":['),
    legs: fc.array(
      fc.record({
        cell: fc.integer({min: 1, max: 6}),
        count: fc.integer({min: 1, max: 70}),
        pauseHours: fc.constantFrom(0.01, 2, 20),
      }),
      {minLength: 1, maxLength: 3},
    ),
  }),
  {minLength: 1, maxLength: 9, size: 'max'},
);

export async function recordAll(history) {
  const app = await openRecords({boundaries, now: T0});
  const {db, source, recorder} = app;
  for (const {afterHours, legs, memo} of history) {
    source.setTime(source.now() + afterHours * HOUR);
    await recorder.start();
    for (const [index, leg] of legs.entries()) {
      if (index) {
        await recorder.pause();
        source.setTime(source.now() + leg.pauseHours * HOUR);
        await recorder.resume();
      }
      await app.feed(
        stroll(cell(leg.cell), source.now(), leg.count, {
          stepM: 45,
          stepMs: 20_000,
        }),
      );
    }
    await recorder.end();
    const [{id}] = await app.rows('SELECT id FROM walks ORDER BY key DESC');
    await db.write(sql => saveMemo(sql, id, memo, source.now()));
  }
  return app;
}

/** All that a walker can see of the records. */
export async function recordsOf({exported, rows}) {
  const {walks, dongVisits} = await exported();
  return {
    walks,
    dongVisits,
    badges: await rows('SELECT * FROM badges'),
    days: await rows(
      `SELECT id, day, round(walk_days.distance_m, 3) AS metres, active_sec, dongs
       FROM walk_days JOIN walks ON key = walk ORDER BY id, day`,
    ),
  };
}
