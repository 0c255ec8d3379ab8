import * as Location from 'expo-location';
import {AppState, Linking, PermissionsAndroid, Platform} from 'react-native';
import {isLimited, type LocationAccess, type LocationStatus} from './types';

const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';

const asksForNotifications = () =>
  Platform.OS === 'android' && Platform.Version >= 33;

async function check(): Promise<LocationStatus> {
  // First, because iOS reports "denied" to every app while location is off.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';

  const {granted, status, ios, android} =
    await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  if (!granted) return 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
    return 'approximate';
  }

  if (!(await Location.getBackgroundPermissionsAsync()).granted) {
    return 'whileUsing';
  }
  const canNotify =
    !asksForNotifications() || (await PermissionsAndroid.check(NOTIFICATIONS));
  return canNotify ? 'always' : 'noNotifications';
}

async function request(): Promise<LocationStatus> {
  await Location.requestForegroundPermissionsAsync();
  if (isLimited(await check())) {
    await Location.requestBackgroundPermissionsAsync();
    if (asksForNotifications()) await PermissionsAndroid.request(NOTIFICATIONS);
  }
  // A prompt answers before the app is back in front, where updates must start.
  await inFront();
  return check();
}

function inFront(): Promise<void> {
  return new Promise(resolve => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export const locationAccess: LocationAccess = {
  check,
  request,
  openSettings: status =>
    status === 'switchedOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
