import moment from 'moment';
import type { Span } from './span';

/** A local calendar date, as `YYYY-MM-DD`. It names the same date in every time zone. */
export type DateKey = string;
export type PeriodUnit = 'day' | 'week' | 'month';
export type LocalDay = Span & { date: DateKey };
/** A run of whole local days. */
export type Period = Span & { days: LocalDay[] };

const KEY_FORMAT = 'YYYY-MM-DD';

const partsOf = (date: DateKey) => {
  const [year, month, day] = date.split('-').map(Number);
  return [year, month - 1, day] as const;
};

// Date arithmetic runs in UTC, where no clock change can move a date.
const onCalendar = (date: DateKey) => moment.utc([...partsOf(date)]);

export const dateKeyAt = (time: number): DateKey => moment(time).format(KEY_FORMAT);

export const isDateKey = (text: string) => moment(text, KEY_FORMAT, true).isValid();

/** The instant at which the local clock shows `hour` on that date. */
export const timeOnDate = (date: DateKey, hour: number, minute = 0) =>
  new Date(...partsOf(date), hour, minute).getTime();

export const dayOf = (date: DateKey): LocalDay => ({ date, from: timeOnDate(date, 0), to: timeOnDate(date, 24) });

export const shiftDate = (date: DateKey, count: number, unit: PeriodUnit): DateKey =>
  onCalendar(date).add(count, unit).format(KEY_FORMAT);

export const dayOfMonth = (date: DateKey) => partsOf(date)[2];

export const daysBetween = (first: DateKey, last: DateKey) => onCalendar(last).diff(onCalendar(first), 'day');

/** The first date of the day, week or month that holds a date. `firstWeekday` is 0 for Sunday. */
export const firstDateOf = (unit: PeriodUnit, date: DateKey, firstWeekday: number) => {
  if (unit === 'week') return shiftDate(date, -((onCalendar(date).day() - firstWeekday + 7) % 7), 'day');
  return unit === 'month' ? `${date.slice(0, -2)}01` : date;
};

export const daysFrom = (first: DateKey, length: number): Period => {
  const cursor = onCalendar(first);
  const days = Array.from({ length }, (_, index) => dayOf(cursor.add(index ? 1 : 0, 'day').format(KEY_FORMAT)));
  return { days, from: days[0].from, to: days[length - 1].to };
};

export const isOneDay = ({ days }: Period) => days.length === 1;

export const periodOf = (unit: PeriodUnit, date: DateKey, firstWeekday: number) =>
  daysFrom(firstDateOf(unit, date, firstWeekday), { day: 1, week: 7, month: onCalendar(date).daysInMonth() }[unit]);
