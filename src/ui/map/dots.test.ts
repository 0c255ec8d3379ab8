import fc from 'fast-check';
import {project} from './camera';
import {mergedRoom, ROOM_ZOOM, roomOf, spreadOut} from './dots';

const between = (min, max) => fc.double({min, max, noNaN: true});
const pointsBetween = (a, b, zoom) => {
  const [[ax, ay], [bx, by]] = [
    project(a.centre, zoom),
    project(b.centre, zoom),
  ];
  return Math.hypot(ax - bx, ay - by);
};

test('merged dots never touch, and every dong is close to one', () => {
  const dongs = fc.array(
    fc.record({centre: fc.tuple(between(126, 127), between(33, 38.5))}),
    {maxLength: 120, size: 'max'},
  );
  fc.assert(
    fc.property(dongs, between(4, 8), between(4, 11), (all, zoom, pitch) => {
      const kept = spreadOut(all, zoom, pitch);
      const radius = mergedRoom(pitch, zoom) * 2 ** (zoom - ROOM_ZOOM);
      const nearest = (dong, others) =>
        Math.min(...others.map(other => pointsBetween(dong, other, zoom)));
      expect(
        kept.filter(
          (dong, index) => nearest(dong, kept.slice(0, index)) < 2 * radius,
        ),
      ).toEqual([]);
      expect(all.filter(dong => nearest(dong, kept) > 1.5 * pitch)).toEqual([]);
    }),
    {seed: 3, numRuns: 40},
  );
});

test("a dong's own dot reaches under half of the way to the next", () => {
  fc.assert(
    fc.property(between(100, 30_000), between(33, 38.5), (spacingM, lat) => {
      const here = {centre: [127, lat], spacingM};
      const next = {centre: [127, lat + spacingM / 111_195]};
      expect(roomOf(here)).toBeLessThan(
        pointsBetween(here, next, ROOM_ZOOM) / 2,
      );
    }),
    {seed: 4},
  );
});
