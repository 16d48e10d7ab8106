import type { Workout } from '@/features/activity/activity.types';
import { workoutLabel } from '@/features/activity/workout-types';
import type { GlucoseDisplay } from '@/features/glucose/display';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { MealEntry } from '@/features/meals/meal.types';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countLabel, countOf, decimalLabel } from '@/lib/locale/numbers';
import { clockLabel, clockSpanLabel, dateTimeLabel, durationLabel } from '@/lib/time/labels';
import { DAY, HOUR, MINUTE, type Span } from '@/lib/time/span';

export const describeReading = ({ time, mgdl, kind }: GlucoseReading, display: GlucoseDisplay, locale: PhoneLocale) =>
  `${clockLabel(time, locale)} · ${display.withUnit(mgdl)} · ${kind === 'cgm' ? 'sensor' : 'meter'}`;

export const describeWorkout = ({ type, start, end, energyKcal }: Workout, locale: PhoneLocale) =>
  `${workoutLabel(type)} · ${durationLabel(end - start)}${energyKcal === null ? '' : ` · ${countLabel(energyKcal, locale)} kcal`}`;

export const describeSteps = (total: { count: number; approximate: boolean }, span: Span, locale: PhoneLocale) =>
  `${total.approximate ? 'about ' : ''}${countOf(total.count, 'step', locale)}, ${clockSpanLabel(span, locale)}`;

export const describeMeal = ({ time, carbsG }: MealEntry, locale: PhoneLocale) =>
  `Meal at ${clockLabel(time, locale)}${carbsG === null ? '' : ` · ${decimalLabel(carbsG, locale)} g carbs`}`;

/** `Last reading 04:05, 3 h ago`. Readings can reach the health store hours late. */
export const describeLastReading = (time: number, now: number, locale: PhoneLocale) => {
  const age = now - time;
  if (age >= DAY) return `Last reading ${dateTimeLabel(time, locale)}`;
  const unit = age < 2 * HOUR ? MINUTE : HOUR;
  return `Last reading ${clockLabel(time, locale)}, ${age < MINUTE ? 'just now' : `${durationLabel(age - (age % unit))} ago`}`;
};
