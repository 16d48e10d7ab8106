import type { RecordType } from '@/features/health/health.types';
import { RECORD_TYPES } from '../entry';

export const COLUMNS = ['type', 'start', 'end', 'value', 'unit', 'workout_type', 'source'] as const;

export const HEADER = COLUMNS.join(',');

// "50 MB" by either reckoning: import takes the larger, and export stays under the smaller.
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_EXPORT_BYTES = 50_000_000;

export const recordTypeNamed = (cell: string): RecordType | undefined => {
  const name = cell.trim().toLowerCase();
  return RECORD_TYPES.find((type) => type === name);
};

// A spreadsheet may start a new cell after a semicolon, tab or line break, whatever the quotes say.
const FORMULA_START = /(^|[;\t\n])(?='*[ "]*[=+\-@])/g;
const GUARDED_FORMULA_START = /(^|[;\t\n])'(?='*[ "]*[=+\-@])/g;

/** Free text as a cell. An apostrophe keeps a spreadsheet from running it as a formula. */
export const writeTextCell = (text: string) => {
  const guarded = text.trim().replace(/\r\n?/g, '\n').replace(FORMULA_START, "$1'");
  return /[",;\t\n]/.test(guarded) ? `"${guarded.replace(/"/g, '""')}"` : guarded;
};

export const readTextCell = (cell: string) => cell.trim().replace(GUARDED_FORMULA_START, '$1');
