import type { DateKey, LocalDay } from '@/lib/time/calendar';
import { spanLength } from '@/lib/time/span';
import { FAR_BELOW, zoneOf } from './band';
import type { GlucoseReading } from './reading';
import { statsOf, type PeriodStats } from './stats';
import { timeInBand, type TimeInBand } from './time-in-band';
import { within, type Trace } from './trace';

const FULL_DAY_COVERAGE = 0.7;

export type DaySummary = PeriodStats & {
  date: DateKey;
  /** The lower and upper quartiles, in whole mg/dL. */
  middleHalf: [number, number];
  /** 1 if the day went below the band, 2 if far below. */
  lowMarks: 0 | 1 | 2;
  band: TimeInBand | null;
  /** A sensor day with data for under 70% of its whole length. */
  partial: boolean;
};

// A tally of whole values finds the quartiles without a sort, which would cost more than all the other rules together.
const middleHalfOf = (readings: GlucoseReading[], { min, max, count }: PeriodStats): [number, number] => {
  const floor = Math.round(min);
  const tally = new Uint32Array(Math.round(max) - floor + 1);
  for (let index = 0; index < count; index++) tally[(readings[index].mgdl - floor + 0.5) | 0]++;

  const valueAtRank = (rank: number) => {
    let offset = 0;
    for (let seen = tally[0]; seen < rank; seen += tally[offset]) offset++;
    return floor + offset;
  };
  const outerRank = Math.ceil(count / 4);
  return [valueAtRank(outerRank), valueAtRank(count + 1 - outerRank)];
};

const lowMarksFor = (min: number) => {
  if (Math.round(min) < FAR_BELOW) return 2;
  return zoneOf(min) === 'below' ? 1 : 0;
};

/** Null for a day without readings. */
export const summariseDay = (trace: Trace, day: LocalDay, now: number): DaySummary | null => {
  const stats = statsOf(trace.readings, day);
  if (!stats) return null;
  const readings = within(trace.readings, day);
  const isSensorDay = readings.some(({ kind }) => kind === 'cgm');
  // The last minutes of yesterday's sensor do not make a sensor day of a meter's.
  const band = isSensorDay ? timeInBand(trace.sensor, day, now) : null;
  return {
    ...stats,
    date: day.date,
    middleHalf: middleHalfOf(readings, stats),
    lowMarks: lowMarksFor(stats.min),
    band,
    partial: isSensorDay && (band?.covered ?? 0) < FULL_DAY_COVERAGE * spanLength(day),
  };
};
