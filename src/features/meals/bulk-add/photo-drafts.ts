import { randomUUID } from 'expo-crypto';
import { locatePhoto } from '@/features/photos/locate';
import type { Photo, PhotoLibrary } from '@/features/photos/photo.types';
import type { Database } from '@/lib/database/database';
import { photoOf } from '../meal-photo';
import { readMealsWithLikePhoto, wasPhotoPickedHere } from '../meals.repository';

/** A photo on its way to being a meal. Its meal id is fixed now, so that confirming twice makes one meal. */
export type PhotoDraft = { mealId: string; photo: Photo; needsTime: boolean; time: number | null };

/** The ids of those photos that a meal already shows, whichever device added it. */
export const findPhotosInMeals = async (database: Database, library: PhotoLibrary, photos: Photo[]) => {
  const shown = new Set<string>();
  for (const meal of await readMealsWithLikePhoto(database, photos)) {
    const stored = photoOf(meal);
    const here = stored && (await locatePhoto(library, stored, await wasPhotoPickedHere(database, meal.id, stored.id)));
    if (here) shown.add(here.id);
  }
  return shown;
};

/** Adds each photo once. Those that need a time come first, then the rest, oldest first. */
export const withPhotos = (drafts: PhotoDraft[], photos: Photo[], now: number) => {
  const byPhoto = new Map(drafts.map((draft) => [draft.photo.id, draft]));
  for (const photo of photos) {
    // A capture time in the future comes from a wrong camera clock.
    const time = photo.takenAt !== null && photo.takenAt <= now ? photo.takenAt : null;
    if (!byPhoto.has(photo.id)) byPhoto.set(photo.id, { mealId: randomUUID(), photo, needsTime: time === null, time });
  }
  const place = ({ needsTime, time }: PhotoDraft) => (needsTime || time === null ? Number.MIN_SAFE_INTEGER : time);
  return [...byPhoto.values()].sort((a, b) => place(a) - place(b));
};
