/** Whether this is the only running copy of the app. On a phone it always is. */
export const claimSoleInstance = (): Promise<boolean> => Promise.resolve(true);
