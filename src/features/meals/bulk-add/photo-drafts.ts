import { randomUUID } from 'expo-crypto';
import type { Photo } from '@/features/photos/photo.types';
import { mealTimeError } from '../meal.validation';

/** A photo on its way to being a meal. Its meal id is fixed now, so that confirming twice makes one meal. */
export type PhotoDraft = { mealId: string; photo: Photo; needsTime: boolean; time: number | null };

/** Adds each photo once. Those that need a time come first, then the rest, oldest first. */
export const withPhotos = (drafts: PhotoDraft[], photos: Photo[], now: number) => {
  const byPhoto = new Map(drafts.map((draft) => [draft.photo.id, draft]));
  for (const photo of photos) {
    // A capture time in the future, or before 1970, comes from a wrong camera clock.
    const time = photo.takenAt !== null && !mealTimeError(photo.takenAt, now) ? photo.takenAt : null;
    if (!byPhoto.has(photo.id)) byPhoto.set(photo.id, { mealId: randomUUID(), photo, needsTime: time === null, time });
  }
  const place = ({ needsTime, time }: PhotoDraft) => (needsTime || time === null ? Number.MIN_SAFE_INTEGER : time);
  return [...byPhoto.values()].sort((a, b) => place(a) - place(b));
};
