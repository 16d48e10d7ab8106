import type { Workout } from '@/features/activity/activity.types';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Stretch } from '@/features/glucose/rules/stretches';
import type { MealEntry } from '@/features/meals/meal.types';
import { HOUR, MINUTE, spanHolds, spanMiddle, unionOf, widenSpan, type Span } from '@/lib/time/span';
import type { Focus } from '../../focus.types';
import { CLOSE_UP, windowAround } from '../../zoom';
import { workoutSpan, type DayGlucose } from './day-content';

const PADDING = 30 * MINUTE;
const WORKOUT_PADDING = 15 * MINUTE;
const AFTER_MEAL = 5 * HOUR;

/** The window that shows an event, and how the event is marked in it. */
export type Framing = [window: Span, focus: Focus];

export const framingStretch = (stretch: Stretch): Framing => [
  widenSpan(stretch, PADDING),
  { kind: 'stretch', stretch },
];

export const framingGap = (gap: Span): Framing => [widenSpan(gap, PADDING), { kind: 'gap', time: spanMiddle(gap) }];

export const framingReading = (reading: GlucoseReading): Framing => [
  windowAround(reading.time, CLOSE_UP),
  { kind: 'reading', reading },
];

export const framingWorkouts = (workouts: Workout[]): Framing => [
  widenSpan(unionOf(...workouts.map(workoutSpan)), WORKOUT_PADDING),
  { kind: 'workouts', workouts },
];

/** One meal with the hours after it, or several, in time order, close enough to tell apart. */
export const framingMeals = (meals: MealEntry[]): Framing => [
  { from: meals[0].time - PADDING, to: meals[meals.length - 1].time + (meals.length > 1 ? PADDING : AFTER_MEAL) },
  { kind: 'meals', ids: meals.map(({ id }) => id) },
];

/** A window of this length: up to today's latest if that shows, or on the middle of the span. */
export const windowOfLength = (length: number, span: Span, { day, trace, now }: DayGlucose): Span => {
  const newest = trace.readings.at(-1)?.time ?? now;
  const latest = spanHolds(day, newest) ? newest : now;
  if (!spanHolds(day, now) || !spanHolds(span, latest)) return windowAround(spanMiddle(span), length);
  // A round time, a little after the latest reading.
  const grain = length / 12;
  const to = Math.round(latest / grain + 1) * grain;
  return { from: to - length, to };
};
