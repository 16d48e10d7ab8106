import { workoutTypeNamed } from '@/features/activity/workout-types';
import type { RecordType } from '@/features/health/health.types';
import type { FileEntry } from '../entry';
import { spanFault } from '../limits';
import type { Row, RowSink } from './formats/format.types';
import { createValueReader, UNDECIDED } from './value.validation';

const PROBLEMS_LISTED = 10;
const NO_WORKOUT_TYPE = /^\s*(?:other\s*)?$/i;

export type RowProblem = { line: number; reason: string };

export type CheckedRows = {
  /** The valid rows. */
  entries: Record<RecordType, FileEntry[]>;
  rowsTotal: number;
  rowsInvalid: number;
  /** A vendor's rows of carbs, insulin, notes and settings. */
  rowsNotGlucose: number;
  /** The first few invalid rows. */
  problems: RowProblem[];
  /** Valid workouts whose type the app does not know, and so keeps as `other`. */
  unknownWorkouts: number;
};

/** Validates and counts the rows of a file of any format. */
export const createRowChecker = (delimiter: string, now: number): RowSink & { end(): CheckedRows } => {
  const { read: readValue, settle } = createValueReader(delimiter);
  const entries: CheckedRows['entries'] = { glucose: [], steps: [], workout: [] };
  const problems: RowProblem[] = [];
  const undecided: Row[] = [];
  let [rowsValid, rowsInvalid, rowsNotGlucose, unknownWorkouts] = [0, 0, 0, 0];

  // A row that had to wait arrives after those below it.
  const refuse = (line: number, reason: string) => {
    if (++rowsInvalid > PROBLEMS_LISTED && line > problems[PROBLEMS_LISTED - 1].line) return;
    problems.push({ line, reason });
    problems.sort((a, b) => a.line - b.line).splice(PROBLEMS_LISTED);
  };

  const add = (row: Row) => {
    const { line, type, start, end, source } = row;
    const value = spanFault(start, end, now) ?? readValue(type, row.value, row.unit, row.spill);
    if (typeof value === 'string') return refuse(line, value);
    if (value === UNDECIDED) return void undecided.push(row);
    const workoutType = type === 'workout' ? workoutTypeNamed(row.workoutType) : null;
    if (workoutType === 'other' && !NO_WORKOUT_TYPE.test(row.workoutType)) unknownWorkouts++;
    entries[type].push({ type, start, end, value, workoutType, source, line });
    rowsValid++;
  };

  return {
    add,
    refuse,
    notGlucose: () => void rowsNotGlucose++,
    end() {
      settle();
      undecided.forEach(add);
      const rowsTotal = rowsValid + rowsInvalid + rowsNotGlucose;
      return { entries, rowsTotal, rowsInvalid, rowsNotGlucose, problems, unknownWorkouts };
    },
  };
};
