import { daysFrom, firstDateOf, periodOf, shiftDate, type DateKey, type PeriodUnit } from '@/lib/time/calendar';

/** The lengths, in days, that each unit offers beside its calendar period. */
export const ROLLING_DAYS: Record<PeriodUnit, number[]> = { day: [], week: [7, 14], month: [30, 90] };

export type Place = {
  unit: PeriodUnit;
  /** With `days`, the period is that many that end on `date`. Without, it is the calendar's that holds `date`. */
  days: number | null;
  date: DateKey;
  /** How `date` was reached. A short month or today can cut a step short, and the step back still retraces it. */
  route: { from: DateKey; steps: number };
};

type PeriodName = Omit<Place, 'route'>;

const upTo = (today: DateKey, date: DateKey) => (date > today ? today : date);

export const onDate = (wanted: DateKey, today: DateKey) => {
  const date = upTo(today, wanted);
  return { date, route: { from: date, steps: 0 } };
};

export const stepped = ({ unit, days, route }: Place, direction: number, today: DateKey): Place => {
  const steps = route.steps + direction;
  const date = days ? shiftDate(route.from, steps * days, 'day') : shiftDate(route.from, steps, unit);
  return { unit, days, date: upTo(today, date), route: { ...route, steps } };
};

/** One date for all the places that share a period. */
export const periodDate = ({ unit, days, date }: PeriodName, firstWeekday: number) =>
  days ? date : firstDateOf(unit, date, firstWeekday);

export const isLastPeriod = (place: PeriodName, today: DateKey, firstWeekday: number) =>
  periodDate(place, firstWeekday) >= periodDate({ ...place, date: today }, firstWeekday);

export const periodAt = ({ unit, days, date }: PeriodName, firstWeekday: number) =>
  days ? daysFrom(shiftDate(date, 1 - days, 'day'), days) : periodOf(unit, date, firstWeekday);
