import type { LocalDay } from '@/lib/time/calendar';
import { indexAtTime } from '@/lib/time/search';
import { zoneOf, type Zone } from './band';
import { figuresFrom, tallyOf, type Figures } from './figures';
import type { Measured } from './reading';
import type { PeriodStats } from './stats';
import type { Trace } from './trace';

/** Sensor data for less of a day or a period than this does not stand for all of it. */
export const ENOUGH_COVERAGE = 0.7;

export type DaySummary = LocalDay &
  Figures & {
    /** The lower and upper quartiles, in whole mg/dL. */
    middleHalf: [number, number];
    /** 1 if the day went below the band, 2 if far below. */
    lowMarks: 0 | 1 | 2;
    /** Whether its shares are of time. */
    isSensorDay: boolean;
    /** A sensor day with data for under 70% of its time so far. */
    partial: boolean;
    /** What it was made from, and when. */
    trace: Trace;
    asOf: number;
  };

const LOW_MARKS: Partial<Record<Zone, 1 | 2>> = { below: 1, farBelow: 2 };

const indexAtRank = (counts: Uint32Array, rank: number) => {
  let index = 0;
  for (let seen = counts[0]; seen < rank; seen += counts[index]) index++;
  return index;
};

// Counting whole values finds the quartiles without a sort, which would cost more than all the other rules together.
const middleHalfOf = (lists: Measured[][], { from, to, min, max, count }: PeriodStats): [number, number] => {
  const floor = Math.round(min);
  const counts = new Uint32Array(Math.round(max) - floor + 1);
  for (const list of lists) {
    const edge = floor - 0.5;
    const end = indexAtTime(list, to);
    for (let index = indexAtTime(list, from); index < end; index++) counts[(list[index].mgdl - edge) | 0]++;
  }

  const outerRank = Math.ceil(count / 4);
  return [floor + indexAtRank(counts, outerRank), floor + indexAtRank(counts, count + 1 - outerRank)];
};

/** Null for a day without readings. */
export const summariseDay = (
  trace: Trace,
  day: LocalDay,
  now: number,
  tally = tallyOf(trace, day, now),
): DaySummary | null => {
  const figures = figuresFrom([tally], day, now);
  if (!figures) return null;
  const { stats, shares } = figures;
  const isSensorDay = shares.basis === 'time';
  return {
    date: day.date,
    from: day.from,
    to: day.to,
    stats,
    shares,
    middleHalf: middleHalfOf([trace.sensor, trace.dots], stats),
    lowMarks: LOW_MARKS[zoneOf(stats.min)] ?? 0,
    isSensorDay,
    partial: isSensorDay && shares.coverage < ENOUGH_COVERAGE,
    trace,
    asOf: now,
  };
};
