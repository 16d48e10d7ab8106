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
  let min = lowest.mgdl;
  let max = min;
  let sum = 0;
  for (let index = first; index < end; index++) {
    const { mgdl } = readings[index];
    sum += mgdl;
    if (mgdl < min) min = (lowest = readings[index]).mgdl;
    else if (mgdl > max) max = (highest = readings[index]).mgdl;
  }
  const count = end - first;
  return { from, to, avg: sum / count, min, max, count, lowest, highest };
};
