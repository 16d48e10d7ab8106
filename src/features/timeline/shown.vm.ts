import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { useClock } from '@/lib/time/clock.store';
import type { Span } from '@/lib/time/span';
import { isLastPeriod, onDate, periodAt, periodDate, stepped } from './place';
import { useTimeline } from './timeline.store';

/** The period on screen, its neighbours, and the span of it that shows. Choosing a day within it changes nothing here. */
export const useShown = () => {
  // The whole locale, because a change of its time zone moves every midnight.
  const locale = usePhoneLocale();
  const today = useClock((clock) => clock.today);
  const [unit, days, date, chart, zoom, scene] = useTimeline(
    useShallow(
      (state) =>
        [state.unit, state.days, periodDate(state, locale.firstWeekday), state.chart, state.zoom, state.scene] as const,
    ),
  );
  const periods = useMemo(() => {
    const place = { unit, days, ...onDate(date, today) };
    const at = (offset: number) => periodAt(stepped(place, offset, today), locale.firstWeekday);
    return { previous: at(-1), period: at(0), next: isLastPeriod(place, today, locale.firstWeekday) ? null : at(1) };
  }, [unit, days, date, locale, today]);
  const span: Span = zoom ?? periods.period;
  return useMemo(
    () => ({ ...periods, unit, days, chart, zoom, span, scene }),
    [periods, unit, days, chart, zoom, span, scene],
  );
};

export type Shown = ReturnType<typeof useShown>;
