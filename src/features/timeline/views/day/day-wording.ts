import type { Workout } from '@/features/activity/activity.types';
import { workoutLabel } from '@/features/activity/workout-types';
import type { GlucoseDisplay } from '@/features/glucose/display';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Stretch } from '@/features/glucose/rules/stretches';
import type { MealEntry } from '@/features/meals/meal.types';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countLabel, countOf, decimalLabel } from '@/lib/locale/numbers';
import { clockLabel } from '@/lib/time/labels';
import { lengthLabel } from '../../wording/figures-wording';
import { listed, sideNames } from '../../wording/period-wording';

/** Without the store's flag, nothing says that a meter took a reading. */
export const kindName = ({ kind, flagged }: GlucoseReading) => {
  if (kind === 'cgm') return 'sensor';
  return flagged ? 'meter' : 'single reading';
};

export const describeReading = (reading: GlucoseReading, display: GlucoseDisplay, locale: PhoneLocale) =>
  listed(clockLabel(reading.time, locale), `${display.reading(reading)} ${display.unit}`, kindName(reading));

export const describeStretch = ({ side, duration }: Stretch, display: GlucoseDisplay) =>
  `${sideNames(display)[side]} for ${lengthLabel(duration)}`;

export const workoutTitle = ({ type, start, end, activeMs = end - start }: Workout) =>
  listed(workoutLabel(type), lengthLabel(activeMs));

export const energyLabel = ({ energyKcal }: Workout, locale: PhoneLocale) =>
  energyKcal !== null && `${countLabel(energyKcal, locale)} kcal`;

export const describeWorkout = (workout: Workout, locale: PhoneLocale) =>
  listed(workoutTitle(workout), energyLabel(workout, locale));

export const stepsLabel = ({ count, approximate }: { count: number; approximate: boolean }, locale: PhoneLocale) =>
  `${approximate ? 'about ' : ''}${countOf(count, 'step', locale)}`;

export const gramsLabel = (grams: number, locale: PhoneLocale, orMore = false) =>
  `${decimalLabel(Math.round(grams * 100) / 100, locale)}${orMore ? '+' : ''} g`;

export const describeMeal = ({ time, carbsG }: MealEntry, locale: PhoneLocale) =>
  listed(`Meal at ${clockLabel(time, locale)}`, carbsG !== null && `${gramsLabel(carbsG, locale)} carbs`);
