import type { RecordType } from '@/features/health/health.types';
import type { Entry } from '../entry';
import { createRowValidator } from './row.validation';
import { createTableReader } from './table';

const PROBLEMS_LISTED = 10;
const NO_WORKOUT_TYPE = /^\s*(?:other\s*)?$/i;

export type RowProblem = { line: number; reason: string };

export type CsvContent = {
  /** The valid rows, in the file's order. */
  entries: Record<RecordType, Entry[]>;
  rowsTotal: number;
  rowsInvalid: number;
  /** The first few invalid rows. */
  problems: RowProblem[];
  /** Valid workouts whose type the app does not know, and so keeps as `other`. */
  unknownWorkouts: number;
};

/** Parses and validates CSV text, given in pieces. A file that cannot be read at all throws, naming the cause. */
export const createCsvReader = (now: number) => {
  const entries: CsvContent['entries'] = { glucose: [], steps: [], workout: [] };
  const problems: RowProblem[] = [];
  let rowsTotal = 0;
  let rowsInvalid = 0;
  let unknownWorkouts = 0;

  const table = createTableReader((layout) => {
    const validate = createRowValidator(layout, now);
    return (cells, line) => {
      const result = cells ? validate(cells) : 'A quote is not closed, or text follows it';
      if (result === null) return;
      rowsTotal++;
      if (typeof result === 'string') {
        if (++rowsInvalid <= PROBLEMS_LISTED) problems.push({ line, reason: result });
        return;
      }
      entries[result.type].push(result);
      if (result.workoutType === 'other' && !NO_WORKOUT_TYPE.test(cells?.[layout.at.workout_type] ?? ''))
        unknownWorkouts++;
    };
  });

  return {
    add: table.add,
    end(): CsvContent {
      table.end();
      if (!rowsTotal) throw new Error('The file has a header but no rows.');
      return { entries, rowsTotal, rowsInvalid, problems, unknownWorkouts };
    },
  };
};
