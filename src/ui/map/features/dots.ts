import type {
  Boundaries,
  District,
  Dong,
  Province,
} from '../../../core/boundaries/pack';
import type {LonLat} from '../../../core/geo';
import type {Coverage} from '../../../core/progress/coverage';
import {dotPitch, mergedRoom, ROOM_ZOOM, roomOf, spreadOut} from '../dots';
import type {Region} from '../regions';
import {CITY_ZOOM} from '../zooms';
import {collect, points} from './geojson';

/** Fresh dongs are those that the walk in view was the first to enter. */
export type Fills = {coverage: Coverage; fresh: readonly Dong[]};

/** A hollow dot with a smaller radius than this is only a speck. */
const MIN_HOLLOW_RADIUS = 1.7;

const dongsNear = (boundaries: Boundaries, {box}: Region) =>
  boundaries.areas.dong.search(box).map(area => boundaries.dong(area));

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

export function hollowDots(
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
