import type { PropsWithChildren } from 'react';
import { useHealthStore } from '@/features/health/health.context';
import { MealServiceContext, openMealService } from '@/features/meals/meals.service';
import { useMealUpkeep } from '@/features/meals/meals.vm';
import { PhotoLibraryContext } from '@/features/photos/photos.context';
import { openPhotoLibrary } from '@/features/photos/photos.platform';
import { useRefreshPhotos } from '@/features/photos/photos.vm';
import { useDatabase } from '@/lib/database/database';
import { useOnForeground } from '@/lib/foreground';
import { useOpened } from '@/lib/service-context';

export const MealsProvider = ({ children }: PropsWithChildren) => {
  const database = useDatabase();
  const health = useHealthStore();
  const meals = useOpened('meals', () => openMealService({ database, health }));
  const photos = useOpened('photos', () => openPhotoLibrary(database));
  useMealUpkeep(meals);
  useOnForeground(useRefreshPhotos());
  if (!meals || !photos) return null;
  return (
    <MealServiceContext value={meals}>
      <PhotoLibraryContext value={photos}>{children}</PhotoLibraryContext>
    </MealServiceContext>
  );
};
