import * as Location from 'expo-location';
import {defineMessages} from 'react-intl';
import type {FixSource} from '../../core/recording/fix';
import {phoneIntl} from '../intl';

export const LOCATION_TASK = 'record-walk';
const FIX_INTERVAL_MS = 2500;

const m = defineMessages({
  title: {id: 'notification.title', defaultMessage: 'Recording your walk'},
  body: {
    id: 'notification.body',
    defaultMessage: 'Your route stays on this phone.',
  },
});

/** Fixes reach the recorder through the task, which outlives any subscriber. */
export const fixSource: FixSource = {
  async subscribe() {
    const intl = phoneIntl();
    await Location.startLocationUpdatesAsync(LOCATION_TASK, {
      accuracy: Location.Accuracy.Highest,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: intl.formatMessage(m.title),
        notificationBody: intl.formatMessage(m.body),
        killServiceOnDestroy: false,
      },
    });
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
  },
};
