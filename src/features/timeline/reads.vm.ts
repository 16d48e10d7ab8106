import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { resolveSteps, walkingSlots } from '@/features/activity/steps';
import { TRACE_MARGIN } from '@/features/glucose/rules/trace';
import { useShownHealth, type ShownHealth } from '@/features/health/reader.vm';
import { MEAL_QUERIES, useMealsBetween } from '@/features/meals/meals.vm';
import type { Period } from '@/lib/time/calendar';
import { refreshClock } from '@/lib/time/clock.store';
import { HOUR, MINUTE, spanHolds, widenSpan, type Span } from '@/lib/time/span';
import { preparePeriod } from './period-data';
import { ZOOM_REACH } from './zoom';

/** Stores match on start time, and a step sample or a workout can last a day. */
const ACTIVITY_MARGIN = ZOOM_REACH + 25 * HOUR;
/** Of each kind of read, this many stay cached once they are off screen. */
const SPARE_READS = 6;
const NONE: never[] = [];

const whileCurrent = (span: Span) => () => spanHolds(span, Date.now()) && MINUTE;

export const periodQuery = ({ reader, queryKey }: ShownHealth, period: Period) =>
  queryOptions({
    // The days' boundaries are in the key, so a change of time zone reads afresh.
    queryKey: [...queryKey, 'period', period.days.map(({ from }) => from), period.to],
    queryFn: async () => {
      const { from, to } = widenSpan(period, TRACE_MARGIN);
      const samples = await reader.query('glucose', from, to);
      // A reading that has just arrived must not be later than the screen's idea of now.
      if (spanHolds(period, Date.now())) refreshClock();
      return preparePeriod(samples, period, Date.now());
    },
    refetchInterval: period.unit === 'day' && whileCurrent(period),
  });

export const usePeriodRead = (period: Period) => useQuery(periodQuery(useShownHealth(), period));

/** When the first and the newest reading were taken. Read only when asked for. */
export const useGlucoseExtent = (enabled: boolean) => {
  const { reader, queryKey } = useShownHealth();
  return useQuery({ queryKey: [...queryKey, 'extent'], queryFn: () => reader.extent('glucose'), enabled });
};

/** Steps, workouts and meals as far as a zoomed view of the day can reach. Each is read apart, and can fail alone. */
export const useDayOverlays = (day: Span) => {
  const { reader, queryKey } = useShownHealth();
  const { from, to } = widenSpan(day, ACTIVITY_MARGIN);
  const steps = useQuery({
    queryKey: [...queryKey, 'steps', from, to],
    queryFn: async () => {
      const record = resolveSteps(await reader.query('steps', from, to));
      return { record, slots: walkingSlots(record) };
    },
    refetchInterval: whileCurrent(day),
  });
  const workouts = useQuery({
    queryKey: [...queryKey, 'workouts', from, to],
    queryFn: () => reader.query('workout', from, to),
  });
  const meals = useMealsBetween(widenSpan(day, ZOOM_REACH));

  const failed = Object.entries({ steps, workouts, meals }).filter(([, read]) => read.isError);
  return {
    steps: steps.isError ? undefined : steps.data?.record,
    slots: steps.data?.slots ?? NONE,
    workouts: workouts.data ?? NONE,
    meals: meals.data ?? NONE,
    failures: failed.map(([name]) => name),
    retry: () => failed.forEach(([, read]) => void read.refetch()),
  };
};

/** Drops all but the newest reads that are off screen, so that paging through years takes no more memory than a week. */
export const useBoundedCache = (period: Period) => {
  const cache = useQueryClient().getQueryCache();
  const [health, source] = useShownHealth().queryKey;
  useEffect(() => {
    const kinds = [...['period', 'steps', 'workouts'].map((kind) => [health, source, kind]), [MEAL_QUERIES, 'between']];
    for (const queryKey of kinds) {
      const spare = cache.findAll({ queryKey }).filter((query) => !query.getObserversCount());
      for (const query of spare.slice(0, -SPARE_READS)) cache.remove(query);
    }
  }, [cache, health, source, period]);
};
