import type {Fix} from '../../src/core/recording/fix';

declare global {
  interface Window {
    gps: {
      feed(fixes: Fix[]): Promise<void>;
      skip(ms: number): void;
      isWatching(): boolean;
    };
  }
}

/**
 * Runs in the page. Playwright's own geolocation takes no timestamp, so this
 * replaces the watch and lets Date.now run ahead with the fixes, across reloads.
 */
export function installScriptedGps() {
  const realNow = Date.now;
  let watcher: PositionCallback | null = null;

  Date.now = () => realNow() + Number(sessionStorage.getItem('aheadMs'));
  navigator.geolocation.watchPosition = callback => {
    watcher = callback;
    return 1;
  };
  navigator.geolocation.clearWatch = () => (watcher = null);

  // The recorder is done when no transaction has begun or been open for a moment.
  let quietSince = 0;
  window.Worker = class extends Worker {
    postMessage(message: {data?: {source?: string}}, options?: object) {
      const sql = message.data?.source;
      if (sql === 'BEGIN IMMEDIATE') quietSince = Infinity;
      if (sql === 'COMMIT') quietSince = performance.now();
      super.postMessage(message, options);
    }
  };
  const wait = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

  window.gps = {
    isWatching: () => watcher !== null,
    skip(ms) {
      const aheadMs = Number(sessionStorage.getItem('aheadMs'));
      sessionStorage.setItem('aheadMs', String(aheadMs + Math.max(0, ms)));
    },
    async feed(fixes) {
      for (const {t, lat, lon, accuracyM} of fixes) {
        this.skip(t - Date.now());
        watcher?.({
          timestamp: t,
          coords: {latitude: lat, longitude: lon, accuracy: accuracyM},
        } as GeolocationPosition);
      }
      do await wait(200);
      while (performance.now() - quietSince < 600);
    },
  };
}
