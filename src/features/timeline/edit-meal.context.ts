import { createContext } from 'react';

/** A stored meal, a new one at a reading, or a new one at a time that the person may change. */
export type MealToEdit = { mealId: string } | { time: number; readingId?: string };

/** Opens the meal editor. */
export const EditMealContext = createContext<(meal: MealToEdit) => void>(() => {});
