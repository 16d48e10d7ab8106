/** Android's backup is off for the whole app, and a browser has none. */
export const excludeFromBackup = async (_excluded: boolean) => {};
