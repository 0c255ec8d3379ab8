import type {Boundaries, Dong} from '../../core/boundaries/pack';
import type {LonLat} from '../../core/geo';
import {TARGET} from '../lib/theme';
import {project} from './camera';
import {CLOSE_ZOOM} from './layers';

export type Tap = {dong: Dong; isDot: boolean};

/** Close up, the dong under the finger; far out, the nearest dot within its reach. */
export function resolveTap(
  boundaries: Boundaries,
  visited: ReadonlySet<Dong>,
  place: LonLat,
  zoom: number,
): Tap | null {
  if (zoom >= CLOSE_ZOOM) {
    const dong = boundaries.dongAt(...place);
    return dong && {dong, isDot: false};
  }

  const [tapX, tapY] = project(place, zoom);
  let nearest: Dong | undefined;
  let reach = TARGET / 2;
  for (const dong of visited) {
    const [x, y] = project(dong.centre, zoom);
    const distance = Math.hypot(x - tapX, y - tapY);
    if (distance < reach) [nearest, reach] = [dong, distance];
  }
  return nearest ? {dong: nearest, isDot: true} : null;
}
