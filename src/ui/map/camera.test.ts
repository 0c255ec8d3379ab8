import fc from 'fast-check';
import {boxContains} from '../../core/geo';
import {frame, toScreen, viewBox} from './camera';
import {coverView, NO_REGIONS} from './regions';

const KOREA = [124.61, 33.11, 131.87, 38.62];
const PHONE = {width: 390, height: 780};
const NO_INSETS = {top: 0, bottom: 0};
const between = (min, max) => fc.double({min, max, noNaN: true});

test('Korea fits between the controls on any screen', () => {
  fc.assert(
    fc.property(
      between(280, 1400),
      between(480, 1400),
      between(40, 170),
      between(80, 150),
      (width, height, top, bottom) => {
        const size = {width, height};
        const camera = frame({box: KOREA}, size, {top, bottom});
        const southWest = toScreen(KOREA.slice(0, 2), camera, size);
        const northEast = toScreen(KOREA.slice(2), camera, size);
        const margins = [
          southWest.x,
          width - northEast.x,
          northEast.y - top,
          height - bottom - southWest.y,
        ];
        expect(Math.min(...margins)).toBeCloseTo(24, 3);
      },
    ),
    {seed: 4},
  );
});

test('one point is framed at the closest zoom allowed', () => {
  const camera = frame(
    {box: [127, 37, 127, 37], maxZoom: 15},
    PHONE,
    NO_INSETS,
  );
  expect(camera).toEqual({
    zoom: 15,
    centre: [expect.closeTo(127), expect.closeTo(37)],
  });
});

test('a box past the antimeridian is centred on a real longitude', () => {
  const {centre} = frame({box: [179.9, -17, 180.5, -16]}, PHONE, NO_INSETS);
  expect(centre[0]).toBeCloseTo(-179.8);
});

test('the shapes held always cover what is drawn, or about to be', () => {
  const camera = fc.record({
    centre: fc.tuple(between(126.9, 127.1), between(37.4, 37.6)),
    zoom: between(10, 18),
  });
  fc.assert(
    fc.property(fc.array(camera), cameras => {
      let regions = NO_REGIONS;
      for (const next of cameras) {
        regions = coverView(regions, next, PHONE);
        const close = {...next, zoom: Math.max(11, next.zoom)};
        const far = {...next, zoom: Math.min(11, next.zoom)};
        expect(boxContains(regions.dong, viewBox(close, PHONE))).toBe(true);
        expect(boxContains(regions.district, viewBox(far, PHONE))).toBe(true);
      }
    }),
    {seed: 5},
  );
});
