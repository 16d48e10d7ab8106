import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { least } from 'd3-array';
import { usePhotoLibrary } from '@/features/photos/photos.context';
import { useDatabase } from '@/lib/database/database';
import { MINUTE } from '@/lib/time/span';
import { readMealsBetween } from '../meals.repository';
import { MEAL_QUERIES } from '../meals.vm';
import { findPhotosInMeals } from '../photo-meals';
import type { MealEditor } from './editor.vm';

const REACH = 15 * MINUTE;

/** A stored meal that a new one may repeat: the one with its photo, or else the nearest within 15 minutes. */
export const useTwinMeal = ({ mealId, photo, fields: { time } }: MealEditor, isNew: boolean) => {
  const database = useDatabase();
  const library = usePhotoLibrary();
  return useQuery({
    queryKey: [MEAL_QUERIES, 'twin', mealId, time, photo],
    queryFn: async () => {
      const withPhoto = photo && (await findPhotosInMeals(database, library, [photo])).get(photo.id);
      if (withPhoto && withPhoto.id !== mealId) return { meal: withPhoto, sharesPhoto: true };
      const near = await readMealsBetween(database, { from: time - REACH, to: time + REACH + 1 });
      const others = near.filter(({ id }) => id !== mealId);
      const meal = least(others, (other) => Math.abs(other.time - time));
      return meal ? { meal, sharesPhoto: false } : null;
    },
    enabled: isNew,
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
};

export type TwinMeal = NonNullable<ReturnType<typeof useTwinMeal>>;
