import type { Sql } from '@/lib/database/database';
import type { MealEntry } from '../meal.types';

// A row of `carb_jobs` says that a meal's sample at a time may be wrong. It is stored with the edit and removed once
// the health store agrees, so a kill or a refusal only delays it. `removed_carbs` names the meals whose sample this
// device took away, and writes again should their carbs come back.

/** What is queued for one meal, beside what the meal holds now. */
export type CarbWork = {
  mealId: string;
  lastJob: number;
  /** Every time at which it may have a sample. */
  times: number[];
  /** False where only a sample that is already there may be corrected. */
  mayWrite: boolean;
  sampleId: string | null;
  wanted: { time: number; grams: number; version: number } | null;
};

type WorkRow = Pick<CarbWork, 'mealId' | 'lastJob' | 'sampleId'> & {
  jobTimes: string;
  mayWrite: number;
  time: number;
  grams: number | null;
  version: number;
};

/** `unwritten`: the store lacks a meal's present carbs. `undeleted`: it still holds carbs that were deleted here. */
export type CarbFailure = 'unwritten' | 'undeleted';

const AMONG = 'IN (SELECT value FROM json_each(?))';

const idsOf = (works: readonly CarbWork[]) => [JSON.stringify(works.map(({ mealId }) => mealId))];

export const queueCarbWrite = (sql: Sql, { id, time }: Pick<MealEntry, 'id' | 'time'>) =>
  sql.run('INSERT INTO carb_jobs (mealId, time, mayWrite) VALUES (?, ?, 1)', [id, time]);

/** The meals that have jobs, latest first. */
export const readQueuedMeals = (sql: Sql) =>
  sql.all<{ mealId: string; hasCarbs: number }>(
    `SELECT mealId, carbsG IS NOT NULL AS hasCarbs FROM carb_jobs LEFT JOIN meals ON meals.id = mealId
     GROUP BY mealId ORDER BY max(carb_jobs.time) DESC`,
  );

export const readCarbWork = async (sql: Sql, mealIds: readonly string[]) => {
  const rows = await sql.all<WorkRow>(
    `SELECT mealId, max(jobs.id) AS lastJob, json_group_array(jobs.time) AS jobTimes,
            max(mayWrite) OR mealId IN removed_carbs AS mayWrite, healthCarbSampleId AS sampleId,
            coalesce(meals.time, jobs.time) AS time, carbsG AS grams, updatedAt AS version
     FROM carb_jobs AS jobs LEFT JOIN meals ON meals.id = mealId WHERE mealId ${AMONG} GROUP BY mealId`,
    [JSON.stringify(mealIds)],
  );
  return rows.map(({ jobTimes, mayWrite, time, grams, version, ...rest }): CarbWork => ({
    ...rest,
    times: [...new Set([time, ...(JSON.parse(jobTimes) as number[])])],
    mayWrite: Boolean(mayWrite),
    wanted: grams === null ? null : { time, grams, version },
  }));
};

export const setSampleIds = (sql: Sql, works: readonly CarbWork[]) =>
  sql.run('UPDATE meals SET healthCarbSampleId = value ->> 1 FROM json_each(?) WHERE meals.id = value ->> 0', [
    JSON.stringify(works.map(({ mealId, sampleId }) => [mealId, sampleId])),
  ]);

export const rememberRemovals = (sql: Sql, works: readonly CarbWork[]) =>
  sql.run('INSERT OR IGNORE INTO removed_carbs SELECT value FROM json_each(?)', idsOf(works));

export const forgetRemovals = (sql: Sql, works: readonly CarbWork[]) =>
  sql.run(`DELETE FROM removed_carbs WHERE mealId ${AMONG}`, idsOf(works));

// A job that was queued after the work was read is left as it is.
const changeJobs = (change: string) => async (sql: Sql, works: readonly CarbWork[]) => {
  if (!works.length) return;
  const lastJob = Math.max(...works.map((work) => work.lastJob));
  await sql.run(`${change} WHERE mealId ${AMONG} AND id <= ?`, [...idsOf(works), lastJob]);
};

export const finishJobs = changeJobs('DELETE FROM carb_jobs');

/** The jobs run again, but show no failure. */
export const quietenJobs = changeJobs("UPDATE carb_jobs SET state = 'dismissed'");

export const markJobsFailed = (sql: Sql, mealIds: readonly string[]) =>
  sql.run(`UPDATE carb_jobs SET state = 'failed' WHERE state = 'waiting' AND mealId ${AMONG}`, [
    JSON.stringify(mealIds),
  ]);

export const dismissFailedJobs = (sql: Sql) =>
  sql.run("UPDATE carb_jobs SET state = 'dismissed' WHERE state = 'failed'");

/** A meal with no sample to write, and none known to delete, does not count. */
export const readCarbFailures = async (sql: Sql) => {
  const rows = await sql.all<{ failure: CarbFailure }>(
    `SELECT DISTINCT iif(carbsG IS NULL, 'undeleted', 'unwritten') AS failure
     FROM carb_jobs JOIN meals ON meals.id = mealId
     WHERE state = 'failed'
       AND (healthCarbSampleId IS NOT NULL OR (carbsG IS NOT NULL AND (mayWrite OR mealId IN removed_carbs)))
     ORDER BY failure DESC`,
  );
  return rows.map(({ failure }) => failure);
};
