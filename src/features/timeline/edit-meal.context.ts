import { createContext } from 'react';

/** A stored meal, a new one at a reading, or a new one at a time that the person may change. */
export type MealToEdit = { mealId: string } | { time: number; reading?: { id: string; mgdl: number } };

/** Opens the meal editor. */
export const EditMealContext = createContext<(meal: MealToEdit) => void>(() => {});
