import { locatePhoto } from '@/features/photos/locate';
import type { Photo, PhotoLibrary } from '@/features/photos/photo.types';
import type { Database } from '@/lib/database/database';
import { photoOf } from './meal-photo';
import type { MealEntry } from './meal.types';
import { readMealsWithLikePhoto, wasPhotoPickedHere } from './meals.repository';

/** By photo id, a meal that already shows that photo, whichever device added it. */
export const findPhotosInMeals = async (database: Database, library: PhotoLibrary, photos: Photo[]) => {
  const shown = new Map<string, MealEntry>();
  for (const meal of await readMealsWithLikePhoto(database, photos)) {
    const stored = photoOf(meal);
    const here = stored && (await locatePhoto(library, stored, await wasPhotoPickedHere(database, meal.id, stored.id)));
    if (here) shown.set(here.id, meal);
  }
  return shown;
};
