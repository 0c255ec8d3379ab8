import {defineTask} from 'expo-task-manager';
import type {Fix} from '../../core/recording/fix';
import {mirror} from '../mirror';
import type {GetServices} from '../services';
import {createRuntimeKeeper} from './runtime';
import {fixSource, LOCATION_TASK} from './source';
import {toFix, type ReportedPosition} from './toFix';

const MIN_SPACING_MS = 2000;

type TaskData = {locations?: ReportedPosition[]} | null;

export function defineLocationTask(getServices: GetServices) {
  const thin = createThinner();
  const keepRuntime = createRuntimeKeeper();
  /** Fixes that came while the database would not open. */
  let waiting: Fix[] = [];

  // A call with an error has no locations. Active Walk reports the silence.
  defineTask<TaskData>(LOCATION_TASK, async ({data}) => {
    const fixes = (data?.locations ?? []).map(toFix);
    waiting = waiting.concat(thin(fixes));

    const services = await getServices().catch(() => null);
    if (services) {
      await services.recorder.record(waiting.splice(0));
    } else if (!mirror.isRecording()) {
      waiting = [];
      await fixSource.stop();
    }
    await keepRuntime();
  });
}

/**
 * iOS sends a fix each second, whatever interval is asked for. So can Android,
 * which loses the interval when it restores the task in a new process.
 */
function createThinner() {
  let keptAt = -Infinity;
  return (fixes: Fix[]) =>
    fixes
      .sort((a, b) => a.t - b.t)
      .filter(({t}) => {
        // Either way in time, so that one wrong date cannot block what follows.
        if (Math.abs(t - keptAt) < MIN_SPACING_MS) return false;
        keptAt = t;
        return true;
      });
}
