import { aggregateRecord } from 'react-native-health-connect';
import type { Workout } from '@/features/activity/activity.types';
import { DAY } from '@/lib/time/span';
import { callHealthConnect, readGrants, toRead } from './client';
import { rangeFilter } from './pages';

const CALORIES = 'ActiveCaloriesBurned';
/** A watch may hand over its calories well after the workout. */
const SETTLES_AFTER = 2 * DAY;

const sumCalories = async ({ start, end }: Workout) => {
  const { ACTIVE_CALORIES_TOTAL } = await callHealthConnect(toRead(CALORIES), () =>
    aggregateRecord({ recordType: CALORIES, timeRangeFilter: rangeFilter({ from: start, to: end }) }),
  );
  return ACTIVE_CALORIES_TOTAL.inKilocalories || null;
};

/**
 * A workout record has no energy: it takes a call for each, out of the quota. Settled answers are kept, so that a long
 * export which meets the quota gets further on its next try.
 */
export const createEnergyFiller = () => {
  const settled = new Map<string, number | null>();
  return async (workouts: Workout[]) => {
    if (!workouts.length || !(await readGrants())(toRead(CALORIES))) return;
    for (const workout of workouts) {
      const key = `${workout.start}/${workout.end}`;
      const known = settled.get(key);
      workout.energyKcal = known === undefined ? await sumCalories(workout) : known;
      if (workout.end < Date.now() - SETTLES_AFTER) settled.set(key, workout.energyKcal);
    }
  };
};
