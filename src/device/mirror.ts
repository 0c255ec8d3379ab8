import {createMMKV, type MMKV} from 'react-native-mmkv';
import type {WalkStatus} from '../core/recording/status';

// A copy of two facts that can be read even when the database cannot.
// SQLite is the truth: this is rewritten from it at each launch.

let storage: MMKV | undefined;
const open = () => (storage ??= createMMKV({id: 'mirror'}));

function put(key: string, value: string) {
  try {
    if (open().getString(key) !== value) open().set(key, value);
  } catch {
    // On a full disk the copy goes stale, which must not stop the recording.
  }
}

export const mirror = {
  setBoundaryVersion: (version: string) => put('boundaryVersion', version),
  setWalk: (walk: WalkStatus | null) => put('walkState', walk?.state ?? 'none'),
  isRecording: () => open().getString('walkState') === 'recording',
  clear: () => open().clearAll(),
};
