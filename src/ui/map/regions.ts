import type {Level} from '../../core/boundaries/pack';
import {boxContains, type Box} from '../../core/geo';
import {clamp, viewBox, type Camera, type Size} from './camera';
import {CLOSE_ZOOM, DISTRICT_ZOOM} from './layers';

/** The parts of the country whose shapes the renderer holds. */
export type Regions = Record<Level, Box | null>;

export const NO_REGIONS: Regions = {province: null, district: null, dong: null};

/** Shapes are sent this many zoom levels early, so that they are there in time. */
const LEAD = 1;
/** A region is this many views across, and is renewed before the view leaves it. */
const REGION_SCALE = 1.4;
const RENEW_SCALE = 1.1;
const EVERYWHERE: Box = [-180, -90, 180, 90];

/** Keeps each region, as the same object, for as long as it covers the view. */
export function coverView(held: Regions, camera: Camera, size: Size): Regions {
  function cover(region: Box | null, minZoom: number, maxZoom: number) {
    if (camera.zoom < minZoom - LEAD) return region;
    const drawn = {...camera, zoom: clamp(camera.zoom, minZoom, maxZoom)};
    return region && boxContains(region, viewBox(drawn, size, RENEW_SCALE))
      ? region
      : viewBox(drawn, size, REGION_SCALE);
  }
  return {
    province: camera.zoom < CLOSE_ZOOM ? EVERYWHERE : held.province,
    district: cover(held.district, DISTRICT_ZOOM, CLOSE_ZOOM),
    // Closer than this, a smaller region would save little and be renewed often.
    dong: cover(held.dong, CLOSE_ZOOM, CLOSE_ZOOM + 2),
  };
}
