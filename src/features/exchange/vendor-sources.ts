import type { ReadingKind } from '@/features/glucose/rules/reading';

// These are stored with each reading and exported, so they never change. Only the sensor's says "Dexcom": that word makes
// 39 and 401 print as limits, and a calibration of 39 is just 39.
export const CLARITY_SOURCES = { cgm: 'Dexcom Clarity', meter: 'Clarity calibration' };
export const LIBRE_SOURCES = { cgm: 'FreeStyle Libre', meter: 'Libre test strip' };

const KINDS = new Map<string, ReadingKind>(
  [CLARITY_SOURCES, LIBRE_SOURCES].flatMap(({ cgm, meter }) => [
    [cgm, 'cgm'],
    [meter, 'meter'],
  ]),
);

/** The CSV format has no column for sensor or meter, so the source carries it through an export and an import. */
export const kindOfSource = (source: string) => KINDS.get(source);
