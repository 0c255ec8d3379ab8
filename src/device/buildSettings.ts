// Expo writes these into the bundle from .env; .env.template describes them.

export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null;

/** Null if the address needs a token and there is none. */
const withToken = (template: string) =>
  template.includes('{token}') && !MAPBOX_TOKEN
    ? null
    : template.replace('{token}', MAPBOX_TOKEN ?? '');

export const TILE_URL = withToken(
  process.env.EXPO_PUBLIC_TILE_URL ||
    'https://api.mapbox.com/v4/mapbox.mapbox-streets-v8/{z}/{x}/{y}.vector.pbf?access_token={token}',
);

export const GLYPH_URL = withToken(
  process.env.EXPO_PUBLIC_GLYPH_URL ||
    'https://api.mapbox.com/fonts/v1/mapbox/{fontstack}/{range}.pbf?access_token={token}',
);

export const SHOP_SEARCH_URL =
  process.env.EXPO_PUBLIC_SHOP_SEARCH_URL ||
  'https://www.coupang.com/np/search?q={query}';
