import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { recentlyUsed, remembered } from '@/lib/remembered';
import type { Period } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import type { Span } from '@/lib/time/span';
import { isLastPeriod, onDate, periodAt, periodDate, stepped, type Place } from './place';
import { useTimeline } from './timeline.store';

const periodsIn = remembered((_: PhoneLocale) => recentlyUsed<string, Period>(8));

/** A period stays the same object from one step to the next, so that nothing made from it is made again. */
const keptPeriodAt = (place: Place, locale: PhoneLocale) => {
  const name = [place.unit, place.days, periodDate(place, locale.firstWeekday)].join();
  return periodsIn(locale).getOrMake(name, () => periodAt(place, locale.firstWeekday));
};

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
  // A rolling period that today has cut short steps back to where it came from, and not by its whole length.
  const route = useTimeline((state) => (state.days ? state.route : null));
  const periods = useMemo(() => {
    const place = { unit, days, ...onDate(date, today), ...(route && { route }) };
    const at = (offset: number) => keptPeriodAt(stepped(place, offset, today), locale);
    const before = keptPeriodAt(stepped({ ...place, ...onDate(date, today) }, -1, today), locale);
    return {
      before,
      previous: at(-1),
      period: at(0),
      next: isLastPeriod(place, today, locale.firstWeekday) ? null : at(1),
    };
  }, [unit, days, date, route, locale, today]);
  const span: Span = zoom ?? periods.period;
  return useMemo(
    () => ({ ...periods, unit, days, chart, zoom, span, scene }),
    [periods, unit, days, chart, zoom, span, scene],
  );
};

export type Shown = ReturnType<typeof useShown>;
