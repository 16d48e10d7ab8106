import { indexAtTime } from '@/lib/time/search';
import type { Span } from '@/lib/time/span';
import type { GlucoseReading, Measured } from './reading';

/** Values are unrounded until they are shown, so that mmol/L is not rounded twice. */
export type PeriodStats = Span & {
  avg: number;
  min: number;
  max: number;
  count: number;
  /** The sum of the values. */
  total: number;
  /** The first readings at `min` and at `max`. */
  lowest: GlucoseReading;
  highest: GlucoseReading;
};

/** Null when the span has no samples. */
export const statsOfSamples = <Sample extends Measured>(
  samples: Sample[],
  { from, to }: Span,
  readingOf: (sample: Sample) => GlucoseReading,
): PeriodStats | null => {
  const first = indexAtTime(samples, from);
  const end = indexAtTime(samples, to);
  if (first >= end) return null;

  let lowest = samples[first];
  let highest = lowest;
  let min = lowest.mgdl;
  let max = min;
  let total = 0;
  for (let index = first; index < end; index++) {
    const { mgdl } = samples[index];
    total += mgdl;
    if (mgdl < min) min = (lowest = samples[index]).mgdl;
    else if (mgdl > max) max = (highest = samples[index]).mgdl;
  }
  const count = end - first;
  return {
    from,
    to,
    avg: total / count,
    min,
    max,
    count,
    total,
    lowest: readingOf(lowest),
    highest: readingOf(highest),
  };
};

export const statsOf = (readings: GlucoseReading[], span: Span) => statsOfSamples(readings, span, (reading) => reading);

/** The stats of two sets of readings together, over a span. */
export const joinStats = (a: PeriodStats | null, b: PeriodStats | null, { from, to }: Span): PeriodStats | null => {
  const first = a ?? b;
  if (!first) return null;
  let { lowest, highest, count, total } = first;
  if (a && b) {
    if ((b.min - a.min || b.lowest.time - lowest.time) < 0) lowest = b.lowest;
    if ((a.max - b.max || b.highest.time - highest.time) < 0) highest = b.highest;
    count += b.count;
    total += b.total;
  }
  return { from, to, avg: total / count, min: lowest.mgdl, max: highest.mgdl, count, total, lowest, highest };
};
