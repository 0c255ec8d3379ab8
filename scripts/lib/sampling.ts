import {METRES_PER_DEGREE, type GeoPoint} from '../../src/core/geo';

export function offset(from: GeoPoint, eastM: number, northM = 0): GeoPoint {
  const shrink = Math.cos((from.lat * Math.PI) / 180);
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: from.lon + eastM / (METRES_PER_DEGREE * shrink),
  };
}

/** A repeatable stand-in for Math.random (mulberry32). */
export function seededRandom(seed: number) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), seed | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
