import { MINUTE } from '@/lib/time/span';
import { isSameGlucose, type GlucoseReading } from './reading';

/** Each mirrored copy, with the reading that is kept in its place. */
export type Mirrors = Map<GlucoseReading, GlucoseReading>;

// A fixed order, so that the same source is kept in every view. A sensor reading comes first, to keep its line whole.
const preferred = (a: GlucoseReading, b: GlucoseReading) => {
  if (a.kind !== b.kind) return a.kind === 'cgm' ? a : b;
  return a.source < b.source ? a : b;
};

/** Pairs off readings of equal value within a minute from different sources. Readings are in time order. */
export const findMirrors = (readings: GlucoseReading[]): Mirrors => {
  const groupOf = new Map<GlucoseReading, GlucoseReading[]>();
  let previous = readings[0];
  let otherSourceAt = -Infinity;

  for (let index = 1; index < readings.length; index++) {
    const reading = readings[index];
    if (reading.source !== previous.source) otherSourceAt = previous.time;
    previous = reading;
    if (reading.time - otherSourceAt > MINUTE) continue;

    let oldest = index;
    while (oldest > 0 && reading.time - readings[oldest - 1].time <= MINUTE) oldest--;
    for (let other = oldest; other < index; other++) {
      const earlier = readings[other];
      if (earlier.source === reading.source || !isSameGlucose(earlier.mgdl, reading.mgdl)) continue;
      const group = groupOf.get(earlier) ?? [earlier];
      if (group.some(({ source }) => source === reading.source)) continue;
      group.push(reading);
      groupOf.set(earlier, group).set(reading, group);
      break;
    }
  }

  const mirrors: Mirrors = new Map();
  groupOf.forEach((group, reading) => {
    const kept = group.reduce(preferred);
    if (kept !== reading) mirrors.set(reading, kept);
  });
  return mirrors;
};
