import fc from 'fast-check';
import {offset, seededRandom} from '../../../tests/support/paths';
import {cell, codeOf, openStandIn} from '../../../tests/support/standIn';
import {metresBetween} from '../geo';
import {guide, nearestUnwalked, wayTo} from './nextDong';

const boundaries = openStandIn();
const all = Array.from({length: boundaries.dongCount}, (_, area) =>
  boundaries.dong(area),
);
const dongOf = n => boundaries.dongByCode(codeOf(n));
const allBut = (...numbers) =>
  new Set(all.filter(dong => !numbers.map(dongOf).includes(dong)));
const lonLat = ({lon, lat}) => [lon, lat];
const between = (min, max) => fc.double({min, max, noNaN: true});

/** The cells are boxes, so the nearest point of one is easy to name. */
function metresTo(dong, [lon, lat]) {
  const [west, south, east, north] = boundaries.areas.dong.box(dong.area);
  const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
  return metresBetween(
    {lon, lat},
    {lon: clamp(lon, west, east), lat: clamp(lat, south, north)},
  );
}

test('it agrees with trying every dong, on land and off the coast', () => {
  const from = fc.tuple(between(126.62, 127.34), between(37.21, 37.9));
  fc.assert(
    fc.property(
      from,
      fc.constantFrom(0, 0.5, 0.98, 0.998),
      fc.nat(),
      (at, share, seed) => {
        const random = seededRandom(seed);
        const visited = new Set(
          all.filter((_, area) => area > 1 && random() < share),
        );
        const here = boundaries.dongAt(...at);
        const least = Math.min(
          ...all
            .filter(dong => !visited.has(dong) && dong !== here)
            .map(dong => metresTo(dong, at)),
        );
        const found = nearestUnwalked(boundaries, visited, at);
        expect(visited.has(found.dong)).toBe(false);
        expect(Math.abs(found.metres - least)).toBeLessThan(1);
        expect(Math.abs(metresTo(found.dong, at) - least)).toBeLessThan(1);
      },
    ),
    {seed: 6, numRuns: 40},
  );
});

test('there is none abroad, or with none left', () => {
  expect(nearestUnwalked(boundaries, new Set(), [139.7, 35.7])).toBeNull();
  expect(nearestUnwalked(boundaries, allBut(), lonLat(cell(1830)))).toBeNull();
  expect(
    nearestUnwalked(boundaries, allBut(1830), lonLat(cell(1830))),
  ).toBeNull();
});

function follow(visited, eastwards) {
  let last = null;
  return eastwards.map(
    metres =>
      (last = guide(
        boundaries,
        visited,
        lonLat(offset(cell(1830), metres)),
        last,
      )),
  );
}

test('it does not flicker between two that are about as near', () => {
  const steps = follow(
    allBut(1829, 1831),
    [-5, 15, -15, 20, -20, 15, 60, -20, 15, -60],
  );
  expect(steps.map(({target}) => target.dong)).toEqual(
    [1829, 1829, 1829, 1829, 1829, 1829, 1831, 1831, 1831, 1829].map(dongOf),
  );
});

test('a few steps need no new search, but a new visit does', () => {
  const [first, second] = follow(allBut(1829, 1832), [0, 6]);
  expect(second).toBe(first);
  expect(guide(boundaries, allBut(1832), first.from, first).target.dong).toBe(
    dongOf(1832),
  );
});

test('directions go clockwise from north', () => {
  const ways = [
    [0, 600],
    [400, 400],
    [600, -100],
    [-400, -400],
    [-100, 600],
  ].map(([east, north]) =>
    wayTo(lonLat(cell(1)), lonLat(offset(cell(1), east, north))),
  );
  expect(ways.map(({direction}) => direction)).toEqual([0, 1, 2, 5, 0]);
  expect(ways[0].metres).toBeCloseTo(600, 0);
});
