import {clearData} from '@rnmapbox/maps';
import {MAPBOX_TOKEN} from './buildSettings';
import {prepareMapbox} from './mapbox';

/** The cached tiles tell where the walker has looked. */
export async function clearTileCache() {
  if (!MAPBOX_TOKEN) return;
  await prepareMapbox();
  await clearData();
}
