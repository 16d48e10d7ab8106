import { SECOND } from '@/lib/time/span';
import type { HealthStore } from './health.types';

/** A store's search for one meal's samples, from its listing. */
export const findCarbsIn =
  (listCarbs: HealthStore['listCarbs']): HealthStore['findCarbs'] =>
  async (timeISO, mealId) => {
    const time = Date.parse(timeISO);
    // HealthKit keeps a time as a fraction of a second, so it can come back a millisecond off.
    return (await listCarbs({ from: time - SECOND, to: time + SECOND })).filter((sample) => sample.mealId === mealId);
  };
