import type { Span } from '@/lib/time/span';
import type { GlucoseReading } from './reading';
import { indexAtTime } from './trace';

/** Values are unrounded until they are shown, so that mmol/L is not rounded twice. */
export type PeriodStats = Span & {
  avg: number;
  min: number;
  max: number;
  count: number;
  /** The first readings at `min` and at `max`. */
  lowest: GlucoseReading;
  highest: GlucoseReading;
};

/** Null when the span has no readings. */
export const statsOf = (readings: GlucoseReading[], { from, to }: Span): PeriodStats | null => {
  const first = indexAtTime(readings, from);
  const end = indexAtTime(readings, to);
  if (first === end) return null;

  let lowest = readings[first];
  let highest = lowest;
  let sum = 0;
  for (let index = first; index < end; index++) {
    const reading = readings[index];
    const { mgdl } = reading;
    sum += mgdl;
    if (mgdl < lowest.mgdl) lowest = reading;
    else if (mgdl > highest.mgdl) highest = reading;
  }
  const count = end - first;
  return { from, to, avg: sum / count, min: lowest.mgdl, max: highest.mgdl, count, lowest, highest };
};
