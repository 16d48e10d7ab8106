import { greatest, least } from 'd3-array';
import { within } from '@/lib/time/search';
import { HOUR, MINUTE, type Span } from '@/lib/time/span';
import { linesIn } from './lines';
import type { GlucoseReading } from './reading';
import type { Trace } from './trace';

export const NEAR = 15 * MINUTE;
/** People test "two hours after" less punctually than a sensor does. */
const NEAR_FOR_A_LATER_PRICK = 30 * MINUTE;
const MEAL_CHECK = 2 * HOUR;
const AFTER_MEAL = 3 * HOUR;
const AFTER_WORKOUT = 2 * HOUR;

const valueOf = ({ mgdl }: GlucoseReading) => mgdl;

const including = (from: number, to: number): Span => ({ from, to: to + 1 });

const nearest = (readings: GlucoseReading[], time: number, reach = NEAR) =>
  least(within(readings, including(time - reach, time + reach)), (reading) => Math.abs(reading.time - time)) ?? null;

/**
 * A span's readings, or none unless one line runs from near its start to near its end: an extreme could hide in a gap.
 * While the span lasts, the line need only be the newest, since sensors deliver late.
 */
const unbrokenReadings = ({ readings, cover }: Trace, { from, to }: Span, now: number) => {
  const span = including(from, to);
  const lines = linesIn(cover, span);
  const end = now < to ? Math.min(to, Math.max(from, ...lines.map(({ lastTime }) => lastTime))) : to;
  return lines.some((line) => line.from <= from + NEAR && line.lastTime >= end - NEAR) ? within(readings, span) : [];
};

/** `soFar` until the three hours in which the highest is sought have passed. */
export const aroundMeal = (trace: Trace, time: number, now: number) => ({
  before: nearest(trace.readings, time),
  highest: greatest(unbrokenReadings(trace, { from: time, to: time + AFTER_MEAL }, now), valueOf) ?? null,
  atTwoHours:
    nearest(trace.readings, time + MEAL_CHECK) ?? nearest(trace.dots, time + MEAL_CHECK, NEAR_FOR_A_LATER_PRICK),
  soFar: now < time + AFTER_MEAL,
});

/** `soFar` until two hours after the end, up to which the lowest is sought. */
export const aroundWorkout = (trace: Trace, { from, to }: Span, now: number) => ({
  atStart: nearest(trace.readings, from),
  atEnd: nearest(trace.readings, to),
  lowest: least(unbrokenReadings(trace, { from, to: to + AFTER_WORKOUT }, now), valueOf) ?? null,
  soFar: now < to + AFTER_WORKOUT,
});
