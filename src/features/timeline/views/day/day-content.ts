import type { Workout } from '@/features/activity/activity.types';
import type { WalkingSlot } from '@/features/activity/steps';
import { figuresOf } from '@/features/glucose/rules/figures';
import { longGaps } from '@/features/glucose/rules/gaps';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Trace } from '@/features/glucose/rules/trace';
import type { MealEntry } from '@/features/meals/meal.types';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { spanMeets, unionOf, type Span } from '@/lib/time/span';
import type { MealToEdit } from '../../edit-meal.context';

/** What a day and its two neighbours hold. */
export type DayContent = {
  day: Span;
  trace: Trace;
  slots: WalkingSlot[];
  workouts: Workout[];
  meals: MealEntry[];
  now: number;
  locale: PhoneLocale;
};

export type DayGlucose = Pick<DayContent, 'day' | 'trace' | 'now'>;

export const workoutSpan = ({ start, end }: Workout): Span => ({ from: start, to: end });

export const workoutsIn = (workouts: Workout[], span: Span) =>
  workouts.filter((workout) => spanMeets(span, workoutSpan(workout)));

/** Gaps are judged over the whole day, so that zooming into one still shows it. A meter's day has none. */
export const gapsAround = ({ trace, day, now }: DayContent, span: Span) => {
  const around = unionOf(day, span);
  const gaps = longGaps(trace, around, now);
  return gaps.length && figuresOf(trace, around, now)?.shares.basis === 'time' ? gaps : [];
};

export const mealAtReading = ({ time, id }: GlucoseReading): MealToEdit => ({ time, readingId: id });
