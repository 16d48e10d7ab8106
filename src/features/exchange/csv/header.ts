import { parseRow } from './cells';
import { COLUMNS } from './format';

const DELIMITERS = [',', ';', '\t'];

/** A line with this many of the columns is taken for a header, whole or not. */
const LEAST_COLUMNS = 4;

export type Layout = {
  delimiter: string;
  /** The number of cells in the header. */
  width: number;
  /** Each column's place in a row. */
  at: Record<(typeof COLUMNS)[number], number>;
};

const NEEDED = `It needs these columns: ${COLUMNS.join(', ')}.`;

export const NO_HEADER = `The file has no header row. ${NEEDED}`;

const plainName = (name: string) => name.toLowerCase().replace(/[\s_"-]/g, '');

/** The layout that a header line gives, or null for any other line. A faulty header throws. */
export const layoutOf = (line: string): Layout | null => {
  for (const delimiter of DELIMITERS) {
    const names = (parseRow(line, delimiter) ?? []).map(plainName);
    const places = COLUMNS.map((column) => names.indexOf(plainName(column)));
    const missing = COLUMNS.filter((_, index) => places[index] < 0);
    if (COLUMNS.length - missing.length < LEAST_COLUMNS) continue;
    if (missing.length) throw new Error(`The header row lacks ${missing.join(', ')}. ${NEEDED}`);
    const doubled = COLUMNS.find((column, index) => names.lastIndexOf(plainName(column)) !== places[index]);
    if (doubled) throw new Error(`The header row has two “${doubled}” columns. Remove or rename one.`);
    const at = Object.fromEntries(COLUMNS.map((column, index) => [column, places[index]])) as Layout['at'];
    return { delimiter, width: names.length, at };
  }
  return null;
};
