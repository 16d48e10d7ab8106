import type { Photo } from '@/features/photos/photo.types';
import type { MealContent } from './meal.types';

export const photoOf = ({ photoAssetId, photoTakenAt }: MealContent): Photo | null =>
  photoAssetId === null ? null : { id: photoAssetId, takenAt: photoTakenAt };

export const photoFields = (photo: Photo | null) => ({
  photoAssetId: photo?.id ?? null,
  photoTakenAt: photo?.takenAt ?? null,
});
