import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {multiPolygon} from '@turf/helpers';
import fc from 'fast-check';
import {encodePack} from '../../../scripts/boundaries/encodePack';
import {cell, openStandIn} from '../../../tests/support/standIn';
import {openBoundaries} from './pack';

const ring = (...corners) =>
  [...corners, corners[0]].map(([x, y]) => [127 + x / 100, 37 + y / 100]);
const HOLE = ring([1, 1], [1, 2], [2, 2], [2, 1]);
const SHAPES = [
  [
    [ring([0, 0], [6, 0], [6, 3], [3, 3], [3, 6], [0, 6]), HOLE],
    [ring([8, 8], [9, 8], [9, 9])],
  ],
  [[HOLE]],
  [[ring([3, 3], [6, 3], [3, 6])]],
];
const place = {code: '1', name: '곳'};
const boundaries = openBoundaries(
  encodePack(
    SHAPES.map((shape, index) => ({
      code: String(index),
      name: '동',
      district: place,
      province: place,
      shape,
    })),
    {version: 'v', edition: 'e', isStandIn: false},
  ),
);

test('along any path, reused answers equal fresh ones', () => {
  const step = fc.integer({min: -60, max: 60});
  const path = fc.array(fc.tuple(step, step), {minLength: 200, maxLength: 200});
  const start = fc.integer({min: 0, max: 900});
  fc.assert(
    fc.property(start, start, path, (x, y, steps) => {
      for (const [dx, dy] of steps) {
        // Off the grid, so that no position is exactly on a border.
        const at = [127.000013 + (x += dx) / 1e4, 37.000029 + (y += dy) / 1e4];
        const index = SHAPES.findIndex(shape =>
          booleanPointInPolygon(at, multiPolygon(shape)),
        );
        expect(boundaries.dongAt(...at)?.code ?? '-1').toBe(String(index));
      }
    }),
    {seed: 1, numRuns: 40},
  );
});

test("each dong's centre is inside it, whatever its shape", () => {
  const dongs = SHAPES.map((_, area) => boundaries.dong(area));
  expect(dongs.map(dong => boundaries.dongAt(...dong.centre))).toEqual(dongs);
});

test('the stand-in has 3,558 dongs, with water near it and abroad beyond', () => {
  const standIn = openStandIn();
  expect(standIn.dongCount).toBe(3558);
  expect(standIn.dongAt(cell(61).lon, cell(61).lat).name).toBe('가상61동');
  expect(standIn.dongAt(126.65, 37.3)).toBeNull();
  expect(standIn.isNearKorea(126.65, 37.3)).toBe(true);
  expect(standIn.isNearKorea(139.7, 35.7)).toBe(false);
});

test('refuses bytes that are not a pack', () => {
  expect(() => openBoundaries(new Uint8Array(64))).toThrow('damaged');
});
