import { ascending } from 'd3-array';
import { DAY, overlapWith } from '@/lib/time/span';
import type { Workout } from './activity.types';

/** Stores match on start time, so a day's read reaches back this far. */
export const LONGEST_WORKOUT = 7 * DAY;

const lengthOf = ({ start, end }: Workout) => end - start;

// One app may nest workouts, as with the legs of a triathlon, so its own count once only when they are stored twice.
const isSameWorkout = (a: Workout, b: Workout) =>
  (a.start === b.start && a.end === b.end && a.type === b.type) ||
  (a.source !== b.source &&
    2 * overlapWith({ from: a.start, to: a.end }, b.start, b.end) > Math.max(lengthOf(a), lengthOf(b)));

const byStart = (a: Workout, b: Workout) => a.start - b.start || ascending(a.source, b.source) || ascending(a.id, b.id);

const fullestFirst = (a: Workout, b: Workout) =>
  Number(a.energyKcal === null) - Number(b.energyKcal === null) || lengthOf(b) - lengthOf(a) || byStart(a, b);

/** Each workout once, in time order. Of two apps' records of one, that with energy stays, or else the longer. */
export const distinctWorkouts = (workouts: Workout[]): Workout[] => {
  const kept: Workout[] = [];
  for (const workout of [...workouts].sort(fullestFirst)) {
    if (!kept.some((other) => isSameWorkout(other, workout))) kept.push(workout);
  }
  return kept.sort(byStart);
};
