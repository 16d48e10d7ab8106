/** The browser build caches no files. */
export const sweepCachedFiles = () => {};
