import {notificationAsync, NotificationFeedbackType} from 'expo-haptics';

/** A short buzz for good news. A phone that has none stays still. */
export function vibrate() {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
