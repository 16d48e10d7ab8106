import { quantileSorted, range } from 'd3-array';
import type { DateKey } from '@/lib/time/calendar';
import { MINUTE } from '@/lib/time/span';
import { SIDE_OF_ZONE, type Side } from './band';
import { MARK_INTERVAL, marksOf } from './day-marks';
import { stripOf, type ClockDot } from './day-strip';
import type { DaySummary } from './day-summary';
import { clockPartsOf } from './local-clock';

export const HALF_HOUR_MINUTES = 30;
/** A half hour with sensor data on fewer days has no percentiles. */
export const PROFILE_DAYS = 5;

const HALF_HOURS = 48;
const MARK_MINUTES = MARK_INTERVAL / MINUTE;

export type Percentiles = { p5: number; p25: number; p50: number; p75: number; p95: number };

export type HalfHour = {
  /** Its start, in minutes of the local clock. */
  minute: number;
  /** Null is a break in the chart. */
  percentiles: Percentiles | null;
  /** How many days' sensor values stand behind the percentiles. */
  sensorDays: number;
  /** The days with any sensor time or meter reading in it, and those on each side of the band. */
  dates: Record<Side | 'any', DateKey[]>;
};

export type Profile = { halfHours: HalfHour[]; dots: ClockDot[] };

const percentilesOf = (values: number[]): Percentiles => {
  // A typed array sorts natively. d3 takes one, though its types do not say so.
  const sorted = new Float64Array(values).sort() as unknown as number[];
  const at = (share: number) => quantileSorted(sorted, share) ?? NaN;
  return { p5: at(0.05), p25: at(0.25), p50: at(0.5), p75: at(0.75), p95: at(0.95) };
};

const valuesByHalfHour = (summaries: DaySummary[]) => {
  const gathered = range(HALF_HOURS).map(() => ({ values: [] as number[], days: new Set<DaySummary>() }));
  for (const day of summaries) {
    const marks = marksOf(day);
    for (const { from, to, minute } of clockPartsOf(day)) {
      const first = (from - day.from) / MARK_INTERVAL;
      marks.subarray(first, (to - day.from) / MARK_INTERVAL).forEach((mgdl, index) => {
        if (!mgdl) return;
        const { values, days } = gathered[Math.floor((minute + index * MARK_MINUTES) / HALF_HOUR_MINUTES)];
        values.push(mgdl);
        days.add(day);
      });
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
export const profileOf = (summaries: DaySummary[]): Profile => {
  const dates = datesByHalfHour(summaries);
  return {
    halfHours: valuesByHalfHour(summaries).map(({ values, days }, index) => ({
      minute: index * HALF_HOUR_MINUTES,
      percentiles: days.size < PROFILE_DAYS ? null : percentilesOf(values),
      sensorDays: days.size,
      dates: dates[index],
    })),
    dots: summaries.flatMap((day) => stripOf(day).ticks),
  };
};
