import { useMemo } from 'react';
import { figuresOf } from '@/features/glucose/rules/figures';
import { remembered } from '@/lib/remembered';
import { daysFrom, isOneDay, shiftDate, type Period } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { within } from '@/lib/time/search';
import { spanHolds, type Span } from '@/lib/time/span';
import { usePeriodRead } from './reads/reads.vm';

/** A day is read with both neighbours, since a zoomed window, a stretch or a meal can cross midnight. */
const reachOf = remembered((period: Period) =>
  isOneDay(period) ? daysFrom(shiftDate(period.days[0].date, -1, 'day'), 3) : period,
);

export const useReadAround = (period: Period) => {
  const reach = reachOf(period);
  // Stopped at the end of what is read, so that the past is not drawn again each minute.
  const now = useClock((clock) => Math.min(clock.now, reach.to));
  return { read: usePeriodRead(reach), reach, now };
};

/** The glucose of a period, or of a span around a day. A reply is only ever used for the period that asked for it. */
export const useGlucoseIn = (period: Period, span: Span = period) => {
  const { read, reach, now } = useReadAround(period);
  const { data } = read;
  const inSpan = useMemo(() => {
    if (!data || !isOneDay(period)) return data;
    // No later day can be opened, so today also tells of readings dated after it.
    const leftOut = within(data.leftOut, spanHolds(span, now) ? { from: span.from, to: Infinity } : span);
    return { figures: figuresOf(data.trace, span, now), leftOut };
  }, [data, period, span, now]);
  return { read, reach, now, data, figures: inSpan?.figures ?? null, leftOut: inSpan?.leftOut };
};
