import fc from 'fast-check';
import {EMPTY_ROUTE, extendRoute} from './route';

const hops = lines =>
  lines.flatMap(line => line.slice(1).map((end, index) => [line[index], end]));

test('however points arrive, a line joins exactly the neighbours in a segment', () => {
  const breaks = fc.array(fc.nat(40), {maxLength: 400, size: 'max'});
  fc.assert(
    fc.property(breaks, fc.integer({min: 1, max: 200}), (rolls, batchSize) => {
      let segment = 0;
      const points = rolls.map((roll, index) => ({
        lon: 127,
        lat: index / 1000,
        segment: roll === 0 ? ++segment : segment,
      }));
      let route = EMPTY_ROUTE;
      for (let from = 0; from < points.length; from += batchSize) {
        route = extendRoute(route, points.slice(from, from + batchSize));
      }

      const expected = hops([points])
        .filter(([a, b]) => a.segment === b.segment)
        .map(pair => pair.map(({lon, lat}) => [lon, lat]));
      expect(hops([...route.settled, ...route.tail])).toEqual(expected);
      expect(route.tail.flat().length).toBeLessThanOrEqual(128);
    }),
    {seed: 3, numRuns: 50},
  );
});

test('a route over the antimeridian stays in one piece', () => {
  const points = [179.5, -179.5].map(lon => ({lon, lat: -16, segment: 0}));
  expect(extendRoute(EMPTY_ROUTE, points).tail).toEqual([
    [
      [179.5, -16],
      [180.5, -16],
    ],
  ]);
});
