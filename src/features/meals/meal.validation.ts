export const NOTE_LIMIT = 500;
export const CARBS_LIMIT = 500;

/** In code points, so that an emoji is not two. */
export const noteLength = (note: string) => [...note].length;

export const isNoteAllowed = (note: string) => noteLength(note) <= NOTE_LIMIT;

export const areCarbsAllowed = (grams: number) => grams >= 0 && grams <= CARBS_LIMIT;
