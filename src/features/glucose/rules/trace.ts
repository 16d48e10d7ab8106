import { bisector } from 'd3-array';
import { HOUR, type Span } from '@/lib/time/span';
import { inferKinds } from './kinds';
import { findMirrors } from './mirrors';
import type { GlucoseReading, GlucoseSample } from './reading';
import { joinRuns } from './runs';

/** Read this far beyond a span, and no reading's kind, line or duration depends on where the span ends. */
export const TRACE_MARGIN = 2 * HOUR;

export type Trace = {
  /** Every reading that counts, in time order. */
  readings: GlucoseReading[];
  /** Those from a sensor. */
  sensor: GlucoseReading[];
  /** The unbroken lines, joined on first use: only the Day view draws them. */
  runs: () => GlucoseReading[][];
};

export const buildTrace = (samples: GlucoseSample[]): Trace => {
  const all = inferKinds(samples);
  const mirrors = findMirrors(all);
  const readings = mirrors.size ? all.filter((reading) => !mirrors.has(reading)) : all;
  let runs: GlucoseReading[][] | undefined;
  return {
    readings,
    sensor: readings.filter((reading) => reading.kind === 'cgm'),
    runs: () => (runs ??= joinRuns(all, mirrors)),
  };
};

type Timed = { time: number };

/** The index of the first item at or after a time. */
export const indexAtTime: (items: Timed[], time: number) => number = bisector(({ time }: Timed) => time).left;

export const within = <Item extends Timed>(items: Item[], { from, to }: Span) =>
  items.slice(indexAtTime(items, from), indexAtTime(items, to));
