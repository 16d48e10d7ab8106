export type ReadingKind = 'cgm' | 'meter';

/** A reading as a health store holds it. `time` is in milliseconds since the epoch. */
export type GlucoseSample = {
  id: string;
  time: number;
  mgdl: number;
  source: string;
  /** The store's own flag: user-entered or capillary is `meter`, interstitial is `cgm`. */
  kindHint: ReadingKind | null;
};

export type Measured = Omit<GlucoseSample, 'kindHint'>;

/** A sample that counts, with its kind decided. */
export type GlucoseReading = Measured & {
  kind: ReadingKind;
  /** Whether the store gave the kind. A dot that it did not flag is only a "single reading". */
  flagged: boolean;
};

export const asReading = ({ id, time, mgdl, source, kindHint }: GlucoseSample, kind: ReadingKind): GlucoseReading => ({
  id,
  time,
  mgdl,
  source,
  kind,
  flagged: kindHint === kind,
});

/** No device measures outside this, in mg/dL. Both ends are possible. */
export const POSSIBLE_MGDL = { least: 10, most: 700 } as const;

export const MGDL_PER_MMOL = 18.016;

/** Health stores convert mmol/L by 18.0 or 18.0156, so one reading can come back slightly changed. */
export const isSameGlucose = (a: number, b: number) => Math.abs(a - b) < 0.7;
