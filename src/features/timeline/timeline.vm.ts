import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { statsOf } from '@/features/glucose/rules/stats';
import { figuresOf } from '@/features/glucose/rules/figures';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { useClock } from '@/lib/time/clock.store';
import { firstDateOf } from '@/lib/time/calendar';
import { usePeriods, useVisibleGlucose } from './period.vm';
import { useBoundedCache } from './reads/bounded-cache.vm';
import { useTimelineStore } from './timeline.store';
import { headingOf } from './wording/period-wording';

/** Everything that the home screen shows of the span on screen. */
export const useTimelineView = () => {
  const locale = usePhoneLocale();
  // The period's first date, so that choosing a day within the month leaves the screen as it is.
  const { unit, first, zoom } = useTimelineStore(
    useShallow(({ unit, date, zoom }) => ({ unit, first: firstDateOf(unit, date, locale.firstWeekday), zoom })),
  );
  const display = useGlucoseDisplay();
  const periods = usePeriods(unit, first);
  const glucose = useVisibleGlucose(periods, zoom);
  useBoundedCache(periods.current);

  const { trace, data } = glucose;
  const span = zoom ?? periods.current;
  const until = useClock(({ now }) => Math.min(now, span.to));
  const stats = useMemo(
    () => (zoom && trace ? statsOf(trace.readings, zoom) : (data?.figures?.stats ?? null)),
    [data, trace, zoom],
  );
  const shares = useMemo(() => trace && figuresOf(trace, span, until)?.shares, [trace, span, until]);
  const band = shares?.basis === 'time' ? shares : null;
  const heading = useMemo(() => headingOf(unit, span, locale), [unit, span, locale]);

  return { ...glucose, unit, zoom, periods, span, stats, band, heading, display, locale, isOngoing: until < span.to };
};

export type TimelineView = ReturnType<typeof useTimelineView>;
