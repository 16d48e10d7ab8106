import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { showPassingNote } from '@/components/PassingNote';
import type { Photo } from '@/features/photos/photo.types';
import { useDatabase } from '@/lib/database/database';
import { explain } from '@/lib/errors';
import { listLabel } from '@/lib/locale/lists';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { decimalLabel } from '@/lib/locale/numbers';
import { CLEARED } from '../meal-content';
import { isSamePhoto, photoFields, photoOf } from '../meal-photo';
import type { MealContent, MealEntry } from '../meal.types';
import { checkMealFields, type MealErrors, type MealFields } from '../meal.validation';
import { readMealsById } from '../meals.repository';
import { useMealService } from '../meals.service';

/** Read once, so that a sync does not change the form under the person's hands. Null if the meal is gone. */
export const useMealToEdit = (id: string) => {
  const database = useDatabase();
  return useQuery({
    queryKey: ['meal-to-edit', id],
    queryFn: async () => (await readMealsById(database, [id])).find((meal) => !meal.deleted) ?? null,
    gcTime: 0,
  });
};

/** A stored meal, or a new one with no id yet. */
export type OpenedMeal = MealContent & Partial<Pick<MealEntry, 'id'>>;

export const newMealAt = (time: number, readingId: string | null = null): OpenedMeal => ({
  ...CLEARED,
  time: Math.round(time),
  readingId,
});

export const useMealEditor = (opened: OpenedMeal) => {
  const service = useMealService();
  const locale = usePhoneLocale();
  // Fixed for the form's life, so that two taps on Save make one meal.
  const [mealId] = useState(() => opened.id ?? randomUUID());
  const [initial] = useState<MealFields>({
    time: opened.time,
    note: opened.note,
    carbs: opened.carbsG === null ? '' : decimalLabel(opened.carbsG, locale),
  });
  const [fields, setFields] = useState(initial);
  const [errors, setErrors] = useState<MealErrors>({});
  const [picked, setPicked] = useState<Photo | null>();
  const photo = picked === undefined ? photoOf(opened) : picked;
  const readingId = fields.time === opened.time ? opened.readingId : null;

  const saving = useMutation({
    mutationFn: (content: MealContent) => service.save(mealId, content, { opened, photoPickedHere: Boolean(picked) }),
    onSuccess: () => showPassingNote('Meal saved'),
  });
  const deleting = useMutation({
    mutationFn: () => service.remove(mealId, opened),
    onSuccess: () => showPassingNote('Meal deleted'),
  });

  const describeFailure = () => {
    if (errors.content) return `Not saved. ${errors.content}`;
    // The fields themselves may be scrolled out of sight.
    const wrong = Object.entries(errors).flatMap(([name, error]) => (error ? [name] : []));
    if (wrong.length) return `Not saved. Check the ${listLabel(wrong)}.`;
    if (saving.error) return `The meal was not saved; what you entered is still here. ${explain(saving.error)}`;
    return deleting.error && `The meal was not deleted. ${explain(deleting.error)}`;
  };

  return {
    mealId,
    fields,
    errors,
    readingId,
    photo,
    photoIsNew: Boolean(picked),
    failure: describeFailure(),
    isSaving: saving.isPending,
    /** It stays true after a success, while the editor closes. */
    busy: [saving, deleting].some(({ isPending, isSuccess }) => isPending || isSuccess),
    changed:
      fields.time !== initial.time ||
      fields.note !== initial.note ||
      fields.carbs !== initial.carbs ||
      !isSamePhoto(photo, photoOf(opened)),

    setPhoto(chosen: Photo | null) {
      setPicked(chosen);
      setErrors((current) => ({ ...current, content: undefined }));
    },
    setField<Name extends keyof MealFields>(name: Name, value: MealFields[Name]) {
      setFields((current) => ({ ...current, [name]: value }));
      setErrors((current) => ({ ...current, [name]: undefined, content: undefined }));
    },

    save(onSaved: (time: number) => void) {
      const { value, errors: found } = checkMealFields(fields, {
        // A sensor's clock may have put the tapped reading ahead of ours.
        now: Math.max(Date.now(), opened.time),
        hasPhoto: photo !== null,
        storedTime: opened.id ? opened.time : undefined,
      });
      setErrors(found);
      if (!value) return;
      saving.mutate({ ...value, readingId, ...photoFields(photo) }, { onSuccess: () => onSaved(value.time) });
    },

    remove(onDeleted: () => void) {
      saving.reset();
      setErrors({});
      deleting.mutate(undefined, { onSuccess: onDeleted });
    },
  };
};

export type MealEditor = ReturnType<typeof useMealEditor>;
