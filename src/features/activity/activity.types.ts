import type { WorkoutType } from './workout-types';

/** Times are in milliseconds since the epoch. */
export type StepSample = { start: number; end: number; count: number; source: string };

export type Workout = {
  id: string;
  type: WorkoutType;
  start: number;
  end: number;
  /** How long it lasted without its pauses, where the store says. */
  activeMs?: number;
  energyKcal: number | null;
  source: string;
};
