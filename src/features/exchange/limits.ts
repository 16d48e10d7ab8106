import { LONGEST_WORKOUT } from '@/features/activity/workouts';
import { POSSIBLE_MGDL } from '@/features/glucose/rules/reading';
import type { RecordType } from '@/features/health/health.types';
import type { Entry } from './entry';

// What import takes. Each fault is a reason, or null where all is well.

export const AMOUNTS: Record<RecordType, { least: number; most: number; range: string }> = {
  glucose: { ...POSSIBLE_MGDL, range: `${POSSIBLE_MGDL.least}–${POSSIBLE_MGDL.most} mg/dL` },
  steps: { least: 0, most: 1_000_000, range: '0 to a million steps' },
  workout: { least: 0, most: 50_000, range: '0–50,000 kcal' },
};

/** An end may lie ahead: some apps keep one step record for the whole of today. */
export const spanFault = (start: number, end: number, now: number) => {
  if (end < start) return 'End is before start';
  if (start < 0) return 'The time is before 1970';
  if (start > now) return 'The time is in the future';
  return end - start > LONGEST_WORKOUT ? 'End is more than seven days after start' : null;
};

export const amountFault = (type: RecordType, value: number) => {
  const { least, most, range } = AMOUNTS[type];
  if (!(value >= least && value <= most)) return `is outside ${range}`;
  return type === 'steps' && !Number.isInteger(value) ? 'is not a whole number of steps' : null;
};

export const isImportable = ({ type, start, end, value }: Entry, now: number) =>
  !spanFault(start, end, now) && (value === null ? type === 'workout' : !amountFault(type, value));
