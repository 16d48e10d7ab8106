import type { Row } from './format.types';

/** The glucose unit that a column's name holds, in small letters. */
export const unitIn = (name = '') => /mg\/dl|mmol\/l/.exec(name.toLowerCase())?.[0];

/** The reading whose value is in `cells[column]`. */
export const readingRow = (
  line: number,
  time: number,
  cells: string[],
  column: number,
  unit: string,
  source: string,
): Row => ({
  line,
  type: 'glucose',
  start: time,
  end: time,
  value: cells[column] ?? '',
  spill: cells[column + 1],
  unit,
  workoutType: '',
  source,
});

export const movedTo = (row: Row, time: number) => {
  row.start = row.end = time;
  return row;
};
