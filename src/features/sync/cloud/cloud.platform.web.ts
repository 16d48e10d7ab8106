/** The browser build has no personal cloud. */
export const findPersonalCloud = () => null;
