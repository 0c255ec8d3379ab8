import type {Sheet} from '../../../core/boundaries/areas';
import {degreesPerPoint} from '../../../core/boundaries/format';
import type {Division} from '../../../core/boundaries/pack';
import type {Box, LonLat} from '../../../core/geo';
import {
  fromScreen,
  project,
  type Point,
  type Size,
  type Viewport,
} from '../camera';
import {measure, type Face, type Label} from './label';

/** Views are costly, so a map has no more names than this. */
export const MAX_LABELS = 40;
const GAP = 0.5;
const EDGE = 3;
/** The walker and a route's ends, with a little air. */
const MARK_SIZE = {width: 26, height: 26};
/** About how many spots are tried across an area. */
const SPOTS_ACROSS = 6;

/** Where a name may stand, best first. Each list is made only if those before it fail. */
export type Spots = ((name: Size) => Point[])[];

type Request = {
  key: string;
  face: Face;
  division?: Division;
  spots: Spots;
  leader?: Point[];
};

export type Board = ReturnType<typeof createBoard>;

/** The space between the controls, which names take on a first-come basis. */
export function createBoard({camera, size, insets}: Viewport, marks: LonLat[]) {
  const room = {
    left: EDGE,
    right: size.width - EDGE,
    top: insets.top + EDGE,
    bottom: size.height - insets.bottom - EDGE,
  };
  const [originX, originY] = project(camera.centre, camera.zoom);
  function pointOf(at: LonLat): Point {
    const point = project(at, camera.zoom);
    return {
      x: point[0] - originX + size.width / 2,
      y: point[1] - originY + size.height / 2,
    };
  }
  const positionOf = (point: Point) => fromScreen(point, camera, size);
  const box: Box = [
    ...positionOf({x: room.left, y: room.bottom}),
    ...positionOf({x: room.right, y: room.top}),
  ];
  const labels: Label[] = [];
  const taken = marks.map(at => ({...pointOf(at), ...MARK_SIZE}));

  // Within one view, latitude is as good as linear for choosing spots.
  const pointsAcross = 1 / degreesPerPoint(camera.zoom);
  const pointsDown = (room.bottom - room.top) / (box[3] - box[1]);

  function isFree({x, y}: Point, {width, height}: Size) {
    if (x - width / 2 < room.left || x + width / 2 > room.right) return false;
    if (y - height / 2 < room.top || y + height / 2 > room.bottom) return false;
    for (let index = 0; index < taken.length; index++) {
      const other = taken[index]!;
      const across = (width + other.width) / 2 + GAP;
      const down = (height + other.height) / 2 + GAP;
      const dx = other.x - x;
      const dy = other.y - y;
      if (dx < across && -dx < across && dy < down && -dy < down) return false;
    }
    return true;
  }

  const isFull = () => labels.length >= MAX_LABELS;

  function place({spots, leader, ...label}: Request): boolean {
    if (isFull()) return false;
    const extent = measure(label.face);
    for (const list of spots) {
      const spot = list(extent).find(each => isFree(each, extent));
      if (!spot) continue;
      taken.push({...spot, ...extent});
      labels.push({
        ...label,
        ...extent,
        at: positionOf(spot),
        leader: leader?.map(positionOf),
      });
      return true;
    }
    return false;
  }

  /** The size of the part of a box that is in view. */
  const visibleSize = (other: Box): Size => ({
    width:
      (Math.min(box[2], other[2]) - Math.max(box[0], other[0])) * pointsAcross,
    height:
      (Math.min(box[3], other[3]) - Math.max(box[1], other[1])) * pointsDown,
  });

  /**
   * Spots within the visible part of an area: first those where the name fits
   * across, and of those the most central. They lie on a grid fixed to the
   * ground, so that a name stays put while the map creeps after a walker.
   */
  function spotsWithin(sheet: Sheet, area: number, bounds: Box, name: Size) {
    const seen = visibleSize(bounds);
    const stepOf = (length: number) =>
      2 ** Math.max(2, Math.round(Math.log2(length / SPOTS_ACROSS)));
    const [stepX, stepY] = [stepOf(seen.width), stepOf(seen.height)];
    const onGrid = (from: number, origin: number, step: number) =>
      Math.ceil((from + origin) / step) * step - origin;

    const rings = sheet.shape(area).flat();
    const top = Math.max(room.top, pointOf([bounds[0], bounds[3]]).y);
    const bottom = Math.min(room.bottom, pointOf([bounds[0], bounds[1]]).y);
    const xOf = (lon: number) => room.left + (lon - box[0]) * pointsAcross;
    const spots: (Point & {cost: number; isRoomy: boolean})[] = [];
    let [sumX, sumY] = [0, 0];
    for (let y = onGrid(top, originY, stepY); y < bottom; y += stepY) {
      const edges = crossings(rings, positionOf({x: 0, y})[1]);
      for (let edge = 0; edge < edges.length; edge += 2) {
        const from = Math.max(room.left, xOf(edges[edge]!));
        const to = Math.min(room.right, xOf(edges[edge + 1]!));
        for (let x = onGrid(from, originX, stepX); x < to; x += stepX) {
          const overhang = name.width / 2 + EDGE - Math.min(x - from, to - x);
          spots.push({
            x,
            y,
            cost: overhang > 0 ? 3 * overhang : 0,
            isRoomy: overhang <= 0,
          });
          sumX += x;
          sumY += y;
        }
      }
    }
    for (const spot of spots) {
      spot.cost += Math.hypot(
        spot.x - sumX / spots.length,
        spot.y - sumY / spots.length,
      );
    }
    return spots.sort((a, b) => a.cost - b.cost);
  }

  return {room, box, labels, isFull, place, pointOf, visibleSize, spotsWithin};
}

/** The longitudes at which a parallel enters and leaves the rings, from the west. */
function crossings(rings: LonLat[][], lat: number): number[] {
  const found: number[] = [];
  for (const ring of rings) {
    let a = ring[0]!;
    for (let index = 1, length = ring.length; index < length; index++) {
      const b = ring[index]!;
      if (a[1] > lat !== b[1] > lat) {
        found.push(a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]));
      }
      a = b;
    }
  }
  return found.sort((a, b) => a - b);
}
