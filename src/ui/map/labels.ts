import type {Boundaries, Dong} from '../../core/boundaries/pack';
import {boxContains, type LonLat} from '../../core/geo';
import {
  project,
  toScreen,
  viewBox,
  type Camera,
  type Insets,
  type Size,
} from './camera';
import {remoteIslands} from './islands';
import {CLOSE_ZOOM, DISTRICT_ZOOM} from './layers';

// Names are views pinned to the map, because a text layer on a phone would need
// glyph files from the network. Views are costly, so only a few are chosen.

const MAX_LABELS = 36;
export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 22;

export type Label = {key: string; text: string; at: LonLat; isStrong: boolean};

const widthOf = (text: string) => text.length * LABEL_FONT_SIZE * 0.9 + 6;

/** The names that have room in this view, from its middle outwards. */
export function chooseLabels(
  boundaries: Boundaries,
  visited: ReadonlySet<Dong>,
  camera: Camera,
  size: Size,
  insets: Insets,
): Label[] {
  const candidates =
    camera.zoom < DISTRICT_ZOOM
      ? islandLabels(boundaries, camera)
      : areaLabels(boundaries, visited, camera, size);

  const spots = candidates
    .map(label => {
      const {x, y} = toScreen(label.at, camera, size);
      const offCentre = Math.hypot(x - size.width / 2, y - size.height / 2);
      return {label, x, y, offCentre, reach: widthOf(label.text) / 2};
    })
    .filter(
      ({x, y, reach}) =>
        x > reach &&
        x < size.width - reach &&
        y > insets.top + LABEL_HEIGHT / 2 &&
        y < size.height - insets.bottom - LABEL_HEIGHT / 2,
    )
    .sort((a, b) => a.offCentre - b.offCentre);

  const placed: typeof spots = [];
  for (const spot of spots) {
    const collides = placed.some(
      ({x, y, reach}) =>
        Math.abs(x - spot.x) < reach + spot.reach &&
        Math.abs(y - spot.y) < LABEL_HEIGHT,
    );
    if (!collides && placed.push(spot) === MAX_LABELS) break;
  }
  return placed.map(({label}) => label);
}

/** Each stands above or below its island, so as not to hide it. */
function islandLabels(boundaries: Boundaries, {zoom}: Camera): Label[] {
  const gap = 0.07 + 7 / 2 ** zoom;
  return remoteIslands(boundaries).map(
    ({name, at: [lon, lat], isNamedAbove}) => ({
      key: name,
      text: name,
      at: [lon, lat + (isNamedAbove ? gap : -gap)],
      isStrong: false,
    }),
  );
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

  function hidesADot({text, at}: Label) {
    const width = widthOf(text) + 12;
    const box = viewBox({...camera, centre: at}, {width, height: LABEL_HEIGHT});
    return boundaries.areas.dong.search(box).some(area => {
      const dong = boundaries.dong(area);
      return (
        visited.has(dong) && boxContains(box, [...dong.centre, ...dong.centre])
      );
    });
  }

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
    .filter(label => isClose || !hidesADot(label));
}
