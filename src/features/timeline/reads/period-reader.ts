import { sum } from 'd3-array';
import type { Figures } from '@/features/glucose/rules/figures';
import { longStretchesBelow } from '@/features/glucose/rules/many-days';
import { coveragePercent, percentages } from '@/features/glucose/rules/shares';
import { CLOCK_SLACK } from '@/features/glucose/rules/sources';
import { buildTrace, TRACE_MARGIN, type Trace } from '@/features/glucose/rules/trace';
import type { HealthReader } from '@/features/health/health.types';
import { concatAll, consecutive } from '@/lib/arrays';
import { once, recentlyUsed } from '@/lib/remembered';
import type { Period } from '@/lib/time/calendar';
import { indexAtTime, touching } from '@/lib/time/search';
import { HOUR, widenSpan, type Span } from '@/lib/time/span';
import { joinDays, prepareDay, type PeriodData, type PreparedDay } from './period-data';
import { createSampleShelf, KEPT_DAYS, type Block, type Round } from './sample-shelf';

/** The clock moves a day's figures until its last reading has run out, and a stretch over midnight has been judged. */
const isOver = ({ to }: Span, now: number) => now >= to + HOUR;

const blocksBehind = (blocks: Block[], span: Span) => touching(blocks, widenSpan(span, TRACE_MARGIN));

/** Equal for as long as the span's trace is: its samples are the same, and so are those dated too far ahead. */
const stampOf = (blocks: Block[], span: Span, now: number) => {
  const behind = blocksBehind(blocks, span);
  const ahead = sum(
    behind.filter(({ to }) => to > now),
    ({ samples }) => samples.length - indexAtTime(samples, now + CLOCK_SLACK + 1),
  );
  return [span.from, span.to, ahead, ...behind.map(({ edition }) => edition)].join();
};

const traceOnDemand = (blocks: Block[], span: Span, now: number) => {
  const lists = blocksBehind(blocks, span).map(({ samples }) => samples);
  return once(() => buildTrace(concatAll(lists), now));
};

const printed = (figures: Figures | null) =>
  figures && [figures.shares.basis, percentages(figures.shares), coveragePercent(figures.shares.coverage)];

/** What the clock alone can change, as it is printed. */
const clockFigures = ({ figures, summaries }: PeriodData, period: Span, since: number) => {
  const open = summaries.filter((day) => !isOver(day, since));
  const days = open.map((day) => [printed(day), day.partial]);
  return JSON.stringify([printed(figures), days, longStretchesBelow(open, period)]);
};

/** Reads periods from a store, and keeps each day, so that only days which are new or have changed are computed. */
export const createPeriodReader = (reader: HealthReader) => {
  const readBlocks = createSampleShelf(reader);
  const keptDays = recentlyUsed<number, { prepared: PreparedDay; stamp: string | null }>(KEPT_DAYS);
  const origins = new WeakMap<PeriodData, { stamp: string; at: number; trace: () => Trace }>();

  const prepareDays = (blocks: Block[], { days }: Period, now: number, wholeTrace: () => Trace) => {
    const stamped = days.map((day) => ({ day, stamp: isOver(day, now) ? stampOf(blocks, day, now) : null }));
    for (const run of consecutive(stamped, ({ day, stamp }) => keptDays.get(day.from)?.stamp !== stamp || !stamp)) {
      const span = { from: run[0].day.from, to: run[run.length - 1].day.to };
      const trace = run.length === days.length ? wholeTrace : traceOnDemand(blocks, span, now);
      for (const { day, stamp } of run) keptDays.set(day.from, { prepared: prepareDay(trace(), day, now), stamp });
    }
    return days.flatMap(({ from }) => keptDays.get(from)?.prepared ?? []);
  };

  /** Gives `shown` itself back when nothing on screen would change. */
  return async (period: Period, round: Round, shown?: PeriodData): Promise<PeriodData> => {
    const blocks = await readBlocks(widenSpan(period, TRACE_MARGIN), round, Date.now());
    const now = Date.now();
    const stamp = stampOf(blocks, period, now);
    const origin = shown && origins.get(shown);
    const hasSameSamples = origin?.stamp === stamp;
    const trace = hasSameSamples ? origin.trace : traceOnDemand(blocks, period, now);
    const data = joinDays(prepareDays(blocks, period, now, trace), period, now, trace);
    origins.set(data, { stamp, at: now, trace });

    const looksTheSame =
      shown && hasSameSamples && clockFigures(shown, period, origin.at) === clockFigures(data, period, origin.at);
    return looksTheSame ? shown : data;
  };
};
