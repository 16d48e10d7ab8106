import { rollup } from 'd3-array';
import { MINUTE } from '@/lib/time/span';
import type { Mirrors } from './mirrors';
import type { GlucoseReading } from './reading';

/** Sensor readings further apart than this are not joined. */
export const LONGEST_JOIN = 20 * MINUTE;

/**
 * Maps a source to the one that it mirrors, so that each fills the other's holes in one line. Two sensors worn
 * together agree only now and then, and stay two lines.
 */
const mirroredSources = (readings: GlucoseReading[], mirrors: Mirrors) => {
  const originals = new Map<string, string>();
  if (!mirrors.size) return originals;

  const totals = rollup(
    readings,
    (own) => own.length,
    ({ source }) => source,
  );
  const sensorPairs = [...mirrors].filter(([copy]) => copy.kind === 'cgm');
  const pairCounts = rollup(
    sensorPairs,
    (pairs) => pairs.length,
    ([copy]) => copy.source,
    ([, kept]) => kept.source,
  );
  for (const source of [...pairCounts.keys()].sort()) {
    pairCounts.get(source)?.forEach((count, original) => {
      const fewer = Math.min(totals.get(source) ?? 0, totals.get(original) ?? 0);
      if (count * 2 > fewer) originals.set(source, originals.get(original) ?? original);
    });
  }
  return originals;
};

/** The unbroken lines: sensor readings of one device, each within 20 minutes of the last. */
export const joinRuns = (readings: GlucoseReading[], mirrors: Mirrors): GlucoseReading[][] => {
  const originals = mirroredSources(readings, mirrors);
  const deviceOf = ({ source }: GlucoseReading) => originals.get(source) ?? source;
  const runs: GlucoseReading[][] = [];
  const openRuns = new Map<string, GlucoseReading[]>();

  for (const reading of readings) {
    if (reading.kind !== 'cgm') continue;
    const device = deviceOf(reading);
    const kept = mirrors.get(reading);
    if (kept && deviceOf(kept) === device) continue;

    const run = openRuns.get(device);
    if (run && reading.time - run[run.length - 1].time <= LONGEST_JOIN) run.push(reading);
    else openRuns.set(device, runs[runs.push([reading]) - 1]);
  }
  return runs;
};
