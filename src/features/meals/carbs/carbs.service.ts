import { PermissionDenied, QuotaReached } from '@/features/health/health.errors';
import type { HealthStore } from '@/features/health/health.types';
import { inBatches } from '@/lib/arrays';
import type { Database } from '@/lib/database/database';
import { NoAnswer } from '@/lib/deadline';
import { createScheduler, type NextRun } from '@/lib/scheduler';
import { createSignal } from '@/lib/signal';
import { dismissFailedJobs, markJobsFailed, readCarbFailures, readQueuedMeals } from './carbs.repository';
import { askHealth, createSampleCorrector } from './correct-samples';

const DELETES_AT_ONCE = 500;

const stopsEveryMeal = (error: unknown) =>
  error instanceof PermissionDenied || error instanceof QuotaReached || error instanceof NoAnswer;

/** Works through the queued carbs in the background, so that nothing else waits for the health store. */
export const createCarbService = (database: Database, health: HealthStore) => {
  const correct = createSampleCorrector(database, health);
  const failuresChanged = createSignal();

  // Under a refusal a search finds nothing, which must not pass for "no sample".
  const readAccess = () =>
    askHealth(health.access()).then(
      ({ read, write }) => ({ canChange: write.carbs !== 'denied', canSearch: read.carbs !== 'denied' }),
      () => ({ canChange: false, canSearch: false }),
    );

  const runQueue = async (): Promise<NextRun> => {
    const queued = await readQueuedMeals(database);
    if (!queued.length) return 'on-request';
    const idsWhere = (hasCarbs: boolean) =>
      queued.filter((meal) => Boolean(meal.hasCarbs) === hasCarbs).map(({ mealId }) => mealId);
    // A meal with carbs goes alone, so that one which the store will not take holds up no other.
    const left = new Set([...inBatches(idsWhere(false), DELETES_AT_ONCE), ...inBatches(idsWhere(true), 1)]);
    const { canChange, canSearch } = await readAccess();
    let inDoubt = false;
    for (const mealIds of canChange ? [...left] : []) {
      try {
        if (!(await correct(mealIds, canSearch))) inDoubt = true;
        left.delete(mealIds);
      } catch (error) {
        if (stopsEveryMeal(error)) break;
      }
    }
    if (left.size) await markJobsFailed(database, [...left].flat());
    failuresChanged.emit();
    return left.size || inDoubt ? 'retry' : 'on-request';
  };
  const scheduler = createScheduler(runQueue);

  return {
    /** Tries all that is queued. It never throws: what fails stays queued. */
    settle: scheduler.request,
    /** Tries now, and again for as long as anything fails. Gives the function that stops it. */
    start: () => scheduler.start(0),
    canReachStore: async () => (await readAccess()).canChange,
    failures: () => readCarbFailures(database),
    /** The jobs are still tried again. */
    dismissFailures: () => dismissFailedJobs(database).then(failuresChanged.emit),
    onFailuresChange: failuresChanged.listen,
  };
};
