import { max, min, rollup } from 'd3-array';
import type { Workout } from '@/features/activity/activity.types';
import { HOUR, overlapWith } from '@/lib/time/span';
import { readGrants, toRead } from './client';
import { readAll } from './pages';

/**
 * In order of preference: many apps write only the total. Its aggregate would fill gaps with resting energy, and take a
 * call for each workout, so the records themselves are read.
 */
export const CALORIE_NAMES = ['ActiveCaloriesBurned', 'TotalCaloriesBurned'] as const;

/** A record that reaches further beyond a workout, such as a day's total, says nothing about it. */
const OVERHANG = HOUR;

type Burn = { start: number; end: number; kcal: number; source: string | undefined };

const readBurns = async (name: (typeof CALORIE_NAMES)[number], workouts: Workout[]): Promise<Burn[]> => {
  const [from, to] = [min(workouts, ({ start }) => start - OVERHANG), max(workouts, ({ end }) => end)];
  if (from === undefined || to === undefined || !(await readGrants())(toRead(name))) return [];
  return (await readAll(name, { from, to })).map(({ startTime, endTime, energy, metadata }) => ({
    start: Date.parse(startTime),
    end: Date.parse(endTime),
    kcal: energy.inKilocalories,
    source: metadata?.dataOrigin,
  }));
};

/** One app's calories during the workout. Where its records overlap, each moment counts once. */
const kcalDuring = (workout: Workout, burns: Burn[]) => {
  const joins = ({ start }: Burn) => Math.max(start, workout.start);
  const uncounted = { from: workout.start, to: workout.end };
  let total = 0;
  for (const { start, end, kcal } of burns.sort((a, b) => joins(a) - joins(b) || b.end - a.end)) {
    total += kcal * (overlapWith(uncounted, start, end) / (end - start));
    uncounted.from = Math.max(uncounted.from, end);
  }
  return total;
};

// Two apps measure the same effort, so their figures are never added.
const energyOf = (workout: Workout, burns: Burn[]) => {
  const byApp = rollup(
    burns.filter(({ start, end }) => start >= workout.start - OVERHANG && end <= workout.end + OVERHANG),
    (ofOneApp) => kcalDuring(workout, ofOneApp),
    ({ source }) => source,
  );
  return byApp.get(workout.source) || max(byApp.values()) || null;
};

/** A workout record has no energy, so the calories of the workouts' whole span are read and shared out. */
export const fillEnergy = async (workouts: Workout[]) => {
  for (const name of CALORIE_NAMES) {
    const lacking = workouts.filter(({ energyKcal }) => energyKcal === null);
    const burns = await readBurns(name, lacking);
    for (const workout of lacking) workout.energyKcal = energyOf(workout, burns);
  }
};
