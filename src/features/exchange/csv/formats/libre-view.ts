import { group } from 'd3-array';
import { toAsciiDigits } from '@/lib/locale/digits';
import { rememberedByValue } from '@/lib/remembered';
import { MINUTE } from '@/lib/time/span';
import { UnusableFile } from '../../failure';
import { LIBRE_SOURCES } from '../../vendor-sources';
import { holdsTime, isFilled } from '../cells';
import { cellFault } from '../fault';
import { createWallClock } from '../wall-clock';
import { inferDateOrder } from './date-order';
import type { DateOrder, FileFormat, Row, RowSink } from './format.types';
import { createStampReader, wallTimeOf, type Stamp } from './libre-times';
import { movedTo, readingRow, unitIn } from './vendor';

const AT = { serial: 1, time: 2, type: 3, historic: 4, scan: 5, strip: 14, ketone: 15 };

/** Where record types 0, 1 and 2 keep their value. The other types are not glucose. */
const VALUE_COLUMNS = [AT.historic, AT.scan, AT.strip];

const EXPORT_MARK = /UTC\s*$/i;
const TWIN_GAP = 2 * MINUTE;
const ORDER_WORDS = { dayFirst: 'day first', monthFirst: 'month first' };

type Reading = { row: Row; stamp: Stamp; /** Null unless the row is historic. */ serial: string | null };

const isHeader = (cells: string[]) => {
  const unit = unitIn(cells[AT.historic]);
  // With a column deleted, ketones would stand where strips belong.
  const isShifted = isFilled(cells[AT.ketone]) && !unitIn(cells[AT.ketone]);
  return Boolean(unit) && VALUE_COLUMNS.every((at) => unitIn(cells[at]) === unit) && !isShifted;
};

/** Gives readings their instants. Historic rows in autumn's repeated hour wait, to be dealt out between its passes. */
const createPlacer = (add: RowSink['add']) => {
  const { instantOf, secondPassOf } = createWallClock();
  const repeated: { row: Row; serial: string; firstPass: number; secondPass: number }[] = [];
  return {
    place(row: Row, wall: number, serial: string | null) {
      const secondPass = secondPassOf(wall);
      if (secondPass === null || serial === null) add(movedTo(row, instantOf(wall)));
      else repeated.push({ row, serial: serial.trim(), firstPass: instantOf(wall), secondPass });
    },
    placeRepeated() {
      repeated.sort((a, b) => a.firstPass - b.firstPass || a.row.line - b.row.line);
      for (const rows of group(repeated, ({ serial }) => serial).values()) {
        rows.forEach(({ row, firstPass, secondPass }, index) => {
          const isTwin = index > 0 && firstPass - rows[index - 1].firstPass <= TWIN_GAP;
          add(movedTo(row, isTwin ? secondPass : firstPass));
        });
      }
    },
  };
};

/** LibreView's export. Its headers are translated, so columns are read by place. */
export const libreViewFormat: FileFormat = {
  name: 'LibreView',
  isVendors: true,
  isHeader,

  open(header, { add, refuse, notGlucose }, { now, dateOrder }) {
    const { place, placeRepeated } = createPlacer(add);
    const readStamp = createStampReader();
    const readType = rememberedByValue((cell) => (isFilled(cell) ? Number(toAsciiDigits(cell)) : NaN));
    let unit = unitIn(header[AT.historic])!;
    let order = dateOrder;
    let exported: Stamp | null = null;
    /** Readings wait here until the order of day and month is known. */
    const waiting: Reading[] = [];
    /** Rows that can be read only in that order, less those that can be read only in the other. */
    let support = 0;

    const settle = (found: DateOrder) => {
      order = found;
      for (const { row, stamp, serial } of waiting.splice(0)) place(row, wallTimeOf(stamp, found), serial);
    };

    // After a sort, or in exports that were pasted together, titles and headers lie among the rows.
    const readTitle = (cells: string[]) => {
      if (isHeader(cells)) unit = unitIn(cells[AT.historic])!;
      if (!EXPORT_MARK.test(cells[AT.time] ?? '')) return;
      exported = readStamp(cells[AT.time].replace(EXPORT_MARK, ''));
    };

    return {
      readTitle,

      kindOf(cells) {
        const type = readType(cells[AT.type] ?? '');
        if (!Number.isInteger(type) || !holdsTime(cells[AT.time])) return null;
        return VALUE_COLUMNS[type] ? 'record' : 'other';
      },

      read(cells, line) {
        const type = cells[AT.type] ?? '';
        const column = VALUE_COLUMNS[readType(type)];
        if (!column) {
          if (Number.isInteger(readType(type))) return notGlucose();
          const isTitle = EXPORT_MARK.test(cells[AT.time] ?? '') || !holdsTime(cells.join());
          return isTitle ? readTitle(cells) : refuse(line, cellFault('Record type', type, 'is not a number'));
        }
        const stamp = readStamp(cells[AT.time]);
        if (!stamp) return refuse(line, cellFault('Time', cells[AT.time], 'is not a real time like 15-04-2025 08:30'));
        const { onlyOrder } = stamp.date;
        if (onlyOrder) {
          if (!order) settle(onlyOrder);
          support += onlyOrder === order ? 1 : -1;
          if (onlyOrder !== order) {
            return refuse(
              line,
              cellFault('Time', cells[AT.time], `has the ${ORDER_WORDS[onlyOrder]}, unlike the rest`),
            );
          }
        }
        const row = readingRow(line, NaN, cells, column, unit, LIBRE_SOURCES[column === AT.strip ? 'meter' : 'cgm']);
        const serial = column === AT.historic ? cells[AT.serial] : null;
        if (order) place(row, wallTimeOf(stamp, order), serial);
        else waiting.push({ row, stamp, serial });
      },

      end() {
        if (!order) {
          const stampsOf = (readings: Reading[]) => readings.map(({ stamp }) => stamp);
          const historic = stampsOf(waiting.filter(({ serial }) => serial !== null));
          settle(exported?.date.onlyOrder ?? inferDateOrder({ all: stampsOf(waiting), historic, exported, now }));
        } else if (!dateOrder && support <= 0) {
          throw new UnusableFile('The file mixes day-first and month-first dates. Export it from LibreView again.');
        }
        placeRepeated();
      },
    };
  },
};
