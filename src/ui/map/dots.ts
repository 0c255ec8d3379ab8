import {degreesPerPoint, SQUASH} from '../../core/boundaries/format';
import type {Dong} from '../../core/boundaries/pack';
import {METRES_PER_DEGREE} from '../../core/geo';
import {clamp} from './camera';

// No two dots ever touch. Each has its room: the largest radius that it may
// take, in points at ROOM_ZOOM. The room doubles with each zoom, as the ground does.

export const ROOM_ZOOM = 10;

const METRES_PER_POINT =
  degreesPerPoint(ROOM_ZOOM) * METRES_PER_DEGREE * SQUASH;
/** A radius, as a part of the distance between two dots. */
const FILL = 0.45;
/** Few sizes, so that many dots share one feature. */
const ROOMS = [13, 10, 8, 6.6, 5.6, 4.8, 4.2, 3.6, 3, 2.4, 1.8, 1.2, 0.6];

export function roomOf({spacingM}: Dong): number {
  const room = (spacingM / METRES_PER_POINT) * FILL;
  let size = 0;
  while (size < ROOMS.length - 1 && ROOMS[size]! > room) size++;
  return ROOMS[size]!;
}

/** In points between merged dots: bold for a few, fine for thousands. */
export const dotPitch = (count: number) =>
  clamp(13.4 - 2.7 * Math.log10(count), 4.4, 11);

export const mergedRoom = (pitch: number, zoom: number) =>
  pitch * FILL * 2 ** (ROOM_ZOOM - zoom);

const CELLS_A_ROW = 1 << 15;
const AROUND = [-1, 1].flatMap(step => [
  step,
  step * CELLS_A_ROW - 1,
  step * CELLS_A_ROW,
  step * CELLS_A_ROW + 1,
]);

/** The dongs whose dots stand at least `pitch` points apart. The earlier ones win. */
export function spreadOut(dongs: Iterable<Dong>, zoom: number, pitch: number) {
  const cellWidth = degreesPerPoint(zoom) * pitch;
  const cellHeight = cellWidth * SQUASH;
  const cells = new Map<number, [number, number]>();
  const kept: Dong[] = [];
  next: for (const dong of dongs) {
    const x = dong.centre[0] / cellWidth;
    const y = dong.centre[1] / cellHeight;
    const cell = (y | 0) * CELLS_A_ROW + (x | 0);
    if (cells.has(cell)) continue;
    for (let side = 0; side < AROUND.length; side++) {
      const other = cells.get(cell + AROUND[side]!);
      if (other && (other[0] - x) ** 2 + (other[1] - y) ** 2 < 1) continue next;
    }
    cells.set(cell, [x, y]);
    kept.push(dong);
  }
  return kept;
}
