/** The reference band in mg/dL. It is fixed, and only for display. */
export const BAND = { low: 70, high: 180 } as const;

/** A day that went under this gets a doubled mark. */
export const FAR_BELOW = 54;

export type BandZone = 'below' | 'in' | 'above';

/** A value is judged as it is shown, rounded to whole mg/dL. Both edges are inside. */
export const zoneOf = (mgdl: number): BandZone => {
  if (mgdl < BAND.low - 0.5) return 'below';
  return mgdl < BAND.high + 0.5 ? 'in' : 'above';
};
