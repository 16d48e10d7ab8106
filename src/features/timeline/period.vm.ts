import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShownHealth } from '@/features/health/reader.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { periodOf, shiftDate, type DateKey, type Period, type PeriodUnit } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import type { Span } from '@/lib/time/span';
import { periodQuery, usePeriodRead } from './reads/reads.vm';

const holdsDate = ({ days }: Period, date: DateKey) => days.some((day) => day.date === date);

/** The period that starts on a date, with those before and after it. None comes after today's. */
export const usePeriods = (unit: PeriodUnit, first: DateKey) => {
  // The whole locale, because a change of its time zone moves every midnight.
  const locale = usePhoneLocale();
  const today = useClock((clock) => clock.today);
  return useMemo(() => {
    const at = (offset: number) => periodOf(unit, shiftDate(first, offset, unit), locale.firstWeekday);
    const current = at(0);
    return { previous: at(-1), current, next: holdsDate(current, today) ? null : at(1) };
  }, [unit, first, locale, today]);
};

export type Periods = ReturnType<typeof usePeriods>;

/**
 * The glucose behind the view. Zoomed, the trace takes in the neighbouring days, and waits for one that is on screen.
 * A reply is only ever used for the period that asked for it.
 */
export const useVisibleGlucose = ({ previous, current, next }: Periods, zoom: Span | null) => {
  const health = useShownHealth();
  const own = usePeriodRead(current);
  const neighbours = zoom ? [previous, next].flatMap((period) => (period ? [periodQuery(health, period)] : [])) : [];
  const [before, after] = useQueries({ queries: neighbours });
  const needed = [own];
  if (zoom && zoom.from < current.from) needed.push(before);
  if (zoom && zoom.to > current.to && after) needed.push(after);

  const data = needed.every((read) => read.isSuccess) ? own.data : undefined;
  const trace = data?.trace;
  return {
    data,
    trace,
    error: needed.find((read) => read.isError && !read.isFetching)?.error ?? null,
    retry: () => needed.forEach((read) => void read.refetch()),
  };
};
