import { once, remembered } from '@/lib/remembered';
import { LONGEST_DAY } from '@/lib/time/local-clock';
import { HOUR } from '@/lib/time/span';
import { KIND_REACH, splitByKind } from './kinds';
import { coverOf, joinLines, type Cover } from './lines';
import { mergeMeters, mergeSensors } from './mirrors';
import { asReading, type GlucoseReading, type GlucoseSample } from './reading';
import { sortBySource } from './sources';
import { interleave } from './time-order';

/**
 * Read this far beyond whole days, and nothing in them depends on where the read ends. A line runs on into the next
 * day, mirrors are judged over all of that day, and its readings' kinds by what lies beyond it.
 */
export const TRACE_MARGIN = Math.ceil((LONGEST_DAY + KIND_REACH) / HOUR) * HOUR;

export type Trace = {
  /** Every reading that counts, in time order. Made on first use: figures and summaries do without. */
  readonly readings: GlucoseReading[];
  /** Those of kind `meter`. */
  dots: GlucoseReading[];
  /** The rest, as unbroken lines. */
  runs: () => GlucoseReading[][];
  /** The samples behind those lines, in time order, and the reading that each stands for. */
  sensor: GlucoseSample[];
  readingOf: (sensorSample: GlucoseSample) => GlucoseReading;
  cover: Cover[];
  /** Samples with an impossible value or time, in time order. */
  leftOut: GlucoseSample[];
};

/** The one way from a store's samples, in any order, to what every mark and figure is made of. */
export const buildTrace = (samples: GlucoseSample[], now: number): Trace => {
  const { flaggedMeters, others, leftOut } = sortBySource(samples, now);
  const kinds = others.map(splitByKind);
  const meters = mergeMeters([...flaggedMeters, ...kinds.map(({ singles }) => singles)]);
  const { sensor, sensorOf } = mergeSensors(kinds.map((kind) => kind.sensor));
  const lines = joinLines(sensor, sensorOf);

  const dots = meters.map((sample) => asReading(sample, 'meter'));
  const readingOf = remembered((sample: GlucoseSample) => asReading(sample, 'cgm'), new Map());
  const readings = once(() => interleave(sensor.map(readingOf), dots));
  return {
    get readings() {
      return readings();
    },
    dots,
    runs: once(() => lines.map((line) => line.samples().map(readingOf))),
    sensor,
    readingOf,
    cover: coverOf(lines),
    leftOut,
  };
};
