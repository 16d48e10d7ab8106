import { recentlyUsed, remembered } from '@/lib/remembered';
import { within } from '@/lib/time/search';
import { HOUR, soFar, spanLength, type Span } from '@/lib/time/span';
import { addUpZones, countByZone, timeByZone, type Shares } from './shares';
import { joinStats, statsOf, statsOfSamples, type PeriodStats } from './stats';
import type { Trace } from './trace';

export type Figures = { stats: PeriodStats; shares: Shares };

/** What a span adds to the figures of a longer one. Without readings, it can still hold the end of an earlier one. */
export type Tally = { trace: Trace; span: Span; stats: PeriodStats | null; time: ReturnType<typeof timeByZone> };

export const tallyOf = (trace: Trace, span: Span, now: number): Tally => {
  const stats = joinStats(statsOfSamples(trace.sensor, span, trace.readingOf), statsOf(trace.dots, span), span);
  return { trace, span, stats, time: timeByZone(trace.cover, soFar(span, now)) };
};

const holdsDot = ({ trace, span }: Tally) => within(trace.dots, span).length > 0;

const countsOf = ({ trace, span }: Tally) => countByZone([...within(trace.sensor, span), ...within(trace.dots, span)]);

const sharesOf = (tallies: Tally[], elapsed: number): Shares => {
  const time = addUpZones(tallies.map((tally) => tally.time));
  // A few minutes of sensor time must not speak for a day of finger-pricks.
  const byTime = time.total > 0 && (time.total >= Math.min(HOUR, elapsed / 2) || !tallies.some(holdsDot));
  const { zones, sides, total } = byTime ? time : addUpZones(tallies.map(countsOf));
  return { basis: byTime ? 'time' : 'readings', zones, sides, total, coverage: elapsed && time.total / elapsed };
};

/** The figures of a span, from the tallies of its parts. Null without readings. */
export const figuresFrom = (tallies: Tally[], span: Span, now: number): Figures | null => {
  const stats = tallies.reduce<PeriodStats | null>((joined, tally) => joinStats(joined, tally.stats, span), null);
  return stats && { stats, shares: sharesOf(tallies, spanLength(soFar(span, now))) };
};

const figuresIn = remembered((_: Trace) => recentlyUsed<string, Figures | null>(4));

/** Null without readings. The card, the chart and the list share one answer. */
export const figuresOf = (trace: Trace, span: Span, now: number) =>
  figuresIn(trace).getOrMake([span.from, span.to, now].join(), () =>
    figuresFrom([tallyOf(trace, span, now)], span, now),
  );
