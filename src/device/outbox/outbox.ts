import {Directory, File, Paths} from 'expo-file-system';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {shareAsync} from 'expo-sharing';
import {removeIfPresent} from '../files';
import type {Outbox, Outgoing} from './types';

const folder = () => new Directory(Paths.cache, 'outbox');
const clear = () => removeIfPresent(folder());

/** Writes the whole file, or leaves none. */
async function writeOut(outgoing: Outgoing): Promise<File> {
  clear();
  const file = new File(folder(), outgoing.name);
  file.create({intermediates: true});
  // Not File.write, whose append mode crashes iOS when the disk is full.
  const handle = file.open();
  const encoder = new TextEncoder();
  try {
    await outgoing
      .fill(chunk =>
        handle.writeBytes(
          typeof chunk === 'string' ? encoder.encode(chunk) : chunk,
        ),
      )
      .finally(() => handle.close());
  } catch (error) {
    clear();
    throw error;
  }
  return file;
}

const findIn = (directory: Directory, name: string) =>
  directory.list().find(entry => entry.name === name);

export const outbox: Outbox = {
  clear,

  async share(outgoing) {
    // The file stays, since Android's receivers read it after this returns.
    const file = await writeOut(outgoing);
    await shareAsync(file.uri, {mimeType: outgoing.mimeType});
    return 'done';
  },

  async saveToFolder(outgoing) {
    const target = await Directory.pickDirectoryAsync().catch(
      (error: Error) => {
        if (!error.message.includes('cancelled by the user')) throw error;
      },
    );
    if (!target) return 'cancelled';
    if (findIn(target, outgoing.name)) {
      throw new Error(`The folder already holds ${outgoing.name}.`);
    }
    const file = await writeOut(outgoing);
    try {
      await file.copy(target);
    } catch (error) {
      findIn(target, outgoing.name)?.delete();
      throw error;
    } finally {
      clear();
    }
    return 'done';
  },

  async saveToPhotos(outgoing) {
    const addOnly = true;
    if (!(await requestPermissionsAsync(addOnly)).granted) return 'denied';
    await Asset.create((await writeOut(outgoing)).uri).finally(clear);
    return 'done';
  },
};
