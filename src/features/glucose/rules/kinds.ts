import { HOUR, MINUTE } from '@/lib/time/span';
import type { GlucoseReading } from './reading';
import { indexAtTime } from './time-order';

/** 15 minutes, plus the minute by which real sensors run over. */
const SENSOR_INTERVAL = 16 * MINUTE;
const NEAR_A_RUN = 6 * HOUR;

/** What only a sensor does: so many readings in a row, with gaps in a range and within `drift` of the first gap. */
const RUNS = [
  { count: 3, shortest: 4 * MINUTE, longest: 6 * MINUTE, drift: Infinity },
  { count: 4, shortest: 4 * MINUTE, longest: SENSOR_INTERVAL, drift: MINUTE },
  { count: 8, shortest: 0, longest: SENSOR_INTERVAL, drift: Infinity },
];

const LONGEST_RUN = Math.max(...RUNS.map(({ count, longest }) => (count - 1) * longest));

/** No sample further from a reading than this bears on its kind. */
export const KIND_REACH = NEAR_A_RUN + LONGEST_RUN;

/** When the longest run that starts at an index ends. */
const endOfRunAt = (readings: GlucoseReading[], first: number) => {
  let end = -Infinity;
  for (let shape = 0; shape < RUNS.length; shape++) {
    const { count, shortest, longest, drift } = RUNS[shape];
    const last = first + count - 1;
    if (last >= readings.length) break;
    const firstGap = readings[first + 1].time - readings[first].time;
    let index = first;
    for (; index < last; index++) {
      const gap = readings[index + 1].time - readings[index].time;
      if (gap < shortest || gap > longest || gap > firstGap + drift || gap < firstGap - drift) break;
    }
    if (index === last) end = readings[last].time;
  }
  return end;
};

/** The end of a run near a time, or null. It looks from the far side, so that one run vouches for the most readings. */
const endOfRunNear = (readings: GlucoseReading[], time: number) => {
  let first = indexAtTime(readings, time + NEAR_A_RUN + 1) - 1;
  for (; first >= 0 && readings[first].time >= time - KIND_REACH; first--) {
    const end = endOfRunAt(readings, first);
    if (end >= time - NEAR_A_RUN) return end;
  }
  return null;
};

/** Parts one source's readings into a sensor's, which are flagged so or lie near a run, and single ones. */
export const splitByKind = (readings: GlucoseReading[]) => {
  const singles: GlucoseReading[] = [];
  for (let index = 0; index < readings.length;) {
    const reading = readings[index];
    const runEnd = endOfRunNear(readings, reading.time);
    if (runEnd === null && !reading.flagged) singles.push(reading);
    index = runEnd === null ? index + 1 : indexAtTime(readings, runEnd + NEAR_A_RUN + 1);
  }
  for (const reading of singles) reading.kind = 'meter';
  return { sensor: singles.length ? readings.filter(({ kind }) => kind === 'cgm') : readings, singles };
};
