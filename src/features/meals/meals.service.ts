import type { HealthStore } from '@/features/health/health.types';
import type { Photo } from '@/features/photos/photo.types';
import type { Database, Sql } from '@/lib/database/database';
import { createServiceContext } from '@/lib/service-context';
import { createSignal } from '@/lib/signal';
import { queueCarbWrite } from './carbs/carbs.repository';
import { createCarbService } from './carbs/carbs.service';
import { CLEARED, isSameContent } from './meal-content';
import { photoFields } from './meal-photo';
import type { MealContent, MealEntry, MealVersion } from './meal.types';
import { countMeals, markPhotosPickedHere, putMeals, readAllMeals, readMealsById } from './meals.repository';
import { migrateMeals } from './meals.schema';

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

  const afterChange = () => {
    changed.emit();
    void carbs.settle();
  };

  const commit = async (work: (sql: Sql) => Promise<unknown>) => {
    await database.transaction(work);
    afterChange();
    editedHere.emit();
  };

  const editOne = (id: string, work: (sql: Sql, previous?: MealEntry) => Promise<unknown>) =>
    commit(async (sql) => work(sql, (await readMealsById(sql, [id])).at(0)));

  const keepIfUnseen = async (sql: Sql, previous?: MealEntry, opened?: MealContent) => {
    if (previous && !previous.deleted && opened && !isSameContent(previous, opened)) {
      await keepOverwritten?.(sql, previous);
    }
  };

  return {
    /** Creates or changes the meal with that id. Saving what is already stored changes nothing. */
    save: (id: string, content: MealContent, { opened, photoPickedHere }: SaveFacts = {}) =>
      editOne(id, async (sql, previous) => {
        if (photoPickedHere) await markPhotosPickedHere(sql, [{ id, ...content }]);
        // An untouched form must not undo what a sync brought meanwhile.
        if (previous && opened && isSameContent(opened, content)) return;
        if (previous && !previous.deleted && isSameContent(previous, content)) return;
        await keepIfUnseen(sql, previous, opened);
        await write(sql, id, content, previous);
      }),

    /**
     * Makes the content that `choose` gives, if any, the newest edit of a meal, even one that is deleted or gone.
     * `choose` runs in the same transaction, and is handed the version in use.
     */
    replace: (id: string, choose: (sql: Sql, inUse?: MealEntry) => Promise<MealContent | null>) =>
      editOne(id, async (sql, previous) => {
        const content = await choose(sql, previous?.deleted ? undefined : previous);
        if (content) await write(sql, id, content, previous);
      }),

    /** Makes a meal of each photo, all or none. */
    addPhotos: (additions: { mealId: string; photo: Photo; time: number }[]) =>
      commit(async (sql) => {
        const meals = additions.map(({ mealId, photo, time }) =>
          edited(mealId, { ...CLEARED, time, ...photoFields(photo) }),
        );
        await putMeals(sql, meals);
        await markPhotosPickedHere(sql, meals);
      }),

    /** `opened` is what the meal held when its editor opened. */
    remove: (id: string, opened?: MealContent) =>
      editOne(id, async (sql, previous) => {
        await keepIfUnseen(sql, previous, opened);
        await bury(sql, previous ? [previous] : []);
      }),

    /** Deletes those meals, all or none. An unknown id is passed over. */
    removeMany: (ids: readonly string[]) => commit(async (sql) => bury(sql, await readMealsById(sql, ids))),

    removeAll: () => commit(async (sql) => bury(sql, await readAllMeals(sql))),

    count: () => countMeals(database),

    /** Call after storing pulled entries with `putMeals`. Refreshes the screens, and has carb samples corrected. */
    afterPull: afterChange,

    /** Carb samples follow each change in the background. */
    carbs,

    onChange: changed.listen,
    onLocalEdit: editedHere.listen,
    /** `keep` runs inside a save or delete that replaces a version which arrived while the editor was open. */
    onUnseenOverwrite(keep: KeepOverwritten) {
      keepOverwritten = keep;
    },
  };
};

export type MealService = Awaited<ReturnType<typeof openMealService>>;

export const [MealServiceContext, useMealService] = createServiceContext<MealService>('The meal service');
