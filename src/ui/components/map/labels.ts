import type {Boundaries, Dong} from '../../../core/boundaries/pack';
import type {LonLat} from '../../../core/geo';
import {project, toScreen, viewBox, type Camera, type Size} from './camera';
import {remoteIslands} from './islands';
import {CLOSE_ZOOM, DISTRICT_ZOOM} from './layers';

// Names are views pinned to the map, because a text layer on a phone would need
// glyph files from the network. Views are costly, so only a few are chosen.

const MAX_LABELS = 24;
export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 22;

export type Label = {key: string; text: string; at: LonLat; isStrong: boolean};

const widthOf = (text: string) => text.length * LABEL_FONT_SIZE * 0.9 + 6;

/** The names that have room in this view, walked dongs first. */
export function chooseLabels(
  boundaries: Boundaries,
  visited: ReadonlySet<Dong>,
  camera: Camera,
  size: Size,
): Label[] {
  const placed: {label: Label; x: number; y: number; reach: number}[] = [];
  const candidates =
    camera.zoom < DISTRICT_ZOOM
      ? islandLabels(boundaries, camera)
      : areaLabels(boundaries, visited, camera, size);

  for (const label of candidates) {
    const {x, y} = toScreen(label.at, camera, size);
    const reach = widthOf(label.text) / 2;
    const isOnScreen =
      x > reach && x < size.width - reach && y > 0 && y < size.height;
    const collides = (other: (typeof placed)[number]) =>
      Math.abs(other.x - x) < other.reach + reach &&
      Math.abs(other.y - y) < LABEL_HEIGHT;
    if (isOnScreen && !placed.some(collides)) placed.push({label, x, y, reach});
    if (placed.length === MAX_LABELS) break;
  }
  return placed.map(({label}) => label);
}

/** Each stands south of its island, so as not to hide it. */
function islandLabels(boundaries: Boundaries, {zoom}: Camera): Label[] {
  const drop = 0.07 + 6 / 2 ** zoom;
  return remoteIslands(boundaries).map(({name, at: [lon, lat]}) => ({
    key: name,
    text: name,
    at: [lon, lat - drop],
    isStrong: false,
  }));
}

function areaLabels(
  boundaries: Boundaries,
  visited: ReadonlySet<Dong>,
  camera: Camera,
  size: Size,
): Label[] {
  const isClose = camera.zoom >= CLOSE_ZOOM;
  const areas = boundaries.areas[isClose ? 'dong' : 'district'];
  const pointsPerDegree = project([-179, 0], camera.zoom)[0];

  return areas
    .search(viewBox(camera, size))
    .map(area => {
      const dong = isClose ? boundaries.dong(area) : null;
      const {code, name, centre} = dong ?? boundaries.districts[area]!;
      const [west, south, east, north] = areas.box(area);
      const side = Math.sqrt((east - west) * (north - south)) * pointsPerDegree;
      const isStrong = dong !== null && visited.has(dong);
      return {key: code, text: name, at: centre, isStrong, side};
    })
    .filter(({text, side}) => side >= 1.25 * widthOf(text))
    .sort((a, b) => Number(b.isStrong) - Number(a.isStrong) || b.side - a.side);
}
