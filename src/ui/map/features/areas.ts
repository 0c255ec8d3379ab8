import type {Sheet} from '../../../core/boundaries/areas';
import {SURROUNDINGS} from '../../../core/boundaries/format';
import type {
  Boundaries,
  District,
  Dong,
  Province,
  Territory,
} from '../../../core/boundaries/pack';
import type {Box} from '../../../core/geo';
import type {Coverage} from '../../../core/progress/coverage';
import {KOREAN_WATERS, remoteIslands} from '../geography';
import {detailOf, type Region} from '../regions';
import {hollowDots, type Fills} from './dots';
import {collect, lines, points, polygons, rectangle} from './geojson';

const COUNTRY_DETAIL = 4.5;
const ABROAD_DETAIL = 3;

function abroad(boundaries: Boundaries, box: Box) {
  const sheet = boundaries.abroad.sheet(ABROAD_DETAIL);
  return boundaries.abroad
    .search(box)
    .flatMap(area => polygons('abroad', sheet.shape(area)));
}

/** What lies under a region's areas. With none, the view is abroad or at sea. */
const surroundings = (
  boundaries: Boundaries,
  {box}: Region,
  areas: number[],
) =>
  areas.length ? [...rectangle('sea', box), ...abroad(boundaries, box)] : [];

/** A province or district, to be tinted by how much of it is walked. */
function territory(
  subject: Territory,
  sheet: Sheet,
  coverage: Coverage,
  isOutside = false,
) {
  const part = coverage.countIn(subject) / subject.dongCount;
  const untouched = isOutside ? 'outside' : 'area';
  const kind = part === 1 ? 'finished' : part ? 'visited' : untouched;
  const progress = Math.floor(part * 100) / 100;
  return polygons(kind, sheet.shape(subject.area), {
    code: subject.code,
    progress,
  });
}

/** The whole country, roughly. It stays under the finer shapes at every zoom. */
export function countryFeatures(boundaries: Boundaries, coverage: Coverage) {
  const sheet = boundaries.areas.province.sheet(COUNTRY_DETAIL);
  const specks = remoteIslands(boundaries).filter(island => island.isSpeck);
  return collect(
    rectangle('ocean', SURROUNDINGS),
    polygons('sea', [[KOREAN_WATERS]]),
    abroad(boundaries, SURROUNDINGS),
    ...boundaries.provinces.map(province =>
      territory(province, sheet, coverage),
    ),
    points(
      'islet',
      specks.map(island => island.at),
    ),
  );
}

/** The province in view stands out from the others, with its own border and hollow dots. */
export function districtFeatures(
  boundaries: Boundaries,
  region: Region | null,
  coverage: Coverage,
  province: Province | null,
) {
  if (!region) return collect();
  const sheet = boundaries.areas.district.sheet(detailOf(region));
  const areas = boundaries.areas.district.search(region.box);
  const isInside = (area: number) =>
    boundaries.districts[area]!.province === province;
  const shapes = areas.map(area =>
    territory(boundaries.districts[area]!, sheet, coverage, !isInside(area)),
  );
  const own = new Set(sheet.borders(areas.filter(isInside)));
  return collect(
    surroundings(boundaries, region, areas),
    ...shapes,
    lines(
      'border',
      sheet.borders(areas).filter(border => !own.has(border)),
    ),
    lines('focus', [...own]),
    hollowDots(boundaries, region, coverage, province),
  );
}

export function dongFeatures(
  boundaries: Boundaries,
  region: Region | null,
  {coverage, fresh}: Fills,
) {
  if (!region) return collect();
  const sheet = boundaries.areas.dong.sheet(detailOf(region));
  const areas = boundaries.areas.dong.search(region.box);
  const isInFinished = (area: number) =>
    coverage.isFinished(boundaries.dong(area).district);

  function kindOf(dong: Dong) {
    if (!coverage.dongs.has(dong)) return coverage.isGap(dong) ? 'gap' : 'area';
    if (fresh.includes(dong)) return 'fresh';
    return isInFinished(dong.area) ? 'finished' : 'visited';
  }
  const shapes = areas.map(area => {
    const dong = boundaries.dong(area);
    return polygons(kindOf(dong), sheet.shape(area), {code: dong.code});
  });
  const finished = new Set(sheet.borders(areas.filter(isInFinished)));
  return collect(
    surroundings(boundaries, region, areas),
    ...shapes,
    lines(
      'border',
      sheet.borders(areas).filter(border => !finished.has(border)),
    ),
    lines('finishedBorder', [...finished]),
  );
}

type Highlights = {
  next?: Dong | null;
  selected?: Dong | null;
  district?: District | null;
};

/** Outlines at the same detail as the dongs under them, so that the two agree. */
export function highlightFeatures(
  boundaries: Boundaries,
  region: Region | null,
  {next, selected, district}: Highlights,
) {
  if (!region) return collect();
  const sheet = boundaries.areas.dong.sheet(detailOf(region));
  const outline = (kind: string, dong?: Dong | null) =>
    dong ? polygons(kind, sheet.shape(dong.area), {code: dong.code}) : [];
  const members = boundaries.areas.dong
    .search(region.box)
    .filter(area => boundaries.dong(area).district === district);
  return collect(
    lines('focus', sheet.borders(members)),
    outline('next', next),
    outline('selected', selected),
  );
}
