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
 * replaces the watch and lets the clocks run ahead with the fixes, across reloads.
 */
export function installScriptedGps() {
  const realNow = Date.now;
  const realElapsed = performance.now.bind(performance);
  const aheadMs = () => Number(sessionStorage.getItem('aheadMs'));
  let watcher: PositionCallback | null = null;

  Date.now = () => realNow() + aheadMs();
  performance.now = () => realElapsed() + aheadMs();
  navigator.geolocation.watchPosition = callback => {
    watcher = callback;
    return 1;
  };
  navigator.geolocation.clearWatch = () => (watcher = null);

  // The recorder is done when expo-sqlite's worker has no request left to answer.
  const unanswered = new Set<unknown>();
  window.Worker = class extends Worker {
    postMessage(message: {id?: unknown; isSync?: boolean}, options?: object) {
      if (message.isSync === false) {
        unanswered.add(message.id);
        this.onmessage = ({data}) => unanswered.delete(data.id);
      }
      super.postMessage(message, options);
    }
  };
  const wait = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

  window.gps = {
    isWatching: () => watcher !== null,
    skip(ms) {
      sessionStorage.setItem('aheadMs', String(aheadMs() + Math.max(0, ms)));
    },
    async feed(fixes) {
      for (const {t, lat, lon, accuracyM} of fixes) {
        this.skip(t - Date.now());
        watcher?.({
          timestamp: t,
          coords: {latitude: lat, longitude: lon, accuracy: accuracyM},
        } as GeolocationPosition);
      }
      do await wait(50);
      while (unanswered.size);
    },
  };
}
