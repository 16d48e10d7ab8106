import { rememberedByValue } from '@/lib/remembered';
import { UnusableFile } from '../../failure';
import { hasDigit, holdsTime, isBlank, isFilled } from '../cells';
import { cellFault } from '../fault';
import { COLUMNS, readTextCell, recordTypeNamed } from '../format';
import { readTime, timeFault } from '../read-time';
import type { FileFormat } from './format.types';

/** A line with this many of the columns is taken for a header, whole or not. */
const LEAST_COLUMNS = 4;

type Places = Record<(typeof COLUMNS)[number], number>;

const plainName = (name: string) => name.toLowerCase().replace(/[\s_"-]/g, '');

const placesIn = (names: string[]) =>
  Object.fromEntries(COLUMNS.map((column) => [column, names.indexOf(plainName(column))])) as Places;

/** The format that this app exports. Columns are found by name. */
export const ownFormat: FileFormat = {
  name: 'Glucose Timeline',
  isVendors: false,

  isHeader(cells) {
    const names = cells.map(plainName);
    const at = placesIn(names);
    const missing = COLUMNS.filter((column) => at[column] < 0);
    if (COLUMNS.length - missing.length < LEAST_COLUMNS) return false;
    if (missing.length) {
      throw new UnusableFile(
        `The header row lacks ${missing.join(', ')}. It needs these columns: ${COLUMNS.join(', ')}.`,
      );
    }
    const doubled = COLUMNS.find((column) => names.lastIndexOf(plainName(column)) !== at[column]);
    if (doubled) throw new UnusableFile(`The header row has two “${doubled}” columns. Remove or rename one.`);
    return true;
  },

  open(header, { add, refuse }) {
    const names = header.map(plainName);
    const at = placesIn(names);
    const width = names.length;
    const leastWidth = Math.max(at.type, at.start, at.end, at.value, at.unit) + 1;
    const next = at.value + 1;
    const numberMayFollow = Boolean(names[next]) && next !== at.unit && next !== at.workout_type;
    const readType = rememberedByValue((cell) => recordTypeNamed(cell) ?? null);
    const readSource = rememberedByValue(readTextCell);

    return {
      kindOf(cells) {
        const isRow = readType(cells[at.type] ?? '')
          ? hasDigit(cells[at.start]) || hasDigit(cells[at.value])
          : holdsTime(cells[at.start] ?? '') && hasDigit(cells[at.value]) && isFilled(cells[at.unit]);
        return isRow ? 'record' : null;
      },

      read(cells, line) {
        const typeCell = cells[at.type] ?? '';
        const type = readType(typeCell);
        if (!type) {
          if (!isBlank(cells)) refuse(line, cellFault('Type', typeCell, 'is not glucose, steps or workout'));
          return;
        }
        if (cells.length < leastWidth) return refuse(line, 'The row has too few cells');
        const isWide = cells.length > width;
        if (isWide && !isBlank(cells.slice(width))) {
          return refuse(
            line,
            'The row has more cells than the header. Put quotes around a cell that holds the separator',
          );
        }

        const startCell = cells[at.start];
        const endCell = cells[at.end];
        const start = readTime(startCell);
        if (Number.isNaN(start)) return refuse(line, cellFault('Start', startCell, timeFault(startCell)));
        const end = endCell === startCell || (type === 'glucose' && !endCell.trim()) ? start : readTime(endCell);
        if (Number.isNaN(end)) return refuse(line, cellFault('End', endCell, timeFault(endCell)));
        add({
          line,
          type,
          start,
          end,
          value: cells[at.value],
          spill: numberMayFollow && !isWide ? '' : cells[next],
          unit: cells[at.unit],
          workoutType: cells[at.workout_type] ?? '',
          source: readSource(cells[at.source] ?? ''),
        });
      },
    };
  },
};
