export const NOTE_LIMIT = 500;
const CARBS_LIMIT = 500;

export const FUTURE_TIME_ERROR = 'Choose a time that is not in the future.';

/** In code points, so that an emoji is not two. */
export const noteLength = (note: string) => [...note].length;

export const isNoteAllowed = (note: string) => noteLength(note) <= NOTE_LIMIT;

export const areCarbsAllowed = (grams: number) => grams >= 0 && grams <= CARBS_LIMIT;

// Either decimal mark. Three decimals are refused, since `1,000` may mean a thousand.
const GRAMS = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

export type MealFields = { time: number; note: string; carbs: string };
export type MealErrors = Partial<Record<keyof MealFields, string>>;

type MealCheck = { value: { time: number; note: string; carbsG: number | null } | null; errors: MealErrors };

/** Gives the value to store, or each field's error. */
export const checkMealFields = (fields: MealFields, latestTime: number): MealCheck => {
  const note = fields.note.trim();
  const carbs = fields.carbs.trim();
  const carbsG = carbs ? Number(carbs.replace(',', '.')) : null;
  const errors: MealErrors = {};
  if (fields.time > latestTime) errors.time = FUTURE_TIME_ERROR;
  if (!isNoteAllowed(note)) errors.note = `Shorten the note to ${NOTE_LIMIT} characters.`;
  if (carbsG !== null && !(GRAMS.test(carbs) && areCarbsAllowed(carbsG))) {
    errors.carbs = `Enter a number from 0 to ${CARBS_LIMIT}, with at most two decimals.`;
  }
  return { value: Object.keys(errors).length ? null : { time: fields.time, note, carbsG }, errors };
};
