import { greatest, least } from 'd3-array';
import type { GlucoseDisplay } from '@/features/glucose/display';
import { BAND } from '@/features/glucose/rules/band';
import { HALF_HOUR_MINUTES, type HalfHour, type DayProfile } from '@/features/glucose/rules/profile';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countOf } from '@/lib/locale/numbers';
import { timeOfDayLabel } from '@/lib/time/labels';
import { listed } from '../../wording/period-wording';

export const NEEDS_DAYS = 'The pattern by time needs five days of sensor data.';

export const halfHourLabel = ({ minute }: HalfHour, locale: PhoneLocale) =>
  `${timeOfDayLabel(minute, locale)}–${timeOfDayLabel(minute + HALF_HOUR_MINUTES, locale)}`;

/** A half hour's figures, a line each. */
export const halfHourLines = (
  halfHour: HalfHour,
  { dots }: DayProfile,
  display: GlucoseDisplay,
  locale: PhoneLocale,
) => {
  const { minute, percentiles: at } = halfHour;
  const range = (low: number, high: number) => [...new Set([low, high].map(display.figure))].join('–');
  const singles = dots
    .filter((dot) => dot.minute >= minute && dot.minute < minute + HALF_HOUR_MINUTES)
    .map(({ reading }) => reading.mgdl);
  const tooFew =
    !singles.length && (halfHour.sensorDays ? `only ${countOf(halfHour.sensorDays, 'day', locale)}` : 'no readings');
  return [
    listed(halfHourLabel(halfHour, locale), at ? `median ${display.withUnit(at.p50)}` : tooFew),
    at && listed(`Half: ${range(at.p25, at.p75)}`, `9 in 10: ${range(at.p5, at.p95)}`),
    singles.length > 0 &&
      `${countOf(singles.length, 'meter or single reading', locale)}: ${range(Math.min(...singles), Math.max(...singles))}`,
  ].filter((line) => typeof line === 'string');
};

export const describeDaysOutside = ({ dates }: HalfHour, { figure }: GlucoseDisplay, locale: PhoneLocale) =>
  dates.any.length
    ? `below ${figure(BAND.low)} on ${dates.below.length} of ${countOf(dates.any.length, 'day', locale)}, above ${figure(BAND.high)} on ${dates.above.length}`
    : 'no readings';

/** What a screen reader hears of the pattern. */
export const describeProfile = ({ halfHours }: DayProfile, display: GlucoseDisplay, locale: PhoneLocale) => {
  const medians = halfHours.flatMap(({ minute, percentiles }) =>
    percentiles ? { minute, mgdl: percentiles.p50 } : [],
  );
  const low = least(medians, ({ mgdl }) => mgdl);
  const high = greatest(medians, ({ mgdl }) => mgdl);
  if (!low || !high) return NEEDS_DAYS;
  const at = ({ minute, mgdl }: typeof low) => `${display.figure(mgdl)} at ${timeOfDayLabel(minute, locale)}`;
  return `By time of day, the median runs from ${at(low)} to ${at(high)}.`;
};
