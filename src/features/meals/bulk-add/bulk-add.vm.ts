import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showPassingNote } from '@/components/PassingNote';
import type { Photo } from '@/features/photos/photo.types';
import { usePhotoLibrary } from '@/features/photos/photos.context';
import { useDatabase } from '@/lib/database/database';
import { explain } from '@/lib/errors';
import { refreshClock, useClock } from '@/lib/time/clock.store';
import { mealTimeError } from '../meal.validation';
import { useMealService } from '../meals.service';
import { findPhotosInMeals } from '../photo-meals';
import { withPhotos, type PhotoDraft } from './photo-drafts';

export const useBulkAdd = () => {
  const database = useDatabase();
  const library = usePhotoLibrary();
  const service = useMealService();
  const [drafts, setDrafts] = useState<PhotoDraft[]>([]);
  const now = useClock((clock) => clock.now);

  const screening = useMutation({
    mutationFn: async (photos: Photo[]) => {
      const inMeals = await findPhotosInMeals(database, library, photos);
      const fresh = photos.filter(({ id }) => !inMeals.has(id));
      refreshClock();
      setDrafts((current) => withPhotos(current, fresh, useClock.getState().now));
      return photos.length - fresh.length;
    },
  });

  const timed = drafts.flatMap(({ time, ...draft }) =>
    time === null || mealTimeError(time, now) ? [] : [{ ...draft, time }],
  );

  const adding = useMutation({
    mutationFn: async () => {
      // A sync may have brought some of them since the preview.
      const photos = timed.map(({ photo }) => photo);
      const inMeals = await findPhotosInMeals(database, library, photos);
      await service.addPhotos(timed.filter(({ photo }) => !inMeals.has(photo.id)));
    },
    onSuccess: () => showPassingNote('Added to the gallery'),
  });
  const error = adding.error ?? screening.error;

  return {
    drafts,
    /** How many of the photos chosen last were left out, being meals already. */
    alreadyMeals: screening.data ?? 0,
    untimed: drafts.length - timed.length,
    failure: error && `No meal was added. ${explain(error)}`,
    busy: adding.isPending || adding.isSuccess || screening.isPending,

    addPhotos: (photos: Photo[]) => screening.mutate(photos),
    drop: (mealId: string) => setDrafts((current) => current.filter((draft) => draft.mealId !== mealId)),
    setTime(mealId: string, time: number) {
      refreshClock();
      setDrafts((current) => current.map((draft) => (draft.mealId === mealId ? { ...draft, time } : draft)));
    },
    confirm: (onAdded: () => void) => adding.mutate(undefined, { onSuccess: onAdded }),
  };
};

export type BulkAdd = ReturnType<typeof useBulkAdd>;
