import { DAY, MINUTE, type Span } from '@/lib/time/span';

/** Sensors and watches deliver hours late, so the last two days can change at any moment. */
const STILL_ARRIVING = 2 * DAY;

export const isStillArriving = ({ to }: Span, now: number) => to > now - STILL_ARRIVING;

/** Query options that read a span again each minute, and whenever it comes back on screen, while it can still change. */
export const followLateData = (span: Span, freshFor: number) => ({
  refetchInterval: () => isStillArriving(span, Date.now()) && MINUTE,
  staleTime: () => (isStillArriving(span, Date.now()) ? freshFor : Infinity),
});
