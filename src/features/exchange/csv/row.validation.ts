import { workoutTypeNamed } from '@/features/activity/workout-types';
import { HOUR } from '@/lib/time/span';
import type { Entry } from '../entry';
import { cellFault } from './fault';
import { readTextCell, recordTypeNamed } from './format';
import type { Layout } from './header';
import { readTime, timeFault } from './read-time';
import { remembering } from './remember';
import { createValueReader } from './value.validation';

/** A day on which the clocks go back. */
const LONGEST_SPAN = 25 * HOUR;

const isBlank = (cells: string[]) => !cells.join('').trim();

/** Reads a row's cells as an entry, as the reason why the row is invalid, or as null if it is blank. */
export const createRowValidator = ({ delimiter, width, at }: Layout, now: number) => {
  const leastWidth = Math.max(at.type, at.start, at.end, at.value, at.unit) + 1;
  const readSource = remembering(readTextCell);
  const readType = remembering((cell) => {
    const type = recordTypeNamed(cell);
    return type ? { type, readValue: createValueReader(type, delimiter) } : null;
  });

  return (cells: string[]): Entry | string | null => {
    const typeCell = cells[at.type] ?? '';
    const reader = readType(typeCell);
    if (!reader) return isBlank(cells) ? null : cellFault('Type', typeCell, 'is not glucose, steps or workout');
    if (cells.length < leastWidth) return 'The row has too few cells';
    if (cells.length > width && !isBlank(cells.slice(width))) {
      return 'The row has more cells than the header. Put quotes around a cell that holds the separator';
    }

    const { type } = reader;
    const startCell = cells[at.start];
    const endCell = cells[at.end];
    const start = readTime(startCell);
    if (Number.isNaN(start)) return cellFault('Start', startCell, timeFault(startCell));
    const end = endCell === startCell || (type === 'glucose' && !endCell.trim()) ? start : readTime(endCell);
    if (Number.isNaN(end)) return cellFault('End', endCell, timeFault(endCell));
    if (end < start) return 'End is before start';
    if (start < 0) return cellFault('Start', startCell, 'is before 1970');
    if (start > now) return cellFault('Start', startCell, 'is in the future');
    if (end > now) return cellFault('End', endCell, 'is in the future');
    if (end - start > LONGEST_SPAN) return 'End is more than 25 hours after start';

    const value = reader.readValue(cells[at.unit])(cells[at.value]);
    if (typeof value === 'string') return value;
    const workoutType = type === 'workout' ? workoutTypeNamed(cells[at.workout_type] ?? '') : null;
    return { type, start, end, value, workoutType, source: readSource(cells[at.source] ?? '') };
  };
};
