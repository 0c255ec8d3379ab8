import type {Boundaries, District, Dong} from '../boundaries/pack';
import type {Sql} from '../storage/database';
import {badgeId, MILESTONE_BADGES, provinceBadges, type Badge} from './badges';
import {toCoverage} from './coverage';
import {listNewDongs} from './visits';

/** What one walk added to a district, on top of the `before` that earlier walks had. */
export type DistrictGain = {district: District; before: number; dongs: Dong[]};

export type Gains = {
  /** Any that the walk finished come first, then those it added most to. */
  districts: DistrictGain[];
  badges: Badge[];
  /** All the dongs that it entered, new or not, in that order. */
  passed: Dong[];
};

const THIS_WALK = '(SELECT key FROM walks WHERE id = ?)';

export const finishes = ({district, before, dongs}: DistrictGain) =>
  before + dongs.length === district.dongCount;

/** What a walk changed, as things stood when it was walked. */
export async function readGains(
  sql: Sql,
  boundaries: Boundaries,
  walkId: string,
): Promise<Gains> {
  const column = async (query: string) =>
    (await sql.query<{code: string}>(query, walkId)).map(row => row.code);
  const toDongs = (codes: string[]) =>
    codes.flatMap(code => boundaries.dongByCode(code) ?? []);

  const earlier = toCoverage(
    boundaries,
    await column(`SELECT dong AS code FROM visits
       WHERE first_at < (SELECT min(first_at) FROM visits WHERE walk = ${THIS_WALK})`),
  );
  const fresh = toDongs((await listNewDongs(sql, walkId)).map(row => row.code));
  const districts = [...new Set(fresh.map(dong => dong.district))]
    .map(district => ({
      district,
      before: earlier.countIn(district),
      dongs: fresh.filter(dong => dong.district === district),
    }))
    .sort(
      (a, b) => +finishes(b) - +finishes(a) || b.dongs.length - a.dongs.length,
    );

  // A badge is dated at the end of the walk that met it.
  const earned = await column(
    `SELECT id AS code FROM badges
     WHERE earned_at = (SELECT ended_at FROM walks WHERE id = ?)`,
  );
  const provinces = new Set(districts.map(({district}) => district.province));
  const badges = [...provinces]
    .flatMap(province => provinceBadges(boundaries, province).reverse())
    .concat(MILESTONE_BADGES)
    .filter(badge => earned.includes(badgeId(badge)));

  const passed = await column(
    `SELECT dong AS code FROM walk_dongs WHERE walk = ${THIS_WALK} ORDER BY first_at`,
  );
  return {districts, badges, passed: toDongs(passed)};
}
