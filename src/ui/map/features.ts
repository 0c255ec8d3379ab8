import type {Feature, FeatureCollection, Geometry} from 'geojson';
import type {Shape, Sheet} from '../../core/boundaries/areas';
import {SURROUNDINGS} from '../../core/boundaries/format';
import type {
  Boundaries,
  District,
  Dong,
  Province,
  Territory,
} from '../../core/boundaries/pack';
import type {Box, LonLat} from '../../core/geo';
import type {Coverage} from '../../core/progress/coverage';
import {dotPitch, mergedRoom, ROOM_ZOOM, roomOf, spreadOut} from './dots';
import {KOREAN_WATERS, remoteIslands} from './geography';
import type {Label} from './labels/label';
import {detailOf, type Region} from './regions';
import {CITY_ZOOM} from './zooms';

// The GeoJSON of each source in style/layers.ts.

/** Fresh dongs are those that the walk in view was the first to enter. */
export type Fills = {coverage: Coverage; fresh: readonly Dong[]};

const COUNTRY_DETAIL = 4.5;
const ABROAD_DETAIL = 3;
/** A hollow dot with a smaller radius than this is only a speck. */
const MIN_HOLLOW_RADIUS = 1.7;

const collect = (...groups: Feature[][]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: groups.flat(),
});

/** Leaves out an empty geometry, which the phone's parsers may refuse. */
const features = (
  type: Geometry['type'],
  kind: string,
  coordinates: unknown[],
  more?: object,
): Feature[] =>
  coordinates.length
    ? [
        {
          type: 'Feature',
          properties: {kind, ...more},
          geometry: {type, coordinates} as Geometry,
        },
      ]
    : [];

const points = (kind: string, all: LonLat[], more?: object) =>
  features('MultiPoint', kind, all, more);
const lines = (kind: string, all: LonLat[][]) =>
  features('MultiLineString', kind, all);
const polygons = (kind: string, shape: Shape, more?: object) =>
  features('MultiPolygon', kind, shape, more);

const rectangle = (kind: string, [west, south, east, north]: Box) =>
  polygons(kind, [
    [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  ]);

const dongsNear = (boundaries: Boundaries, {box}: Region) =>
  boundaries.areas.dong.search(box).map(area => boundaries.dong(area));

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

function hollowDots(
  boundaries: Boundaries,
  region: Region,
  coverage: Coverage,
  province: Province | null,
) {
  if (region.zoom < CITY_ZOOM) return [];
  const minRoom = MIN_HOLLOW_RADIUS * 2 ** (ROOM_ZOOM - region.zoom - 0.25);
  const isWanted = (district: District) =>
    district.province === province || coverage.countIn(district) > 0;
  const unwalked = dongsNear(boundaries, region).filter(
    dong => isWanted(dong.district) && !coverage.dongs.has(dong),
  );
  const isRoomy = (dong: Dong) =>
    !coverage.isGap(dong) && roomOf(dong) >= minRoom;
  return [
    ...dots('hollow', unwalked.filter(isRoomy), roomOf),
    ...dots('gapDot', unwalked.filter(coverage.isGap), roomOf),
  ];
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

/** One feature for each size. A dot needs no finer place than about 10 m. */
function dots(
  kind: string,
  dongs: Iterable<Dong>,
  room: (dong: Dong) => number,
) {
  const bySize = new Map<number, LonLat[]>();
  for (const dong of dongs) {
    const size = room(dong);
    let all = bySize.get(size);
    if (!all) bySize.set(size, (all = []));
    const {centre} = dong;
    all.push([
      ((centre[0] * 1e4 + 0.5) | 0) / 1e4,
      ((centre[1] * 1e4 + 0.5) | 0) / 1e4,
    ]);
  }
  return [...bySize].flatMap(([size, all]) => points(kind, all, {room: size}));
}

export function dotFeatures(
  boundaries: Boundaries,
  region: Region | null,
  {coverage, fresh}: Fills,
) {
  if (!region) return collect();
  if (region.zoom >= CITY_ZOOM) {
    const walked = dongsNear(boundaries, region).filter(dong =>
      coverage.dongs.has(dong),
    );
    return collect(
      dots('visited', walked, roomOf),
      dots('fresh', fresh, roomOf),
    );
  }
  const pitch = dotPitch(coverage.dongs.size);
  const room = mergedRoom(pitch, region.zoom);
  const kept = spreadOut([...fresh, ...coverage.dongs], region.zoom, pitch);
  return collect(
    dots('visited', kept, () => room),
    dots(
      'fresh',
      fresh.filter(dong => kept.includes(dong)),
      () => room,
    ),
  );
}

export const leaderFeatures = (labels: Label[]) =>
  collect(
    lines(
      'line',
      labels.flatMap(({leader}) => (leader ? [leader] : [])),
    ),
  );

/** A segment of one point has no line, so it is drawn as a point. */
export const routeFeatures = (segments: LonLat[][]) =>
  collect(
    lines(
      'line',
      segments.filter(segment => segment.length > 1),
    ),
    points('points', segments.filter(segment => segment.length === 1).flat()),
  );

export type Marks = Partial<Record<'start' | 'end' | 'walker', LonLat | null>>;

export const markFeatures = (marks: Marks) =>
  collect(
    ...Object.entries(marks).map(([kind, at]) => points(kind, at ? [at] : [])),
  );
