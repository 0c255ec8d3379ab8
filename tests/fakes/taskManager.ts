import {setImmediate} from 'node:timers/promises';
import type {Fix} from '../../src/core/recording/fix';
import {LOCATION_TASK} from '../../src/device/location/source';

type Executor = (body: {data: unknown; error: unknown}) => Promise<void>;

export const tasks = new Map<string, Executor>();

export const defineTask = (name: string, run: Executor) => tasks.set(name, run);

/** A JavaScript runtime that Android started for the task alone. */
export const screenless = {
  /** Starts the next one. Null while the running one is of another kind. */
  reboot: null as (() => void) | null,
  calls: {pending: 0, endedAt: Infinity},
};

const IDLE_LIFE_MS = 2000;

async function callScreenless(call: () => Promise<void>) {
  const {pending, endedAt} = screenless.calls;
  if (!pending && Date.now() - endedAt >= IDLE_LIFE_MS) screenless.reboot!();
  const {calls} = screenless;
  calls.pending++;
  const ending = call().finally(() => {
    calls.pending--;
    calls.endedAt = Date.now();
  });
  // The system does not wait for one call before it makes the next.
  await Promise.race([ending, setImmediate()]);
}

/** Calls the registered task with one batch, as the OS does. */
export function callTask(fixes: Fix[]) {
  const locations = fixes.map(({t, lat, lon, accuracyM}) => ({
    timestamp: t,
    coords: {latitude: lat, longitude: lon, accuracy: accuracyM},
  }));
  const call = () =>
    tasks.get(LOCATION_TASK)!({data: {locations}, error: null});
  return screenless.reboot ? callScreenless(call) : call();
}
