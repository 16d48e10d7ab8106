import { summariseDay, type DaySummary } from '@/features/glucose/rules/day-summary';
import { figuresFrom, tallyOf, type Figures, type Tally } from '@/features/glucose/rules/figures';
import type { GlucoseSample } from '@/features/glucose/rules/reading';
import type { Trace } from '@/features/glucose/rules/trace';
import type { LocalDay } from '@/lib/time/calendar';
import { within } from '@/lib/time/search';
import type { Span } from '@/lib/time/span';

export type PeriodData = {
  /** Built on first use. It reaches beyond the period. */
  readonly trace: Trace;
  figures: Figures | null;
  /** Only the days that have readings. */
  summaries: DaySummary[];
  leftOut: GlucoseSample[];
};

/** All that a day gives to any period that holds it. */
export type PreparedDay = { tally: Tally; summary: DaySummary | null; leftOut: GlucoseSample[] };

export const prepareDay = (trace: Trace, day: LocalDay, now: number): PreparedDay => {
  const tally = tallyOf(trace, day, now);
  return { tally, summary: summariseDay(trace, day, now, tally), leftOut: within(trace.leftOut, day) };
};

export const joinDays = (days: PreparedDay[], period: Span, now: number, trace: () => Trace): PeriodData => ({
  get trace() {
    return trace();
  },
  figures: figuresFrom(
    days.map(({ tally }) => tally),
    period,
    now,
  ),
  summaries: days.flatMap(({ summary }) => summary ?? []),
  leftOut: days.flatMap(({ leftOut }) => leftOut),
});
