import type {Boundaries, District, Dong, Province} from '../boundaries/pack';

/** The visited dongs, and how many of them each district and province holds. */
export type Coverage = {
  dongs: ReadonlySet<Dong>;
  percent: number;
  countIn(place: District | Province): number;
};

export function toCoverage(boundaries: Boundaries, codes: string[]): Coverage {
  const dongs = new Set<Dong>();
  const counts = new Map<District | Province, number>();
  const countIn = (place: District | Province) => counts.get(place) ?? 0;
  for (const code of codes) {
    const dong = boundaries.dongByCode(code);
    if (!dong) continue;
    dongs.add(dong);
    const {district} = dong;
    counts.set(district, countIn(district) + 1);
    counts.set(district.province, countIn(district.province) + 1);
  }
  return {dongs, percent: (dongs.size / boundaries.dongCount) * 100, countIn};
}
