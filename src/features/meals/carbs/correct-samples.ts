import { group } from 'd3-array';
import type { CarbSample, HealthStore } from '@/features/health/health.types';
import { isoTime } from '@/features/health/time-range';
import type { Database } from '@/lib/database/database';
import { withDeadline } from '@/lib/deadline';
import { SECOND, widenSpan } from '@/lib/time/span';
import {
  finishJobs,
  forgetRemovals,
  quietenJobs,
  readCarbWork,
  rememberRemovals,
  setSampleIds,
  type CarbWork,
} from './carbs.repository';

/** Waits for one call to the health store, but not for ever. */
export const askHealth = <Result>(call: Promise<Result>) => withDeadline(call, 30 * SECOND);

const agrees = (sample: CarbSample, { wanted }: CarbWork) =>
  wanted !== null && sample.time === wanted.time && Math.abs(sample.grams - wanted.grams) < 0.001;

/** Which of a meal's samples stays, and which go. Where a search is refused, the stored id is all there is to go by. */
const planFor = (work: CarbWork, found: CarbSample[], canSearch: boolean) => {
  const keptId = found.find((sample) => agrees(sample, work))?.id ?? null;
  const ids = new Set([work.sampleId, ...found.map(({ id }) => id)].filter((id) => id !== null));
  return {
    ...work,
    sampleId: [...ids].at(0) ?? null,
    mayWrite: work.mayWrite || (canSearch ? found.length > 0 : ids.size > 0),
    keptId,
    wrongIds: [...ids].filter((id) => id !== keptId),
  };
};

/** Gives the function that leaves each of some meals with one right sample, or none. It says whether that is final. */
export const createSampleCorrector = (database: Database, health: HealthStore) => {
  // A write or delete that has not answered may yet land, so its meals keep their jobs.
  const unanswered = new Set<string[]>();
  const isInDoubt = ({ mealId }: CarbWork) => [...unanswered].some((mealIds) => mealIds.includes(mealId));
  const change = <Result>(works: CarbWork[], call: Promise<Result>) => {
    const mealIds = works.map(({ mealId }) => mealId);
    unanswered.add(mealIds);
    return askHealth(call.finally(() => unanswered.delete(mealIds)));
  };

  // One meal's times can lie years apart, and a listing would read every app's carbs between them.
  const search = async (works: CarbWork[]) => {
    const times = works.flatMap((work) => work.times);
    if (works.length > 1)
      return health.listCarbs(widenSpan({ from: Math.min(...times), to: Math.max(...times) }, SECOND));
    return (await Promise.all(times.map((time) => health.findCarbs(isoTime(time), works[0].mealId)))).flat();
  };

  const write = (work: CarbWork) => {
    const { mealId, wanted, mayWrite } = work;
    if (!wanted || !mayWrite) return null;
    return change([work], health.writeCarbs(isoTime(wanted.time), wanted.grams, { mealId, version: wanted.version }));
  };

  return async (mealIds: string[], canSearch: boolean) => {
    const works = await readCarbWork(database, mealIds);
    const doubtful = works.filter(isInDoubt);
    const found = group(await askHealth(search(works)), ({ mealId }) => mealId);
    const plans = works.map((work) => planFor(work, found.get(work.mealId) ?? [], canSearch));

    const losing = plans.filter(({ wrongIds }) => wrongIds.length);
    if (losing.length) {
      // Should a step below fail, only this shows that there was a sample to delete or replace.
      await database.transaction(async (sql) => {
        await setSampleIds(sql, losing);
        await rememberRemovals(
          sql,
          losing.filter(({ mayWrite }) => mayWrite),
        );
      });
      await change(losing, health.deleteSample(...losing.flatMap(({ wrongIds }) => wrongIds)));
    }
    for (const plan of plans) plan.sampleId = plan.keptId ?? (await write(plan));

    return database.transaction(async (sql) => {
      await setSampleIds(sql, plans);
      await forgetRemovals(
        sql,
        plans.filter(({ sampleId }) => sampleId),
      );
      await rememberRemovals(
        sql,
        plans.filter(({ sampleId, mayWrite }) => mayWrite && !sampleId),
      );
      await finishJobs(
        sql,
        works.filter((work) => !doubtful.includes(work)),
      );
      await quietenJobs(sql, doubtful);
      return doubtful.length === 0;
    });
  };
};
