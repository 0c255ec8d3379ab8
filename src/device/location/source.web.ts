import type {FixSource} from '../../core/recording/fix';
import {toFix} from './toFix';

let watchId: number | undefined;

function stop() {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
  return Promise.resolve();
}

export const fixSource: FixSource = {
  async subscribe(onFix) {
    await stop();
    watchId = navigator.geolocation.watchPosition(
      position => void onFix([toFix(position)]),
      // Active Walk reports both the silence and a withdrawn permission.
      null,
      {enableHighAccuracy: true},
    );
  },
  stop,
};
