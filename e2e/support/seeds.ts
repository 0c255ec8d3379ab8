import {metresBetween, type Place} from '../../src/core/geo';
import {placeOf, seededRandom, tour, wander} from '../../tests/support/paths';
import {boundaries} from './app';

const DAY_MS = 86_400_000;

export const CITY_HALL = {lon: 126.978, lat: 37.5665};

export const allDongs = Array.from({length: boundaries.dongCount}, (_, area) =>
  boundaries.dong(area),
);

export function dongsNearest(place: Place, count: number) {
  return allDongs
    .map(dong => ({dong, metres: metresBetween(place, placeOf(dong))}))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, count)
    .map(({dong}) => dong);
}

/** One walk, a year ago, that visits each of these dongs. */
export const visiting = (dongs = allDongs) =>
  tour(dongs.map(placeOf), Date.now() - 365 * DAY_MS);

/** A believable season: mostly walks around central Seoul, and some trips. */
export function season() {
  const random = seededRandom(7);
  // 19:00 in Seoul.
  const lastEvening = new Date(Date.now() - DAY_MS).setUTCHours(10, 0);
  const home = dongsNearest(CITY_HALL, 200);
  const pick = (dongs: typeof home) =>
    placeOf(dongs[Math.floor(random() * dongs.length)]!);
  return Array.from({length: 60}, (_, day) => {
    const isTrip = day % 5 < 3 && day < 55;
    const from = day === 59 ? CITY_HALL : pick(isTrip ? allDongs : home);
    const startAt = lastEvening - (59 - day + random() / 3) * DAY_MS;
    const count = 400 + Math.floor(random() * 600);
    return wander(from, Math.round(startAt), count, random);
  });
}
