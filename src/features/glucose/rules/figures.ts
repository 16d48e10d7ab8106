import { HOUR, spanLength, type Span } from '@/lib/time/span';
import type { GlucoseReading } from './reading';
import { addUpZones, countByZone, timeByZone, type Shares } from './shares';
import { joinStats, statsOf, type PeriodStats } from './stats';
import { soFar, within } from './time-order';
import type { Trace } from './trace';

export type Figures = { stats: PeriodStats; shares: Shares };

/** What a span adds to the figures of a longer one. Without readings, it can still hold the end of an earlier one. */
export type Tally = { readings: GlucoseReading[]; stats: PeriodStats | null; time: ReturnType<typeof timeByZone> };

export const tallyOf = (trace: Trace, span: Span, now: number): Tally => {
  const readings = within(trace.readings, span);
  return { readings, stats: statsOf(readings, span), time: timeByZone(trace.cover, soFar(span, now)) };
};

const holdsDot = ({ readings }: Tally) => readings.some(({ kind }) => kind === 'meter');

const sharesOf = (tallies: Tally[], elapsed: number): Shares => {
  const time = addUpZones(tallies.map((tally) => tally.time));
  // A few minutes of sensor time must not speak for a day of finger-pricks.
  const byTime = time.total > 0 && (time.total >= Math.min(HOUR, elapsed / 2) || !tallies.some(holdsDot));
  const { zones, sides, total } = byTime ? time : addUpZones(tallies.map(({ readings }) => countByZone(readings)));
  return { basis: byTime ? 'time' : 'readings', zones, sides, total, coverage: elapsed && time.total / elapsed };
};

/** The figures of a span, from the tallies of its parts in time order. Null without readings. */
export const figuresFrom = (tallies: Tally[], span: Span, now: number): Figures | null => {
  const stats = joinStats(
    tallies.flatMap((tally) => tally.stats ?? []),
    span,
  );
  return stats && { stats, shares: sharesOf(tallies, spanLength(soFar(span, now))) };
};

/** Null without readings. */
export const figuresOf = (trace: Trace, span: Span, now: number) => figuresFrom([tallyOf(trace, span, now)], span, now);
