import {fixAt, offset, stroll} from '../../../tests/support/paths';
import {initialRules, judgeBatch, judgeStop, noRuling} from './rules';

const START = {lon: 127, lat: 37.5};
const noDong = () => null;
const at = (eastM, seconds, accuracyM?) =>
  fixAt(offset(START, eastM), seconds * 1000, accuracyM);

function judge(fixes, dongAt = noDong) {
  return fixes.reduce(
    (ruling, fix) => judgeBatch(ruling, [fix], 3_600_000, dongAt),
    noRuling(initialRules(0)),
  );
}
const acceptedSeconds = ({points}) =>
  points.filter(point => point.accepted).map(point => point.t / 1000);

/** Accepted at 0 s, then a ride that ends 2 km on at 60 s. */
const RIDE = [at(0, 0), at(1000, 30), at(2000, 60)];
const afterRide = (count, stepM) =>
  stroll(offset(START, 2000), 70_000, count, {stepM});

test.each([
  ['no accuracy', {accuracyM: null}],
  ['negative accuracy', {accuracyM: -1}],
  ['an impossible latitude', {lat: 91}],
  ['no longitude', {lon: NaN}],
  ['the position (0, 0)', {lat: 0, lon: 0}],
  ['a repeated time', {t: 5000}],
  ['no time', {t: NaN}],
  ['a time over 10 minutes ahead', {t: 4_200_001}],
])('drops a fix with %s', (_, fault) => {
  expect(judge([at(0, 5), {...at(20, 15), ...fault}]).points).toHaveLength(1);
});

test('drops a cached fix in the first batch, and only there', () => {
  expect(acceptedSeconds(judge([at(0, -60), at(0, -50)]))).toEqual([-50]);
});

test('accepts 30 m of accuracy, and stores worse as rejected', () => {
  const {points} = judge([at(0, 0, 30), at(20, 10, 30.1)]);
  expect(points.map(point => point.accepted)).toEqual([true, false]);
});

test('a gap of 120 s stays in the segment, and a longer one does not', () => {
  const {points, state} = judge([at(0, 0), at(100, 120), at(200, 241)]);
  expect(points.map(point => point.segment)).toEqual([0, 0, 1]);
  expect(state.distanceM).toBeCloseTo(100, 0);
});

test('a spike is rejected and leaves the segment whole', () => {
  const ruling = judge([at(0, 0), at(900, 30), at(40, 40)]);
  expect(acceptedSeconds(ruling)).toEqual([0, 40]);
  expect(ruling.state.distanceM).toBeCloseTo(40, 0);
});

test('jitter is not accepted, unless it enters a dong or ends a silence', () => {
  expect(acceptedSeconds(judge([at(0, 0), at(4, 5), at(8, 10)]))).toEqual([0]);
  expect(acceptedSeconds(judge([at(0, 0), at(4, 121)]))).toEqual([0, 121]);

  const side = ({lon}) => (lon > 127.00002 ? 'east' : 'west');
  const alongBorder = [at(0, 0), at(4, 5), at(0, 10), at(4, 15)];
  expect(acceptedSeconds(judge(alongBorder, side))).toEqual([0, 5]);
});

test('after a ride, walking counts in full once it has lasted 180 s', () => {
  expect(acceptedSeconds(judge([...RIDE, ...afterRide(18, 15)]))).toEqual([0]);

  const {state} = judge([...RIDE, ...afterRide(19, 15)]);
  expect(state).toMatchObject({acceptedCount: 20, segment: 1});
  expect(state.distanceM).toBeCloseTo(270, 0);
});

test('after a ride, running must last 360 s', () => {
  expect(judge([...RIDE, ...afterRide(36, 30)]).state.acceptedCount).toBe(1);
  expect(judge([...RIDE, ...afterRide(37, 30)]).state.acceptedCount).toBe(38);
});

test('one too-fast fix restarts probation', () => {
  const {state} = judge([...RIDE, ...afterRide(10, 15), at(3000, 190)]);
  expect(state.probation).toMatchObject({held: [], pathM: 0});
});

test.each([
  ['60 m of walking', 5, 15, 6],
  ['45 m of walking', 4, 15, 1],
  ['120 m of running', 5, 30, 1],
])('stopping after a ride and %s', (_, count, stepM, accepted) => {
  const {state} = judgeStop(
    judge([...RIDE, ...afterRide(count, stepM)]),
    noDong,
  );
  expect(state).toMatchObject({acceptedCount: accepted, probation: null});
});

test('leaves the ruling it was given untouched', () => {
  const before = judge([...RIDE, ...afterRide(5, 15)]);
  const copy = JSON.stringify(before);
  judgeBatch(before, afterRide(30, 15), 3_600_000, () => 'dong');
  judgeStop(before, () => 'dong');
  expect(JSON.stringify(before)).toBe(copy);
});
