import type {Directory, File} from 'expo-file-system';

export function removeIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}
