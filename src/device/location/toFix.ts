import type {Fix} from '../../core/recording/fix';

/** What expo-location and the browser both report. */
export type ReportedPosition = {
  timestamp: number;
  coords: {latitude: number; longitude: number; accuracy: number | null};
};

export const toFix = ({timestamp, coords}: ReportedPosition): Fix => ({
  t: timestamp,
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
});
