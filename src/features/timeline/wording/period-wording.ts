import type { GlucoseDisplay } from '@/features/glucose/display';
import { BAND } from '@/features/glucose/rules/band';
import type { PeriodStats } from '@/features/glucose/rules/stats';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countOf } from '@/lib/locale/numbers';
import { clockSpanLabel, dateSpanLabel, monthLabel } from '@/lib/time/labels';
import { MINUTE, type Span } from '@/lib/time/span';
import type { Place } from '../place';

export const MISSING = '—';

/** Facts side by side. */
export const listed = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** The same facts as a screen reader should say them. */
export const spoken = (...parts: Parameters<typeof listed>) =>
  listed(...parts)
    .replaceAll(' · ', ', ')
    .replaceAll(MISSING, 'unknown');

const toMinute = (time: number) => Math.round(time / MINUTE) * MINUTE;

const toMinutes = ({ from, to }: Span) => ({ from: toMinute(from), to: toMinute(to) });

export const datesLabel = ({ unit, days }: Pick<Place, 'unit' | 'days'>, span: Span, locale: PhoneLocale) =>
  unit === 'month' && !days ? monthLabel(span.from) : dateSpanLabel(toMinutes(span), locale);

export const hoursLabel = (zoom: Span | null, locale: PhoneLocale) =>
  zoom ? clockSpanLabel(toMinutes(zoom), locale) : '';

export const bandLabel = ({ figure }: GlucoseDisplay) => `${figure(BAND.low)}–${figure(BAND.high)}`;

export const sideNames = (display: GlucoseDisplay) => ({
  below: `Below ${display.figure(BAND.low)}`,
  in: `In ${bandLabel(display)}`,
  above: `Above ${display.figure(BAND.high)}`,
});

/** What a screen reader says for a chart. */
export const describeChart = (stats: PeriodStats | null | undefined, display: GlucoseDisplay, locale: PhoneLocale) => {
  const band = `The shaded band is ${display.figure(BAND.low)} to ${display.withUnit(BAND.high)}.`;
  if (!stats) return `Glucose chart. ${band}`;
  const { count, avg, lowest, highest } = stats;
  return `Glucose chart of ${countOf(count, 'reading', locale)}: average ${display.figure(avg)}, low ${display.reading(lowest)}, high ${display.reading(highest)} ${display.unit}. ${band}`;
};
