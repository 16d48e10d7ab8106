import { dateKeyAt, dayOf, type LocalDay } from '@/lib/time/calendar';
import { spanHolds } from '@/lib/time/span';
import type { MealEntry } from '../meal.types';

export type GalleryRow = { key: string } & ({ kind: 'day'; day: LocalDay } | { kind: 'meals'; meals: MealEntry[] });

/** Lays out meals, given newest first, in rows under a heading for each local day. */
export const galleryRows = (meals: MealEntry[], columns: number) => {
  const rows: GalleryRow[] = [];
  let day: LocalDay | undefined;
  for (const meal of meals) {
    if (!day || !spanHolds(day, meal.time)) {
      day = dayOf(dateKeyAt(meal.time));
      rows.push({ kind: 'day', key: day.date, day });
    }
    const last = rows[rows.length - 1];
    if (last.kind === 'meals' && last.meals.length < columns) last.meals.push(meal);
    else rows.push({ kind: 'meals', key: meal.id, meals: [meal] });
  }
  return rows;
};
