import {fixAt, offset, stroll} from '../support/paths';
import {T0} from '../support/records';
import {cell, codeOf} from '../support/standIn';
import {record, startOuting} from './outing';

// The spec's own rules, on clean paths.

const at = (eastM, seconds, accuracyM?) =>
  fixAt(offset(cell(1), eastM), T0 + seconds * 1000, accuracyM);

const steady = (speed, seconds, count) =>
  stroll(cell(1), T0, count + 1, {
    stepM: speed * seconds,
    stepMs: seconds * 1000,
  });

describe.each([2, 3, 10, 45, 120])('with a fix every %i s', seconds => {
  const count = Math.ceil(600 / seconds);

  test.each([0.2, 1.3, 3, 6.9])(
    'a path at %d m/s counts in full',
    async speed => {
      const {distanceM} = await record(steady(speed, seconds, count));
      expect(distanceM).toBeCloseTo(speed * seconds * count, 0);
    },
  );

  test('a path at 7 m/s counts for nothing', async () => {
    expect(await record(steady(7, seconds, count))).toMatchObject({
      distanceM: 0,
      newDongCodes: [],
    });
  });
});

test.each([
  ['no accuracy', {accuracyM: null}],
  ['negative accuracy', {accuracyM: -1}],
  ['an impossible latitude', {lat: 91}],
  ['no longitude', {lon: NaN}],
  ['the position (0, 0)', {lat: 0, lon: 0}],
  ['a repeated time', {t: T0}],
  ['no time', {t: NaN}],
  ['a date from before Start', {t: T0 - 60_000}],
])('a fix with %s is dropped', async (_, fault) => {
  const outing = await startOuting();
  await outing.follow([at(0, 0)]);
  outing.source.setTime(T0 + 15_000);
  await outing.recorder.record([{...at(20, 15), ...fault}]);
  expect((await outing.finish()).points).toHaveLength(1);
});

test('30 m of accuracy is accepted, and worse is stored as rejected', async () => {
  const {points} = await record([at(0, 0, 30), at(20, 10, 30.1)]);
  expect(points.map(point => point.accepted)).toEqual([true, false]);
});

test('a gap of 120 s stays in the segment, and a longer one does not', async () => {
  const {points, distanceM} = await record([
    at(0, 0),
    at(100, 120),
    at(200, 241),
  ]);
  expect(points.map(point => point.segment)).toEqual([0, 0, 1]);
  expect(distanceM).toBeCloseTo(100, 0);
});

test('two fixes 15 m apart are a walk', async () => {
  expect((await record([at(0, 0), at(15, 10)])).distanceM).toBeCloseTo(15, 1);
});

test('a path that only clips a dong fills it', async () => {
  const out = stroll(offset(cell(1), 346), T0, 26, {stepM: 4, stepMs: 3000});
  const back = stroll(out.at(-1), out.at(-1).t, 26, {stepM: -4, stepMs: 3000});
  const {newDongCodes} = await record([...out, ...back.slice(1)]);
  expect(newDongCodes).toEqual([codeOf(1), codeOf(2)]);
});

test('a route across the antimeridian is measured the short way', async () => {
  const fixes = stroll({lon: 179.999, lat: -16.8}, T0, 21).map(fix => ({
    ...fix,
    lon: fix.lon > 180 ? fix.lon - 360 : fix.lon,
  }));
  expect((await record(fixes)).distanceM).toBeCloseTo(300, 0);
});

test('a fix a second is thinned to every other one', async () => {
  expect((await record(steady(1.4, 1, 29))).points).toHaveLength(15);
});
