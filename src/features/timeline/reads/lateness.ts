import type { QueryState } from '@tanstack/react-query';
import { DAY, MINUTE, SECOND, type Span } from '@/lib/time/span';

/** Sensors and watches deliver hours late, so the last two days can change at any moment. */
const STILL_ARRIVING = 2 * DAY;
const FAILURE_STANDS_FOR = 10 * SECOND;

export const isStillArriving = ({ to }: Span, now: number) => to > now - STILL_ARRIVING;

// A failure changes what is mounted, so a retry on every mount would call a locked store without end.
const mayReadOnMount = ({ state }: { state: Pick<QueryState, 'status' | 'errorUpdatedAt'> }) =>
  state.status !== 'error' || Date.now() - state.errorUpdatedAt > FAILURE_STANDS_FOR;

/** Query options that read a span again each minute, and whenever it comes back on screen, while it can still change. */
export const followLateData = (span: Span, freshFor: number) => ({
  refetchInterval: () => isStillArriving(span, Date.now()) && MINUTE,
  staleTime: () => (isStillArriving(span, Date.now()) ? freshFor : Infinity),
  refetchOnMount: mayReadOnMount,
  retryOnMount: mayReadOnMount,
});
