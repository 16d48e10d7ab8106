import { toAsciiDigits } from '@/lib/locale/digits';
import { rememberedByValue } from '@/lib/remembered';
import { HOUR, MINUTE, SECOND } from '@/lib/time/span';
import type { DateOrder } from './format.types';

/** A written date as the wall time of its midnight, in each order. It is NaN in an order that gives no real date. */
export type EitherDate = Record<DateOrder, number> & { onlyOrder: DateOrder | null };

export type Stamp = { date: EitherDate; sinceMidnight: number };

const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d\d|\d{4}),?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?),?$/;
const CLOCK = /^(\d\d?):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?\s*(?:([ap])\.?\s?m\.?)?$/i;

const midnightOf = (year: number, month: number, day: number) => {
  const midnight = Date.UTC(year, month - 1, day);
  return month >= 1 && month <= 12 && new Date(midnight).getUTCDate() === day ? midnight : NaN;
};

const eitherDate = (dayFirst: number, monthFirst: number): EitherDate | null => {
  const onlyOrder = Number.isNaN(monthFirst) ? 'dayFirst' : Number.isNaN(dayFirst) ? 'monthFirst' : null;
  return onlyOrder === 'dayFirst' && Number.isNaN(dayFirst) ? null : { dayFirst, monthFirst, onlyOrder };
};

const readDate = (written: string) => {
  const text = toAsciiDigits(written);
  const isYearFirst = YEAR_FIRST.test(text);
  const [first, second, third] = (isYearFirst ? YEAR_FIRST : YEAR_LAST).exec(text)?.slice(1).map(Number) ?? [];
  if (isYearFirst) return eitherDate(midnightOf(first, second, third), midnightOf(first, second, third));
  const year = third < 100 ? 2000 + third : third;
  return eitherDate(midnightOf(year, second, first), midnightOf(year, first, second));
};

const readClock = (written: string) => {
  const [, hour, minute, second = 0, half] = CLOCK.exec(toAsciiDigits(written).trim()) ?? [];
  if (!hour || Number(hour) > (half ? 12 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return hours * HOUR + Number(minute) * MINUTE + Math.round(Number(second) * SECOND);
};

/** Reads `04-15-2025 12:05 AM`, `15-04-2025 00:05` or `4/15/25 0:05`. Null for what is no date and time in any order. */
export const createStampReader = () => {
  const dateOf = rememberedByValue(readDate);
  const clockOf = rememberedByValue(readClock);
  return (cell: string): Stamp | null => {
    const text = cell.trim();
    let gap = text.indexOf(' ');
    if (gap < 0 || gap > 11) gap = text.search(/[\sT]/i);
    const date = dateOf(text.slice(0, gap));
    const sinceMidnight = clockOf(text.slice(gap + 1));
    return date && sinceMidnight !== null ? { date, sinceMidnight } : null;
  };
};

export const wallTimeOf = ({ date, sinceMidnight }: Stamp, order: DateOrder) =>
  (order === 'dayFirst' ? date.dayFirst : date.monthFirst) + sinceMidnight;
