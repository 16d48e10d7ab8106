/** A browser follows a change of time zone by itself. */
export const useRestartInNewZone = (_canRestart: boolean) => {};
