import { toAsciiDigits } from '@/lib/locale/digits';

export const NOTE_LIMIT = 500;
const CARBS_LIMIT = 500;

/** Why a meal cannot be put at that time, if it cannot. The health stores hold nothing before 1970. */
export const mealTimeError = (time: number, now: number) => {
  if (time < 0) return 'Choose a time in 1970 or later.';
  return time > now ? 'Choose a time that is not in the future.' : undefined;
};

/** In code points, so that an emoji is not two. */
export const noteLength = (note: string) => [...note].length;

export const isNoteAllowed = (note: string) => note.length <= 2 * NOTE_LIMIT && noteLength(note) <= NOTE_LIMIT;

export const areCarbsAllowed = (grams: number) => grams >= 0 && grams <= CARBS_LIMIT;

// Either decimal mark. Three decimals are refused, since `1,000` may mean a thousand.
const GRAMS = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

export type MealFields = { time: number; note: string; carbs: string };
export type MealErrors = Partial<Record<keyof MealFields | 'content', string>>;

/** `storedTime` is absent for a new meal. */
type MealFacts = { now: number; hasPhoto: boolean; storedTime?: number };

type MealCheck = { value: { time: number; note: string; carbsG: number | null } | null; errors: MealErrors };

/** Gives the value to store, or each field's error. */
export const checkMealFields = (fields: MealFields, { now, hasPhoto, storedTime }: MealFacts): MealCheck => {
  const note = fields.note.trim();
  const carbs = toAsciiDigits(fields.carbs).trim();
  const carbsG = carbs ? Number(carbs.replace(',', '.')) : null;
  const errors: MealErrors = {};
  // A stored time stands: another device's clock may have put it ahead of ours.
  const timeError = fields.time !== storedTime && mealTimeError(fields.time, now);
  if (timeError) errors.time = timeError;
  if (storedTime === undefined && !hasPhoto && !note && !carbs) errors.content = 'Add a photo, a note or carbs.';
  if (!isNoteAllowed(note)) errors.note = `Shorten the note to ${NOTE_LIMIT} characters.`;
  if (carbsG !== null && !(GRAMS.test(carbs) && areCarbsAllowed(carbsG))) {
    errors.carbs = `Enter a number from 0 to ${CARBS_LIMIT}, with at most two decimals.`;
  }
  return { value: Object.keys(errors).length ? null : { time: fields.time, note, carbsG }, errors };
};
