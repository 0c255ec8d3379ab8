import fc from 'fast-check';
import {connectNodeSqlite} from '../../scripts/lib/nodeSqlite';
import {evaluateBadges, readAwards} from '../../src/core/progress/badges';
import {expectConsistent, expectDaysAddUp} from '../support/invariants';
import {fixAt, offset} from '../support/paths';
import {openRecords} from '../support/records';
import {cell, openStandIn} from '../support/standIn';

const boundaries = openStandIn();

const leg = fc.record({
  type: fc.constant('fixes'),
  count: fc.integer({min: 1, max: 30}),
  seconds: fc.constantFrom(1, 3, 15, 30, 130),
  speed: fc.constantFrom(0, 1.3, 1.3, 3, 6.9, 15),
  heading: fc.constantFrom(0, 1.6, 3.1, 4.7),
  accuracyM: fc.constantFrom(5, 5, 5, 30, 60, null),
  delivery: fc.constantFrom('singly', 'batch', 'reversed', 'twice'),
});
const action = fc.oneof(
  {arbitrary: leg, weight: 6},
  {arbitrary: fc.constant({type: 'start'}), weight: 3},
  {arbitrary: fc.constant({type: 'resume'}), weight: 2},
  fc.constant({type: 'pause'}),
  fc.constant({type: 'end'}),
  fc.record({type: fc.constant('wait'), seconds: fc.nat(400)}),
  fc.record({
    type: fc.constant('kill'),
    seconds: fc.constantFrom(1, 100, 9000),
    isOpenedByWalker: fc.boolean(),
  }),
  fc.record({type: fc.constant('delete'), pick: fc.nat()}),
);

async function play(actions) {
  const connection = connectNodeSqlite(':memory:');
  let app = await openRecords({connection, boundaries});
  let here = cell(1830);

  for (const step of actions) {
    const {recorder, source} = app;
    const [open] = await app.rows(
      `SELECT state, is_held FROM walks WHERE state <> 'ended'`,
    );
    const countPoints = () => app.rows('SELECT count(*) FROM points');

    if (step.type === 'fixes') {
      const before = await countPoints();
      const fixes = Array.from({length: step.count}, (_, index) => {
        const metres = step.speed * step.seconds;
        const {heading} = step;
        here = offset(
          here,
          metres * Math.sin(heading),
          metres * Math.cos(heading),
        );
        const t = source.now() + (index + 1) * step.seconds * 1000;
        return fixAt(here, t, step.accuracyM);
      });
      const batches = {
        singly: fixes.map(fix => [fix]),
        batch: [fixes],
        reversed: [[...fixes].reverse()],
        twice: [fixes, fixes],
      }[step.delivery];
      for (const batch of batches) await app.feed(batch);
      if (open?.state !== 'recording' && !open?.is_held) {
        expect(await countPoints()).toEqual(before);
      }
    } else if (step.type === 'wait') {
      source.setTime(source.now() + step.seconds * 1000);
    } else if (step.type === 'kill') {
      const now = source.now() + step.seconds * 1000;
      const isWalkerPresent = step.isOpenedByWalker;
      app = await openRecords({connection, boundaries, now, isWalkerPresent});
      await app.recorder.heartbeat();
    } else if (step.type === 'delete') {
      const walks = await app.rows('SELECT id FROM walks');
      if (walks.length)
        await recorder.deleteWalk(walks[step.pick % walks.length].id);
    } else if (open || step.type === 'start') {
      await recorder[step.type]();
    }
  }
  return app;
}

test('any sequence of commands, fixes and deaths keeps the records consistent', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, {minLength: 10, maxLength: 40, size: 'max'}),
      async actions => {
        const {db, exported, rows} = await play(actions);
        expectConsistent(await exported(), boundaries);
        await expectDaysAddUp({rows});

        const awards = await db.read(readAwards);
        await db.write(sql => evaluateBadges(sql, boundaries));
        expect(awards).toEqual(await db.read(readAwards));

        const mistimed = await rows(
          `SELECT * FROM walks WHERE state = 'ended' AND active_ms <> ended_at - started_at
             - (SELECT total(to_at - from_at) FROM pauses WHERE walk = key)`,
        );
        expect(mistimed).toEqual([]);
        await db.close();
      },
    ),
    {seed: 2026, numRuns: 150},
  );
});
