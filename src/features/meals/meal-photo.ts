import type { Photo } from '@/features/photos/photo.types';
import type { MealContent } from './meal.types';

export const photoOf = ({ photoAssetId, photoTakenAt }: MealContent): Photo | null =>
  photoAssetId === null ? null : { id: photoAssetId, takenAt: photoTakenAt };

/** On another device the same id may be another photo, so the capture time counts too. */
export const isSamePhoto = (a: Photo | null, b: Photo | null) => a?.id === b?.id && a?.takenAt === b?.takenAt;

export const photoFields = (photo: Photo | null) => ({
  photoAssetId: photo?.id ?? null,
  photoTakenAt: photo?.takenAt ?? null,
});
