import {boxContains, type Box} from '../../../core/geo';
import {clamp, viewBox, type Camera, type Size} from './camera';
import {CLOSE_ZOOM, DISTRICT_ZOOM} from './layers';

/** The parts of the country whose shapes the renderer holds. */
export type Regions = {district: Box | null; dong: Box | null};

export const NO_REGIONS: Regions = {district: null, dong: null};

/** Shapes are sent this many zoom levels early, so that they are there in time. */
const LEAD = 1;
/** A region is this many views across, and is renewed before the view leaves it. */
const REGION_SCALE = 1.6;
const RENEW_SCALE = 1.1;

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
    district: cover(held.district, DISTRICT_ZOOM, CLOSE_ZOOM),
    // Closer than this, a smaller region would save little and be renewed often.
    dong: cover(held.dong, CLOSE_ZOOM, CLOSE_ZOOM + 2),
  };
}
