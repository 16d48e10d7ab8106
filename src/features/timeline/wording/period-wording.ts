import type { GlucoseDisplay } from '@/features/glucose/display';
import { BAND, FAR_BELOW } from '@/features/glucose/rules/band';
import type { DaySummary } from '@/features/glucose/rules/day-summary';
import type { PeriodStats } from '@/features/glucose/rules/stats';
import { coveragePercent } from '@/features/glucose/rules/shares';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countOf } from '@/lib/locale/numbers';
import type { PeriodUnit } from '@/lib/time/calendar';
import { clockLabel, clockSpanLabel, dateSpanLabel, monthLabel, zoneLabel } from '@/lib/time/labels';
import { type Span } from '@/lib/time/span';

const hoursLabel = (span: Span, locale: PhoneLocale) =>
  clockSpanLabel(span, locale).replace('12:00 AM–12:00 AM', 'All day');

export const headingOf = (unit: PeriodUnit, span: Span, locale: PhoneLocale) => ({
  title: unit === 'month' ? monthLabel(span.from) : dateSpanLabel(span, locale),
  subtitle: (unit === 'day' ? `${hoursLabel(span, locale)} · ` : '') + zoneLabel(span, locale),
});

export const rangeLabel = (min: number, max: number, { figure }: GlucoseDisplay) =>
  figure(min) === figure(max) ? figure(min) : `${figure(min)}–${figure(max)}`;

/** What a screen reader says for the chart. */
export const describeChart = (stats: PeriodStats | null, display: GlucoseDisplay, locale: PhoneLocale) => {
  const band = `The shaded band is ${display.figure(BAND.low)} to ${display.withUnit(BAND.high)}.`;
  if (!stats) return `Glucose chart. ${band}`;
  const { count, avg, min, max } = stats;
  return `Glucose chart of ${countOf(count, 'reading', locale)}: average ${display.figure(avg)}, low ${display.figure(min)}, high ${display.withUnit(max)}. ${band}`;
};

export const lowNoteOf = ({ lowMarks }: DaySummary, { figure }: GlucoseDisplay) =>
  ['', `below ${figure(BAND.low)}`, `below ${figure(FAR_BELOW)}`][lowMarks];

export const describeExtremes = (
  { stats: { lowest, highest, count } }: DaySummary,
  { figure }: GlucoseDisplay,
  locale: PhoneLocale,
) => {
  const [low, high] = [lowest, highest].map(({ mgdl, time }) => `${figure(mgdl)} at ${clockLabel(time, locale)}`);
  return count === 1 ? low : `Low ${low} · high ${high}`;
};

/** The average, and how much data is behind it. */
export const describeAverage = (summary: DaySummary, { figure }: GlucoseDisplay, locale: PhoneLocale) => {
  const {
    isSensorDay,
    shares,
    stats: { avg, count },
    partial,
  } = summary;
  const basis = isSensorDay ? `sensor data ${coveragePercent(shares.coverage)}%` : countOf(count, 'reading', locale);
  return `Average ${figure(avg)} · ${basis}${partial ? ' (partial)' : ''}`;
};
