import {File, Paths} from 'expo-file-system';
import {removeIfPresent} from '../files';

/**
 * Replaces a database's file with a copy. The copy is a draft until it is whole,
 * and one rename makes it the successor, so a kill leaves either file intact.
 */
export function databaseFile(name: string) {
  // expo-sqlite's folder, on both platforms.
  const fileOf = (suffix: string) =>
    new File(Paths.document, 'SQLite', name + suffix);

  return {
    draftPath: () =>
      decodeURIComponent(fileOf('-draft').uri.replace('file://', '')),

    adoptDraft: () => fileOf('-draft').rename(`${name}-successor`),

    /** Drops a draft. Puts a successor in place, for which the database must be closed. */
    settle() {
      removeIfPresent(fileOf('-draft-journal'));
      removeIfPresent(fileOf('-draft'));
      const successor = fileOf('-successor');
      if (!successor.exists) return;
      // The old log must never meet the new file.
      for (const suffix of ['-wal', '-shm', ''])
        removeIfPresent(fileOf(suffix));
      successor.rename(name);
    },
  };
}
