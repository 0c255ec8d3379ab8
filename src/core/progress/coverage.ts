import type {Boundaries, Dong, Territory} from '../boundaries/pack';

/** The visited dongs, and how many of them each district and province holds. */
export type Coverage = {
  dongs: ReadonlySet<Dong>;
  percent: number;
  countIn: (territory: Territory) => number;
  isFinished: (territory: Territory) => boolean;
  /** Unwalked, in a district that is over half done. */
  isGap: (dong: Dong) => boolean;
};

/** The fewest dongs that are strictly over half of a district or province. */
export const overHalfOf = ({dongCount}: Territory) =>
  Math.floor(dongCount / 2) + 1;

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
  const countIn = ({level, area}: Territory) =>
    (level === 'district' ? byDistrict : byProvince)[area]!;
  return {
    dongs,
    percent: (dongs.size / boundaries.dongCount) * 100,
    countIn,
    isFinished: territory => countIn(territory) === territory.dongCount,
    isGap: dong =>
      !dongs.has(dong) && countIn(dong.district) >= overHalfOf(dong.district),
  };
}
