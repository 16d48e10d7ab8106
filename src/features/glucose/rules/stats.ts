import { greatest, least, sum } from 'd3-array';
import type { Span } from '@/lib/time/span';
import type { GlucoseReading } from './reading';
import { indexAtTime } from './time-order';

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

/** Null when the span has no readings. */
export const statsOf = (readings: GlucoseReading[], { from, to }: Span): PeriodStats | null => {
  const first = indexAtTime(readings, from);
  const end = indexAtTime(readings, to);
  if (first === end) return null;

  let lowest = readings[first];
  let highest = lowest;
  let min = lowest.mgdl;
  let max = min;
  let total = 0;
  for (let index = first; index < end; index++) {
    const { mgdl } = readings[index];
    total += mgdl;
    if (mgdl < min) min = (lowest = readings[index]).mgdl;
    else if (mgdl > max) max = (highest = readings[index]).mgdl;
  }
  const count = end - first;
  return { from, to, avg: total / count, min, max, count, total, lowest, highest };
};

/** The stats of a span, from those of its parts in time order. */
export const joinStats = (parts: PeriodStats[], { from, to }: Span): PeriodStats | null => {
  const lowest = least(parts, ({ min }) => min)?.lowest;
  const highest = greatest(parts, ({ max }) => max)?.highest;
  if (!lowest || !highest) return null;
  const count = sum(parts, (part) => part.count);
  const total = sum(parts, (part) => part.total);
  return { from, to, avg: total / count, min: lowest.mgdl, max: highest.mgdl, count, total, lowest, highest };
};
