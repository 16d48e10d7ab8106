import type { WorkoutType } from './workout-types';

/** Times are in milliseconds since the epoch. */
export type StepSample = { start: number; end: number; count: number; source: string };

export type Workout = {
  id: string;
  type: WorkoutType;
  start: number;
  end: number;
  energyKcal: number | null;
  source: string;
};
