import { PermissionDenied, QuotaReached } from '@/features/health/health.errors';
import type { CarbSample, HealthStore } from '@/features/health/health.types';
import type { Database, Sql } from '@/lib/database/database';
import type { MealEntry } from './meal.types';
import { readMealsById } from './meals.repository';

/**
 * A job says that a meal's sample at `time` may be wrong. It is stored with the edit and removed once the health store
 * agrees, so a kill or a refusal only delays it. Without `mayWrite`, it corrects only a sample that is already there.
 */
type CarbJob = { id: number; time: number; mayWrite: number };

export const queueCarbWrite = (sql: Sql, { id, time }: Pick<MealEntry, 'id' | 'time'>) =>
  sql.run('INSERT INTO carb_jobs (mealId, time, mayWrite) VALUES (?, ?, 1)', [id, time]);

const setSampleId = (sql: Sql, mealId: string, sampleId: string | null) =>
  sql.run('UPDATE meals SET healthCarbSampleId = ? WHERE id = ?', [sampleId, mealId]);

const iso = (time: number) => new Date(time).toISOString();

const agrees = (sample: CarbSample, { time, carbsG }: MealEntry) =>
  carbsG !== null && sample.time === time && Math.abs(sample.grams - carbsG) < 0.001;

/** Keeps the health store at one right sample per meal, or none. */
export const createCarbService = (database: Database, health: HealthStore) => {
  const findSamples = async (mealId: string, times: number[]) => {
    const found: CarbSample[] = [];
    for (const time of new Set(times)) found.push(...(await health.findCarbs(iso(time), mealId)));
    return found;
  };

  const runJobs = async (mealId: string) => {
    const jobs = await database.all<CarbJob>('SELECT * FROM carb_jobs WHERE mealId = ? ORDER BY id', [mealId]);
    if (!jobs.length) return;
    const meal = (await readMealsById(database, [mealId])).at(0);
    const found = await findSamples(
      mealId,
      [...jobs, ...(meal ? [meal] : [])].map(({ time }) => time),
    );
    const kept = meal && found.find((sample) => agrees(sample, meal));
    const writeOwed = jobs.some((job) => job.mayWrite);
    // Should a step below fail, only this shows that there was a sample to delete or replace.
    if (found.length && meal && (!meal.healthCarbSampleId || (meal.carbsG !== null && !writeOwed))) {
      await database.transaction(async (sql) => {
        await setSampleId(sql, mealId, meal.healthCarbSampleId ?? found[0].id);
        await sql.run('UPDATE carb_jobs SET mayWrite = 1 WHERE mealId = ?', [mealId]);
      });
    }

    for (const id of new Set([...found.map((sample) => sample.id), meal?.healthCarbSampleId])) {
      if (id && id !== kept?.id) await health.deleteSample(id);
    }
    let sampleId = kept?.id ?? null;
    if (!kept && meal?.carbsG != null && (writeOwed || found.length)) {
      sampleId = await health.writeCarbs(iso(meal.time), meal.carbsG, { mealId, version: meal.updatedAt });
    }

    await database.transaction(async (sql) => {
      await setSampleId(sql, mealId, sampleId);
      await sql.run('DELETE FROM carb_jobs WHERE mealId = ? AND id <= ?', [mealId, jobs[jobs.length - 1].id]);
    });
  };

  // One meal at a time, or two runs could each find no sample and each write one.
  let lastRun: Promise<unknown> = Promise.resolve();
  const runInTurn = (mealId: string) => {
    const run = lastRun.then(() => runJobs(mealId));
    lastRun = run.catch(() => {});
    return run;
  };

  const markFailed = (mealIds: string[]) =>
    database.run(
      "UPDATE carb_jobs SET state = 'failed' WHERE state = 'waiting' AND mealId IN (SELECT value FROM json_each(?))",
      [JSON.stringify(mealIds)],
    );

  // Under a refusal a search finds nothing, which must not pass for "no sample".
  const isRefused = () =>
    health.access().then(
      ({ write }) => write.carbs === 'denied',
      () => true,
    );

  return {
    /** Runs one meal's jobs, or all. What the health store fails stays queued. */
    async settle(onlyMealId?: string) {
      const queued = await database.all<{ mealId: string }>(
        `SELECT DISTINCT mealId FROM carb_jobs ${onlyMealId ? 'WHERE mealId = ?' : ''}`,
        onlyMealId ? [onlyMealId] : [],
      );
      if (!queued.length) return;
      const unsettled = new Set(queued.map(({ mealId }) => mealId));
      for (const mealId of (await isRefused()) ? [] : [...unsettled]) {
        try {
          await runInTurn(mealId);
          unsettled.delete(mealId);
        } catch (error) {
          if (error instanceof PermissionDenied || error instanceof QuotaReached) break;
        }
      }
      if (unsettled.size) await markFailed([...unsettled]);
    },

    /** A meal with no sample to write, and none known to delete, does not count. */
    async hasFailure() {
      const failed = await database.all(
        `SELECT 1 FROM carb_jobs JOIN meals ON meals.id = mealId
         WHERE state = 'failed' AND (healthCarbSampleId IS NOT NULL OR (mayWrite AND carbsG IS NOT NULL)) LIMIT 1`,
      );
      return failed.length > 0;
    },

    /** The jobs are still tried again. */
    dismissFailure: () => database.run("UPDATE carb_jobs SET state = 'dismissed' WHERE state = 'failed'"),
  };
};
