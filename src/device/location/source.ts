import * as Location from 'expo-location';
import {defineMessages} from 'react-intl';
import {Platform} from 'react-native';
import type {FixSource} from '../../core/recording/fix';
import {isInFront} from '../clock';
import {phoneIntl} from '../intl';
import {notes} from '../notes';

export const LOCATION_TASK = 'record-walk';
const FIX_INTERVAL_MS = 2500;
/**
 * In the background, expo-location holds fixes back until the newest is this much
 * later than the last one sent. At 0, dates that step back would stop the recording.
 */
const NEVER_DEFER_MS = -1e15;

const m = defineMessages({
  title: {id: 'notification.title', defaultMessage: 'Recording your walk'},
  body: {
    id: 'notification.body',
    defaultMessage: 'Your route stays on this phone.',
  },
});

export const isUpdating = () =>
  Location.hasStartedLocationUpdatesAsync(LOCATION_TASK);

async function start() {
  const intl = phoneIntl();
  await Location.startLocationUpdatesAsync(LOCATION_TASK, {
    accuracy: Location.Accuracy.Highest,
    timeInterval: FIX_INTERVAL_MS,
    distanceInterval: 0,
    deferredUpdatesInterval: NEVER_DEFER_MS,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: intl.formatMessage(m.title),
      notificationBody: intl.formatMessage(m.body),
      killServiceOnDestroy: false,
    },
  });
}

/**
 * expo-location stops only a service that it has bound to, and a task that it
 * restored in a new process is not bound. Starting again binds it, which Android
 * allows only while the app is in front.
 */
async function bindService() {
  if (!notes.read('mayHaveService') || !isInFront()) return;
  await start();
  notes.remove('mayHaveService');
}

/** Fixes reach the recorder through the task, which outlives any subscriber. */
export const fixSource: FixSource = {
  async subscribe() {
    await start();
    if (Platform.OS === 'android') notes.write('mayHaveService', true);
  },

  async stop() {
    await bindService().catch(() => {});
    if (await isUpdating())
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  },
};
