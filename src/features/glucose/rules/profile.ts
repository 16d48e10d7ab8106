import { quantileSorted, range } from 'd3-array';
import { once } from '@/lib/remembered';
import type { DateKey } from '@/lib/time/calendar';
import { clockPartsOf } from '@/lib/time/local-clock';
import { MINUTE } from '@/lib/time/span';
import { SIDE_OF_ZONE, type Side } from './band';
import { MARK_INTERVAL, marksOf } from './day-marks';
import { clockDotsOf, stripOf, type ClockDot } from './day-strip';
import type { DaySummary } from './day-summary';

export const HALF_HOUR_MINUTES = 30;
/** A half hour with sensor data on fewer days has no percentiles. */
const PROFILE_DAYS = 5;

const HALF_HOURS = 48;
const MARK_MINUTES = MARK_INTERVAL / MINUTE;
const MARKS_EACH = HALF_HOUR_MINUTES / MARK_MINUTES;
/** What one day can give to a half hour, when the clock shows it twice. */
const MOST_MARKS = 2 * MARKS_EACH;

export type Percentiles = { p5: number; p25: number; p50: number; p75: number; p95: number };

export type HalfHour = {
  /** Its start, in minutes of the local clock. */
  minute: number;
  /** Null is a break in the chart. */
  percentiles: Percentiles | null;
  /** How many days' sensor values stand behind the percentiles. */
  sensorDays: number;
  /** The days with any sensor time or meter reading in it, and those on each side of the band. Found on first use. */
  readonly dates: Record<Side | 'any', DateKey[]>;
};

export type DayProfile = { halfHours: HalfHour[]; dots: ClockDot[] };

const percentilesOf = (values: Float64Array): Percentiles => {
  // A typed array sorts natively. d3 takes one, though its types do not say so.
  const sorted = values.sort() as unknown as number[];
  const at = (share: number) => quantileSorted(sorted, share) ?? NaN;
  return { p5: at(0.05), p25: at(0.25), p50: at(0.5), p75: at(0.75), p95: at(0.95) };
};

const valuesByHalfHour = (summaries: DaySummary[]) => {
  const room = MOST_MARKS * summaries.length;
  const gathered = range(HALF_HOURS).map(() => ({ values: new Float64Array(room), count: 0, days: 0, lastDay: NaN }));
  for (const day of summaries) {
    const marks = marksOf(day);
    for (const part of clockPartsOf(day)) {
      const partEnd = (part.to - day.from) / MARK_INTERVAL;
      let mark = (part.from - day.from) / MARK_INTERVAL;
      const midnight = mark - part.minute / MARK_MINUTES;
      for (let index = Math.floor(part.minute / HALF_HOUR_MINUTES); mark < partEnd; index++) {
        const halfHour = gathered[index];
        const end = Math.min(partEnd, midnight + (index + 1) * MARKS_EACH);
        let { values, count } = halfHour;
        for (; mark < end; mark++) if (marks[mark]) values[count++] = marks[mark];
        if (count === halfHour.count) continue;
        halfHour.count = count;
        if (halfHour.lastDay !== day.from) halfHour.days++;
        halfHour.lastDay = day.from;
      }
    }
  }
  return gathered;
};

const datesByHalfHour = (summaries: DaySummary[]) => {
  const gathered = range(HALF_HOURS).map((): HalfHour['dates'] => ({ any: [], below: [], in: [], above: [] }));
  const note = (date: DateKey, side: Side, fromMinute: number, toMinute: number) => {
    let index = Math.floor(fromMinute / HALF_HOUR_MINUTES);
    do {
      const { any, [side]: onSide } = gathered[index];
      if (any[any.length - 1] !== date) any.push(date);
      if (onSide[onSide.length - 1] !== date) onSide.push(date);
    } while (++index * HALF_HOUR_MINUTES < toMinute);
  };
  for (const day of summaries) {
    const { spans, ticks } = stripOf(day);
    for (const { zone, fromMinute, toMinute } of spans) note(day.date, SIDE_OF_ZONE[zone], fromMinute, toMinute);
    for (const { zone, minute } of ticks) note(day.date, SIDE_OF_ZONE[zone], minute, minute);
  }
  return gathered;
};

/** Days laid over one another by the local clock. Both passes of a repeated hour share its half hours. */
export const profileOf = (summaries: DaySummary[]): DayProfile => {
  const dates = once(() => datesByHalfHour(summaries));
  return {
    halfHours: valuesByHalfHour(summaries).map(({ values, count, days }, index) => ({
      minute: index * HALF_HOUR_MINUTES,
      percentiles: days < PROFILE_DAYS ? null : percentilesOf(values.subarray(0, count)),
      sensorDays: days,
      get dates() {
        return dates()[index];
      },
    })),
    dots: summaries.flatMap(clockDotsOf),
  };
};
