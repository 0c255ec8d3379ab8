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
export type Shot = {box: Box; minZoom?: number; maxZoom?: number} | Camera;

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

/** Where a place is on the map's surface. */
export function toScreen(place: LonLat, {centre, zoom}: Camera, size: Size) {
  const [x, y] = project(place, zoom);
  const [centreX, centreY] = project(centre, zoom);
  return {x: x - centreX + size.width / 2, y: y - centreY + size.height / 2};
}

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

/** The camera that puts a shot in the middle of the space between the controls. */
export function frame(shot: Shot, size: Size, insets: Insets): Camera {
  const {centre, zoom} = 'box' in shot ? fit(shot, size, insets) : shot;
  const [x, y] = project(centre, zoom);
  const [lon, lat] = unproject(x, y + (insets.bottom - insets.top) / 2, zoom);
  return {centre: [unwrap(lon, 0), lat], zoom};
}

function fit(shot: Extract<Shot, {box: Box}>, size: Size, insets: Insets) {
  const {box, minZoom = MIN_ZOOM, maxZoom = MAX_ZOOM} = shot;
  const [left, bottom] = project([box[0], box[1]], 0);
  const [right, top] = project([box[2], box[3]], 0);
  const room = (length: number) =>
    Math.max(MIN_FRAME, length - 2 * FRAME_PADDING);
  const scale = Math.min(
    room(size.width) / (right - left),
    room(size.height - insets.top - insets.bottom) / Math.abs(bottom - top),
  );
  return {
    centre: unproject((left + right) / 2, (top + bottom) / 2, 0),
    zoom: clamp(Math.log2(scale), minZoom, maxZoom),
  };
}
