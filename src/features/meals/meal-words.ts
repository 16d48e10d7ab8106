import type { PhoneLocale } from '@/lib/locale/locale.types';
import { decimalLabel } from '@/lib/locale/numbers';
import type { MealContent } from './meal.types';

const NOTE_GLIMPSE = 30;

const glimpseOf = (note: string) => {
  const characters = [...note.replace(/\s+/g, ' ')];
  return characters.slice(0, NOTE_GLIMPSE).join('') + (characters.length > NOTE_GLIMPSE ? '…' : '');
};

/** Enough to know a meal by: `45 g · Lentil soup`. */
export const mealGlimpse = ({ carbsG, note }: MealContent, locale: PhoneLocale) =>
  [typeof carbsG === 'number' ? `${decimalLabel(carbsG, locale)}\u00a0g` : 'no carbs', glimpseOf(note)]
    .filter(Boolean)
    .join(' · ');
