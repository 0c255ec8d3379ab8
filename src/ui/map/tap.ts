import type {Boundaries, Dong, Territory} from '../../core/boundaries/pack';
import type {LonLat} from '../../core/geo';
import type {Coverage} from '../../core/progress/coverage';
import {TARGET} from '../lib/theme';
import {toScreen, viewBox, type Shot, type Viewport} from './camera';
import {zoomOf} from './focus';
import type {Label} from './labels/label';
import {dongShot, revealShot, territoryShot} from './shots';
import {CLOSE_ZOOM, DISTRICT_ZOOM} from './zooms';

/** Where the map should go, and the dong to tell of, if that is what was meant. */
export type Tap = {shot: Shot; dong?: Dong};

/** A dot takes a tap this near, unless another is nearly as near. */
const DOT_REACH = TARGET / 3;
const CLEAR_LEAD = 8;

type Scene = {
  boundaries: Boundaries;
  coverage: Coverage;
  viewport: Viewport;
  labels: Label[];
};

/** Close up a tap means a dong. Far out it means a name, a lone dot, or the land under it. */
export function resolveTap(scene: Scene, at: LonLat): Tap | null {
  const {boundaries, viewport, labels} = scene;
  const {camera, size} = viewport;
  const finger = toScreen(at, camera, size);
  const named = labels.find(label => {
    const {x, y} = toScreen(label.at, camera, size);
    return (
      Math.abs(x - finger.x) <= label.width / 2 &&
      Math.abs(y - finger.y) <= label.height / 2
    );
  })?.division;
  if (named && named.level !== 'dong') {
    return {shot: territoryShot(boundaries, named)};
  }

  const under = named ?? boundaries.dongAt(...at);
  if (camera.zoom >= CLOSE_ZOOM) {
    return under && {dong: under, shot: revealShot(boundaries, under, at)};
  }

  const dot = named ?? loneDot(scene, at);
  if (dot) return {dong: dot, shot: dongShot(boundaries, dot)};
  if (!under) return null;

  const {district} = under;
  const territory: Territory =
    camera.zoom < DISTRICT_ZOOM ? district.province : district;
  // A wide county fills the screen while its dongs are still dots.
  const isFramed =
    territory === district &&
    zoomOf(boundaries, district, viewport) < camera.zoom + 0.25;
  return isFramed
    ? {dong: under, shot: dongShot(boundaries, under)}
    : {shot: territoryShot(boundaries, territory)};
}

function loneDot({boundaries, coverage, viewport}: Scene, at: LonLat) {
  const camera = {...viewport.camera, centre: at};
  const side = 2 * (DOT_REACH + CLEAR_LEAD);
  const [nearest, second] = boundaries.areas.dong
    .search(viewBox(camera, {width: side, height: side}))
    .map(area => boundaries.dong(area))
    .filter(dong => coverage.dongs.has(dong))
    .map(dong => {
      const {x, y} = toScreen(dong.centre, camera, {width: 0, height: 0});
      return {dong, distance: Math.hypot(x, y)};
    })
    .sort((a, b) => a.distance - b.distance);
  if (!nearest || nearest.distance > DOT_REACH) return null;
  const isCrowded = second && second.distance < nearest.distance + CLEAR_LEAD;
  return isCrowded ? null : nearest.dong;
}
