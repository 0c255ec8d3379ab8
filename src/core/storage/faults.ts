/** What can be wrong with the storage itself. */
export type Fault = 'full' | 'damaged' | 'locked' | 'newer';

// The drivers agree only on SQLite's own English text. On a full disk SQLite
// reports an I/O error for the files beside the database.
const SIGNS: [Fault, RegExp][] = [
  ['full', /disk is full|disk I\/O error|no space left|enough space|quota/i],
  ['damaged', /is malformed|not a database/],
  ['locked', /database is locked/],
  ['newer', /saved by a newer version/],
];

export function faultIn(error: unknown): Fault | null {
  const text = (error as Error | null)?.message ?? '';
  return SIGNS.find(([, sign]) => sign.test(text))?.[0] ?? null;
}

/** A `catch` handler that answers one fault, and throws any other error on. */
export const onFault =
  <T>(fault: Fault, answer: () => T) =>
  (error: unknown): T => {
    if (faultIn(error) !== fault) throw error;
    return answer();
  };
