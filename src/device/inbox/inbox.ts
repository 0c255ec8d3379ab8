import {File, FileMode} from 'expo-file-system';
import {Platform} from 'react-native';
import {removeIfPresent} from '../files';
import {notes} from '../notes';
import type {Inbox} from './types';

let isReading = false;

function clear() {
  const uri = notes.read('importCopy');
  if (!uri || isReading) return;
  notes.remove('importCopy');
  removeIfPresent(new File(uri));
}

// A handle a piece, since Android's keeps no hold on the descriptor that it reads.
async function readPiece(file: File, offset: number, length: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const inbox: Inbox = {
  clear,

  async open(take) {
    // Any type, because apps disagree on that of a JSON file.
    const {result: file} = await File.pickFileAsync({mimeTypes: ['*/*']});
    if (!file) return null;
    // iOS hands over a copy, and Android the walker's own file.
    if (Platform.OS === 'ios') notes.write('importCopy', file.uri);
    isReading = true;
    try {
      return await take({
        size: file.size,
        read: (offset, length) => readPiece(file, offset, length),
      });
    } finally {
      isReading = false;
      clear();
    }
  },
};
