import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {MAPBOX_TOKEN} from './buildSettings';

let preparing: Promise<void> | undefined;

/** Telemetry must be off before any map exists, and that call needs the token. */
export function prepareMapbox() {
  return (preparing ??= (async () => {
    // Android's SDK would crash the app, not throw here.
    if (!MAPBOX_TOKEN) throw new Error('This build has no Mapbox token.');
    await setAccessToken(MAPBOX_TOKEN);
    setTelemetryEnabled(false);
  })());
}
