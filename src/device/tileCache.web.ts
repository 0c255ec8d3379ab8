/** A page cannot clear the browser's HTTP cache. */
export const clearTileCache = () => Promise.resolve();
