import type {Boundaries, District, Dong, Province} from '../boundaries/pack';

/** The visited dongs, and how many of them each district and province holds. */
export type Coverage = {
  dongs: ReadonlySet<Dong>;
  percent: number;
  countIn: (place: District | Province) => number;
};

export function toCoverage(boundaries: Boundaries, codes: string[]): Coverage {
  const dongs = new Set<Dong>();
  const byDistrict = boundaries.districts.map(() => 0);
  const byProvince = boundaries.provinces.map(() => 0);
  for (const code of codes) {
    const dong = boundaries.dongByCode(code);
    if (!dong) continue;
    dongs.add(dong);
    byDistrict[dong.district.area]!++;
    byProvince[dong.district.province.area]!++;
  }
  return {
    dongs,
    percent: (dongs.size / boundaries.dongCount) * 100,
    countIn: place =>
      ('province' in place ? byDistrict : byProvince)[place.area]!,
  };
}
