import type { PhoneLocale } from '@/lib/locale/locale.types';
import { decimalLabel } from '@/lib/locale/numbers';
import type { MealContent } from './meal.types';

const NOTE_LETTERS = 28;

/** The start of a note on one line, cut between words where it has any. */
export const firstWords = (note: string) => {
  const letters = [...note.trim().replace(/\s+/g, ' ')];
  const start = letters.slice(0, NOTE_LETTERS + 1).join('');
  return letters.length <= NOTE_LETTERS ? start : `${start.replace(/,? \S*$/, '')}…`;
};

export const carbsLabel = (grams: number, locale: PhoneLocale) => `${decimalLabel(grams, locale)}\u00a0g`;

/** Enough to know a meal by: `45 g · Lentil soup`. */
export const mealGlimpse = ({ carbsG, note }: MealContent, locale: PhoneLocale) =>
  [typeof carbsG === 'number' ? carbsLabel(carbsG, locale) : 'carbs not entered', firstWords(note)]
    .filter(Boolean)
    .join(' · ');
