import { sum } from 'd3-array';
import { remembered } from '@/lib/remembered';
import type { LocalDay } from '@/lib/time/calendar';
import { clippedTo, HOUR, MINUTE, spanHolds, widenSpan, type Span } from '@/lib/time/span';
import { marksOf } from './day-marks';
import { ENOUGH_COVERAGE, type DaySummary } from './day-summary';
import { stretchesOnSide } from './stretches';

const GMI_DAYS = 14;
const LONG_STRETCH = 15 * MINUTE;
/** A stretch is followed this far over midnight, which is well inside what a day's trace holds. */
const OVER_MIDNIGHT = 12 * HOUR;

const momentsOf = remembered((day: DaySummary) => {
  const marks = marksOf(day);
  let count = 0;
  let total = 0;
  let squares = 0;
  for (let index = 0, end = marks.length; index < end; index++) {
    const mgdl = marks[index];
    if (mgdl) count++;
    total += mgdl;
    squares += mgdl * mgdl;
  }
  return { count, total, squares };
});

const spreadOf = (summaries: DaySummary[]) => {
  const days = summaries.map(momentsOf);
  const count = sum(days, (day) => day.count);
  const mean = sum(days, (day) => day.total) / count;
  const variance = (sum(days, (day) => day.squares) - count * mean * mean) / (count - 1);
  return { count, mean, deviation: Math.sqrt(Math.max(0, variance)) };
};

/** The sample standard deviation over the mean (CV), in percent. Null without sensor data. */
export const variation = (summaries: DaySummary[]) => {
  const { count, mean, deviation } = spreadOf(summaries);
  return count > 1 ? (100 * deviation) / mean : null;
};

/** The glucose management indicator in percent (doi:10.2337/dc18-1581). Null under 14 days so far, or 70% coverage. */
export const gmi = (summaries: DaySummary[], { days }: { days: LocalDay[] }, coverage: number, now: number) =>
  days.filter(({ from }) => from <= now).length >= GMI_DAYS && coverage >= ENOUGH_COVERAGE
    ? 3.31 + 0.02392 * spreadOf(summaries).mean
    : null;

/** How many stretches below the band last 15 minutes or more inside a period. Each counts on the day that it begins. */
export const longStretchesBelow = (summaries: DaySummary[], period: Span) =>
  sum(summaries, (day) => {
    const around = clippedTo(widenSpan(day, OVER_MIDNIGHT), period);
    const stretches = stretchesOnSide(day.trace, 'below', around, day.asOf);
    return stretches.filter(({ from, duration }) => spanHolds(day, from) && duration >= LONG_STRETCH).length;
  });
