/** The reference band in mg/dL. It is fixed, and only for display. */
export const BAND = { low: 70, high: 180 } as const;

export const FAR_BELOW = 54;
export const FAR_ABOVE = 250;

export const SIDES = ['below', 'in', 'above'] as const;
export type Side = (typeof SIDES)[number];

export const ZONES = ['farBelow', 'below', 'in', 'above', 'farAbove'] as const;
export type Zone = (typeof ZONES)[number];

export const SIDE_OF_ZONE: Record<Zone, Side> = {
  farBelow: 'below',
  below: 'below',
  in: 'in',
  above: 'above',
  farAbove: 'above',
};

/**
 * `ZONES[n]` runs from edge n up to, not including, the next. The halves judge a value as it is shown, rounded to whole
 * mg/dL, with both of the band's edges inside it.
 */
export const ZONE_EDGES = [-Infinity, FAR_BELOW - 0.5, BAND.low - 0.5, BAND.high + 0.5, FAR_ABOVE + 0.5, Infinity];

export const zoneIndexOf = (mgdl: number) => {
  let index = ZONES.length - 1;
  while (mgdl < ZONE_EDGES[index]) index--;
  return index;
};

export const zoneOf = (mgdl: number): Zone => ZONES[zoneIndexOf(mgdl)];

export const sideOf = (mgdl: number): Side => SIDE_OF_ZONE[zoneOf(mgdl)];
