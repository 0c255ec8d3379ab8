// Expo writes these into the bundle from .env; .env.template describes them.

export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null;

const tileTemplate =
  process.env.EXPO_PUBLIC_TILE_URL ||
  'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token={token}';

/** Null if the tiles need a token and there is none. */
export const TILE_URL =
  tileTemplate.includes('{token}') && !MAPBOX_TOKEN
    ? null
    : tileTemplate.replace('{token}', MAPBOX_TOKEN ?? '');

export const SHOP_SEARCH_URL =
  process.env.EXPO_PUBLIC_SHOP_SEARCH_URL ||
  'https://www.coupang.com/np/search?q={query}';
