import { summariseDay, type DaySummary } from '@/features/glucose/rules/day-summary';
import type { GlucoseSample } from '@/features/glucose/rules/reading';
import { statsOf, type PeriodStats } from '@/features/glucose/rules/stats';
import { buildTrace, within, type Trace } from '@/features/glucose/rules/trace';
import type { Period } from '@/lib/time/calendar';
import type { Span } from '@/lib/time/span';

export type PeriodData = {
  /** As read, margin included. */
  samples: GlucoseSample[];
  trace: Trace;
  stats: PeriodStats | null;
  /** Only the days that have readings. */
  summaries: DaySummary[];
};

export const preparePeriod = (samples: GlucoseSample[], period: Period, now: number): PeriodData => {
  const trace = buildTrace(samples);
  return {
    samples,
    trace,
    stats: statsOf(trace.readings, period),
    summaries: period.days.flatMap((day) => summariseDay(trace, day, now) ?? []),
  };
};

/** One trace across a day and whichever of its neighbours are loaded, for a zoomed view that crosses midnight. */
export const traceAcrossMidnight = (day: Span, own: PeriodData, before = own, after = own) =>
  buildTrace([
    ...within(before.samples, { from: -Infinity, to: day.from }),
    ...within(own.samples, day),
    ...within(after.samples, { from: day.to, to: Infinity }),
  ]);
