import type { StepSample, Workout } from '@/features/activity/activity.types';
import type { GlucoseSample } from '@/features/glucose/rules/reading';
import type { Span } from '@/lib/time/span';

export type HealthRecords = { glucose: GlucoseSample; steps: StepSample; workout: Workout };
export type RecordType = keyof HealthRecords;

/** A record to write. The store gives it an id. */
export type NewRecord =
  | { type: 'glucose'; time: number; mgdl: number; source: string; kindHint?: GlucoseSample['kindHint'] }
  | ({ type: 'steps' } & StepSample)
  | ({ type: 'workout'; workoutType: Workout['type'] } & Omit<Workout, 'id' | 'type'>);

/** `unknown` where the platform will not tell, as with reads on iOS. */
export type Permission = 'granted' | 'denied' | 'unknown';

export type HealthAccess = {
  availability: 'ready' | 'unavailable' | 'needs-install';
  read: Record<RecordType | 'carbs', Permission>;
  write: Record<RecordType | 'carbs', Permission>;
  /** Whether reads reach back without limit. Android does not tell, nor does iOS from version 27. */
  history: Permission;
};

/** Ties a carb sample to its meal. `version` is the meal's `updatedAt`. */
export type MealKey = { mealId: string; version: number };
export type CarbSample = { id: string; mealId: string; time: number; grams: number };

export const MAX_BATCH = 500;

/**
 * Health Connect reads workouts' energy apart. By default it is left out if that fails; `required` fails the query
 * instead, and `false` saves the calls.
 */
export type QueryOptions = { energy?: 'required' | false };

export type HealthReader = {
  /** Every record that starts at or after `from` and before `to`, oldest first. A refused read is empty. */
  query<Type extends RecordType>(
    type: Type,
    from: number,
    to: number,
    options?: QueryOptions,
  ): Promise<HealthRecords[Type][]>;
  /** When the first and the last record start, or null if none can be read. */
  extent(type: RecordType): Promise<{ first: number; last: number } | null>;
};

/** A refused write throws `PermissionDenied`. Any other failure throws too: it is never an empty result. */
export type HealthStore = HealthReader & {
  access(): Promise<HealthAccess>;
  /** Shows the system's permission sheet. */
  requestAccess(): Promise<HealthAccess>;
  /** Opens the place where access is changed. */
  openSettings(): Promise<void>;
  /** The time from which no glucose can be withheld for its age. Earlier readings may be. */
  readableSince(): Promise<number>;
  /** Gives the sample's id. */
  writeCarbs(timeISO: string, grams: number, meal: MealKey): Promise<string>;
  /** The samples that this app wrote for a meal at that time. */
  findCarbs(timeISO: string, mealId: string): Promise<CarbSample[]>;
  /** The samples that this app wrote for any meal in a span. */
  listCarbs(span: Span): Promise<CarbSample[]>;
  /** Deletes carb samples. One that is already gone is not an error. */
  deleteSample(...ids: string[]): Promise<void>;
  /**
   * Writes at most `MAX_BATCH` records. A `HealthFailure` says how many were written, which need not be the first ones.
   * To resume, send the whole batch again: a phone's store keeps one copy of each.
   */
  writeBatch(records: NewRecord[]): Promise<void>;
};
