import type { HealthStore } from '@/features/health/health.types';
import type { Photo } from '@/features/photos/photo.types';
import type { Database, Sql } from '@/lib/database/database';
import { createServiceContext } from '@/lib/service-context';
import { createCarbService, queueCarbWrite } from './carbs.service';
import { photoFields } from './meal-photo';
import type { MealContent, MealEntry, MealVersion } from './meal.types';
import { countMeals, markPhotosPickedHere, putMeals, readAllMeals, readMealsById } from './meals.repository';
import { migrateMeals } from './meals.schema';

const CLEARED = { readingId: null, photoAssetId: null, photoTakenAt: null, note: '', carbsG: null };
const CONTENT_FIELDS = ['time', 'readingId', 'photoAssetId', 'photoTakenAt', 'note', 'carbsG'] as const;

export const isSameContent = (a: MealContent, b: MealContent) => CONTENT_FIELDS.every((field) => a[field] === b[field]);

const createSignal = () => {
  const listeners = new Set<() => void>();
  return {
    emit: () => listeners.forEach((listener) => listener()),
    /** Gives the function that stops listening. */
    listen: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};

type SaveFacts = {
  /** What the meal held when its editor opened. */
  opened?: MealContent;
  photoPickedHere?: boolean;
};

type KeepOverwritten = (sql: Sql, overwritten: MealEntry) => Promise<unknown>;

type MealServiceParts = { database: Database; health: HealthStore; now?: () => number };

export const openMealService = async ({ database, health, now = Date.now }: MealServiceParts) => {
  await migrateMeals(database);
  const carbs = createCarbService(database, health);
  const changed = createSignal();
  const editedHere = createSignal();
  let keepOverwritten: KeepOverwritten | undefined;

  /** An edit is stamped later than the version it edits, whatever the clock says. */
  const edited = (id: string, content: MealContent, previous?: MealEntry): MealVersion => ({
    ...content,
    id,
    createdAt: previous?.createdAt ?? now(),
    updatedAt: Math.max(now(), (previous?.updatedAt ?? 0) + 1),
    deleted: false,
    syncState: 'pending',
  });

  // A tombstone keeps its time, which finding the carb sample needs.
  const bury = (sql: Sql, meals: MealEntry[]) =>
    putMeals(
      sql,
      meals
        .filter((meal) => !meal.deleted)
        .map((meal) => ({ ...edited(meal.id, { ...CLEARED, time: meal.time }, meal), deleted: true })),
    );

  const write = async (sql: Sql, id: string, content: MealContent, previous?: MealEntry) => {
    await putMeals(sql, [edited(id, content, previous)]);
    const carbsChanged = content.carbsG !== previous?.carbsG || content.time !== previous.time;
    if (content.carbsG !== null && carbsChanged) await queueCarbWrite(sql, { id, time: content.time });
  };

  const settleCarbs = async (mealId?: string) => {
    // The meal is stored and its jobs stay queued, so this failing is not the edit failing.
    await carbs.settle(mealId).catch(() => {});
    changed.emit();
  };

  const commit = async <Result>(work: (sql: Sql) => Promise<Result>) => {
    const result = await database.transaction(work);
    changed.emit();
    editedHere.emit();
    return result;
  };

  const editOne = async (id: string, work: (sql: Sql, previous?: MealEntry) => Promise<unknown>) => {
    await commit(async (sql) => work(sql, (await readMealsById(sql, [id])).at(0)));
    await settleCarbs(id);
  };

  const remove = (id: string) => editOne(id, (sql, previous) => bury(sql, previous ? [previous] : []));

  return {
    /** Creates or changes the meal with that id. Saving what is already stored changes nothing. */
    save: (id: string, content: MealContent, { opened, photoPickedHere }: SaveFacts = {}) =>
      editOne(id, async (sql, previous) => {
        if (photoPickedHere) await markPhotosPickedHere(sql, [{ id, ...content }]);
        // An untouched form must not undo what a sync brought meanwhile.
        if (previous && opened && isSameContent(opened, content)) return;
        if (previous && !previous.deleted) {
          if (isSameContent(previous, content)) return;
          if (opened && !isSameContent(previous, opened)) await keepOverwritten?.(sql, previous);
        }
        await write(sql, id, content, previous);
      }),

    /** Makes a version the newest edit of its meal, even one that is deleted or gone. */
    restore: (version: MealContent & Pick<MealEntry, 'id' | 'deleted'>) =>
      version.deleted
        ? remove(version.id)
        : editOne(version.id, (sql, previous) => write(sql, version.id, version, previous)),

    /** Makes a meal of each photo, all or none. */
    addPhotos: (additions: { mealId: string; photo: Photo; time: number }[]) =>
      commit(async (sql) => {
        const meals = additions.map(({ mealId, photo, time }) =>
          edited(mealId, { ...CLEARED, time, ...photoFields(photo) }),
        );
        await putMeals(sql, meals);
        await markPhotosPickedHere(sql, meals);
      }),

    remove,

    /** Deletes those meals, all or none. An unknown id is passed over. */
    async removeMany(ids: readonly string[]) {
      await commit(async (sql) => bury(sql, await readMealsById(sql, ids)));
      await settleCarbs();
    },

    /** Deletes every meal, with its carb sample. */
    async removeAll() {
      await commit(async (sql) => bury(sql, await readAllMeals(sql)));
      await settleCarbs();
    },

    count: () => countMeals(database),

    /** Call after storing pulled entries with `putMeals`. Refreshes the screens and corrects carb samples. */
    async afterPull() {
      changed.emit();
      await settleCarbs();
    },

    retryCarbs: () => settleCarbs(),
    hasCarbFailure: carbs.hasFailure,
    dismissCarbFailure: () => carbs.dismissFailure().then(changed.emit),

    onChange: changed.listen,
    onLocalEdit: editedHere.listen,
    /** `keep` runs inside a save that replaces a version which arrived while the editor was open. */
    onUnseenOverwrite(keep: KeepOverwritten) {
      keepOverwritten = keep;
    },
  };
};

export type MealService = Awaited<ReturnType<typeof openMealService>>;

export const [MealServiceContext, useMealService] = createServiceContext<MealService>('The meal service');
