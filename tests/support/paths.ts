import {offset, seededRandom} from '../../scripts/lib/sampling';
import type {Dong} from '../../src/core/boundaries/pack';
import {metresBetween, type GeoPoint} from '../../src/core/geo';
import type {Fix} from '../../src/core/recording/fix';

export {offset, seededRandom};

export const centreOf = ({centre: [lon, lat]}: Dong): GeoPoint => ({lon, lat});

export const fixAt = ({lon, lat}: GeoPoint, t: number, accuracyM = 5): Fix => ({
  lon,
  lat,
  t,
  accuracyM,
});

/** `count` fixes heading east: by default 15 m and 10 s apart, a brisk walk. */
export function stroll(
  from: GeoPoint,
  startAt: number,
  count: number,
  {stepM = 15, stepMs = 10_000} = {},
): Fix[] {
  return Array.from({length: count}, (_, step) =>
    fixAt(offset(from, step * stepM), startAt + step * stepMs),
  );
}

/** A steady 5 m/s from place to place, with a fix at each and at least every 100 s. */
export function tour(places: GeoPoint[], startAt: number): Fix[] {
  let t = startAt + 1000;
  return places.flatMap((to, index) => {
    const from = places[index - 1];
    if (!from) return fixAt(to, t);
    const metres = metresBetween(from, to);
    const hops = Math.ceil(metres / 500);
    return Array.from({length: hops}, (_, hop) => {
      const share = (hop + 1) / hops;
      t += Math.round((metres / hops / 5) * 1000);
      const lon = from.lon + (to.lon - from.lon) * share;
      return fixAt({lon, lat: from.lat + (to.lat - from.lat) * share}, t);
    });
  });
}

/** A wandering walk at about 1.3 m/s with a fix every 3 s, a few of them inaccurate. */
export function wander(
  from: GeoPoint,
  startAt: number,
  count: number,
  random: () => number,
): Fix[] {
  let heading = random() * 2 * Math.PI;
  let here = from;
  return Array.from({length: count}, (_, step) => {
    heading += (random() - 0.5) * 0.3;
    here = offset(here, 3.9 * Math.sin(heading), 3.9 * Math.cos(heading));
    const accuracyM = random() < 0.03 ? 45 : 4 + random() * 12;
    const seen = offset(here, random() * 2 - 1, random() * 2 - 1);
    return fixAt(seen, startAt + step * 3000, accuracyM);
  });
}
