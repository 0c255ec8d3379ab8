import type {Territory} from '../../core/boundaries/pack';
import type {Box, LonLat} from '../../core/geo';
import {unwrap} from '../lib/route';

// Web Mercator, as both renderers use it. All framing is worked out here, so
// that they need only a centre and a zoom.

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
const WORLD_AT_ZOOM_0 = 512;
const MAX_LATITUDE = 85;

export type Camera = {centre: LonLat; zoom: number};
export type Size = {width: number; height: number};
/** The room that controls take at the map's top and bottom. */
export type Insets = {top: number; bottom: number};

/** What the map is asked to show. */
export type Shot = (
  | Camera
  | Fit
  /** Slides the map just enough to clear the controls: all of `box`, or else `at`. */
  | {reveal: {box: Box; at: LonLat}}
) & {
  /** What the shot is of, which the middle of the view does not always tell. */
  subject?: Territory;
};
type Fit = {
  box: Box;
  minZoom?: number;
  maxZoom?: number;
  padding?: number;
  /** A zoom that is worth cropping the box a little to reach. */
  betterZoom?: number;
};
export type Point = {x: number; y: number};

/** A camera, and the screen that it fills. */
export type Viewport = {camera: Camera; size: Size; insets: Insets};

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** Points east and south of the world's top left corner. */
export function project([lon, lat]: LonLat, zoom: number): [number, number] {
  const world = WORLD_AT_ZOOM_0 * 2 ** zoom;
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return [
    (lon / 360 + 0.5) * world,
    (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * world,
  ];
}

function unproject(x: number, y: number, zoom: number): LonLat {
  const world = WORLD_AT_ZOOM_0 * 2 ** zoom;
  const radians = Math.atan(Math.sinh((0.5 - y / world) * 2 * Math.PI));
  return [(x / world - 0.5) * 360, (radians * 180) / Math.PI];
}

/** Where a point is on the map's surface. */
export function toScreen(point: LonLat, {centre, zoom}: Camera, size: Size) {
  const [x, y] = project(point, zoom);
  const [centreX, centreY] = project(centre, zoom);
  return {x: x - centreX + size.width / 2, y: y - centreY + size.height / 2};
}

export function fromScreen({x, y}: Point, {centre, zoom}: Camera, size: Size) {
  const [left, top] = project(centre, zoom);
  return unproject(left + x - size.width / 2, top + y - size.height / 2, zoom);
}

/** The middle of the space between the controls. */
export const middleOf = ({size, insets}: Viewport): Point => ({
  x: size.width / 2,
  y: (size.height + insets.top - insets.bottom) / 2,
});

/** What the camera sees, with its width and height multiplied by `scale`. */
export function viewBox({centre, zoom}: Camera, size: Size, scale = 1): Box {
  const [x, y] = project(centre, zoom);
  const dx = (size.width * scale) / 2;
  const dy = (size.height * scale) / 2;
  return [
    ...unproject(x - dx, y + dy, zoom),
    ...unproject(x + dx, y - dy, zoom),
  ];
}

const FRAME_PADDING = 24;
const MIN_FRAME = 40;
/** In zooms. */
const MAX_CROP = 0.25;

/** The camera that puts a shot in the middle of the space between the controls. */
export function frame(
  shot: Shot,
  size: Size,
  insets: Insets,
  from?: Camera,
): Camera {
  if ('reveal' in shot) {
    const {box, at} = shot.reveal;
    return from
      ? reveal(box, at, {camera: from, size, insets})
      : frame({box}, size, insets);
  }
  const {centre, zoom} = 'box' in shot ? fit(shot, size, insets) : shot;
  const [x, y] = project(centre, zoom);
  const [lon, lat] = unproject(x, y + (insets.bottom - insets.top) / 2, zoom);
  return {centre: [unwrap(lon, 0), lat], zoom};
}

function reveal(
  box: Box,
  at: LonLat,
  {camera, size, insets}: Viewport,
): Camera {
  const yOf = (lat: number) => toScreen([at[0], lat], camera, size).y;
  const ceiling = insets.top + FRAME_PADDING / 2;
  const floor = size.height - insets.bottom - FRAME_PADDING / 2;
  const fits = yOf(box[1]) - yOf(box[3]) <= floor - ceiling;
  const reach = Math.min(2 * FRAME_PADDING, (floor - ceiling) / 2);
  const top = fits ? yOf(box[3]) : yOf(at[1]) - reach;
  const bottom = fits ? yOf(box[1]) : yOf(at[1]) + reach;
  const slide = Math.max(0, bottom - floor) - Math.max(0, ceiling - top);
  const middle = {x: size.width / 2, y: size.height / 2 + slide};
  return {centre: fromScreen(middle, camera, size), zoom: camera.zoom};
}

function fit(shot: Fit, size: Size, insets: Insets) {
  const {
    box,
    minZoom = MIN_ZOOM,
    maxZoom = MAX_ZOOM,
    padding = FRAME_PADDING,
  } = shot;
  const [left, bottom] = project([box[0], box[1]], 0);
  const [right, top] = project([box[2], box[3]], 0);
  const room = (length: number) => Math.max(MIN_FRAME, length - 2 * padding);
  const scale = Math.min(
    room(size.width) / (right - left),
    room(size.height - insets.top - insets.bottom) / Math.abs(bottom - top),
  );
  const zoom = Math.log2(scale);
  const {betterZoom = zoom} = shot;
  const least = betterZoom - zoom < MAX_CROP ? betterZoom : zoom;
  return {
    centre: unproject((left + right) / 2, (top + bottom) / 2, 0),
    zoom: clamp(Math.max(zoom, least), minZoom, maxZoom),
  };
}
