import type { RecordType } from 'react-native-health-connect';
import { messageOf } from '@/lib/errors';
import { createQueue } from '@/lib/queue';
import { MINUTE, overlapWith, SECOND, spanLength, spanMiddle, type Span } from '@/lib/time/span';
import { HealthFailure, QuotaReached } from '../health.errors';

// Android stores a record of no length, which its client then refuses, along with the whole page that holds it.

/** How closely such a record is fenced in. Any other that starts inside the fence is left out with it. */
const FENCE = SECOND;
/** Searching may use only this much of the quota, so that glucose can still be read. */
const SEARCH_BUDGET = { calls: 600, per: 15 * MINUTE };

const fences = new Map<RecordType, Span[]>();
let probeTimes: number[] = [];
const inTurn = createQueue();

export const forgetUnreadable = () => {
  fences.clear();
  probeTimes = [];
};

export const isUnreadable = (error: unknown) =>
  error instanceof HealthFailure && messageOf(error.cause).includes('startTime must be before endTime');

const fencesIn = (name: RecordType, span: Span) =>
  (fences.get(name) ?? []).filter(({ from, to }) => overlapWith(span, from, to) > 0).sort((a, b) => a.from - b.from);

/** The span without the moments that are known to fail, in time order. */
export const readableParts = (name: RecordType, span: Span) => {
  const inside = fencesIn(name, span);
  return [span.from, ...inside.map(({ to }) => to)]
    .map((from, index) => ({ from, to: inside[index]?.from ?? span.to }))
    .filter((part) => spanLength(part) > 0);
};

const fails = async (read: () => Promise<unknown>) => {
  probeTimes = probeTimes.filter((time) => time > Date.now() - SEARCH_BUDGET.per);
  if (probeTimes.length >= SEARCH_BUDGET.calls) throw new QuotaReached();
  probeTimes.push(Date.now());
  try {
    await read();
    return false;
  } catch (error) {
    if (isUnreadable(error)) return true;
    throw error;
  }
};

/** Halves a span that failed until one unreadable record is fenced in. */
export const fenceUnreadable = (name: RecordType, failed: Span, read: (span: Span) => Promise<unknown>) =>
  inTurn(async () => {
    // Neighbouring days are read at once and overlap, so the search before this one may have found it.
    if (fencesIn(name, failed).length) return;
    let span = failed;
    while (spanLength(span) > FENCE) {
      const earlier = { ...span, to: Math.round(spanMiddle(span)) };
      span = (await fails(() => read(earlier))) ? earlier : { ...span, from: earlier.to };
    }
    fences.set(name, [...(fences.get(name) ?? []), span]);
  });
