/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 2000;

let isClaimed = false;

/** Only one tab can open the database file. The lock is held until the tab closes. */
export function claimSoleInstance(): Promise<boolean> {
  return new Promise(resolve => {
    if (isClaimed) return resolve(true);
    navigator.locks
      .request('walk-records', {signal: AbortSignal.timeout(WAIT_MS)}, () => {
        isClaimed = true;
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}
