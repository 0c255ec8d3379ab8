import type {
  Boundaries,
  District,
  Dong,
  Territory,
} from '../../../core/boundaries/pack';
import {roughMetres, type LonLat} from '../../../core/geo';

export type Item = District | Dong;

/** Without a starting point, the order is the official one. */
function nearestFirst<T extends Item>(items: T[], from?: LonLat): T[] {
  if (!from) return items;
  const start = {lon: from[0], lat: from[1]};
  return items
    .map(item => ({
      item,
      metres: roughMetres(start, {lon: item.centre[0], lat: item.centre[1]}),
    }))
    .sort((a, b) => a.metres - b.metres)
    .map(({item}) => item);
}

/** The districts of a territory, or of the country. The one stood in leads. */
export function districtsOf(
  boundaries: Boundaries,
  territory?: Territory,
  from?: LonLat,
) {
  const here = from && boundaries.dongAt(...from)?.district;
  const districts = boundaries.districts.filter(
    district =>
      !territory || district === territory || district.province === territory,
  );
  return nearestFirst(districts, from).sort(
    (a, b) => +(b === here) - +(a === here),
  );
}

/** A district's dongs: those that are left, then those that are walked. */
export function dongsOf(
  boundaries: Boundaries,
  district: District,
  visited: ReadonlySet<Dong>,
  from?: LonLat,
) {
  const dongs = boundaries.dongsIn(district);
  return [
    ...nearestFirst(
      dongs.filter(dong => !visited.has(dong)),
      from,
    ),
    ...dongs.filter(dong => visited.has(dong)),
  ];
}

/** Spaces, hyphens, capitals and the way that a syllable was composed make no difference. */
const fold = (text: string) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\-·.,]/g, '');

const MAX_MATCHES = 100;

/** Returns a search of every district's and dong's name, in both scripts. */
export function createSearch(boundaries: Boundaries) {
  const dongs = Array.from({length: boundaries.dongCount}, (_, area) =>
    boundaries.dong(area),
  );
  const entries = [...boundaries.districts, ...dongs].map((item: Item) => {
    const {ko, en} = item.names;
    // People say 망원동 for 망원1동 and 망원2동.
    const unnumbered = `|${ko.full}|${en.full}`.replace(/[\d·,]+/g, '');
    return {item, text: fold(`|${ko.full}|${en.full}${unnumbered}`)};
  });

  /** Names that start with the words come first. */
  return function search(words: string, from?: LonLat): Item[] {
    const wanted = fold(words).replaceAll('|', ' ');
    if (!wanted) return [];
    const matches = entries.filter(({text}) => text.includes(wanted));
    const starting = (isStart: boolean) =>
      matches
        .filter(({text}) => text.includes(`|${wanted}`) === isStart)
        .map(({item}) => item);
    const first = nearestFirst(starting(true), from);
    const rest =
      first.length < MAX_MATCHES ? nearestFirst(starting(false), from) : [];
    return [...first, ...rest].slice(0, MAX_MATCHES);
  };
}
