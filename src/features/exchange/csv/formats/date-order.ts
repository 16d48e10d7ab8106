import { extent, pairs } from 'd3-array';
import { DAY, MINUTE, type Span } from '@/lib/time/span';
import { createWallClock } from '../wall-clock';
import type { DateOrder } from './format.types';
import { wallTimeOf, type Stamp } from './libre-times';

export const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst'];

const LONGEST_HISTORIC_GAP = 20 * MINUTE;

/** The dates that a file covers, if read in each order. */
export type DateReadings = Record<DateOrder, Span>;

/** The file does not tell day from month, so the person must. */
export class DateOrderUnknown extends Error {
  readings: DateReadings;

  constructor(stamps: Stamp[]) {
    super('Day and month cannot be told apart.');
    const { instantOf } = createWallClock();
    const spanIn = (order: DateOrder) => {
      const [first = 0, last = 0] = extent(stamps, (stamp) => wallTimeOf(stamp, order));
      return { from: instantOf(first), to: instantOf(last) + 1 };
    };
    this.readings = { dayFirst: spanIn('dayFirst'), monthFirst: spanIn('monthFirst') };
  }
}

type Evidence = { all: Stamp[]; historic: Stamp[]; exported: Stamp | null; now: number };

/** The order of a file in which no day is over 12, by the first test that leaves one. Throws if none does. */
export const inferDateOrder = ({ all, historic, exported, now }: Evidence) => {
  if (all.every(({ date }) => date.dayFirst === date.monthFirst)) return 'dayFirst';

  const endsByExport = (order: DateOrder) => {
    const latest = (exported ? wallTimeOf(exported, order) : now) + DAY;
    return all.every((stamp) => wallTimeOf(stamp, order) <= latest);
  };
  const crossesMidnight = (order: DateOrder) =>
    pairs(historic).some(
      ([a, b]) =>
        a.date[order] !== b.date[order] &&
        Math.abs(wallTimeOf(b, order) - wallTimeOf(a, order)) <= LONGEST_HISTORIC_GAP,
    );
  for (const test of [endsByExport, crossesMidnight]) {
    const left = DATE_ORDERS.filter(test);
    if (left.length === 1) return left[0];
  }
  throw new DateOrderUnknown(all);
};
