import type { GlucoseDisplay } from '@/features/glucose/display';
import { sideOf } from '@/features/glucose/rules/band';
import { ENOUGH_COVERAGE, type DaySummary } from '@/features/glucose/rules/day-summary';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { dayOfMonth, type LocalDay, type Period } from '@/lib/time/calendar';
import { clockLabel, shortDateLabel, weekdayLabel } from '@/lib/time/labels';
import { coverageNote, inBandPhrase } from '../../wording/figures-wording';
import { bandLabel, spoken } from '../../wording/period-wording';

const monthOf = ({ date }: LocalDay) => date.slice(0, -3);

/** `Mon 22`, with the month too where the period touches more than one. */
export const dayName = (day: LocalDay, { days }: Period, locale: PhoneLocale) =>
  monthOf(days[0]) === monthOf(days[days.length - 1])
    ? `${weekdayLabel(day.from)} ${dayOfMonth(day.date)}`
    : shortDateLabel(day.from, locale);

/** A day's low and high, or the one value where they read the same. */
export const rangeEnds = ({ stats: { lowest, highest } }: DaySummary, display: GlucoseDisplay) => {
  const [low, high] = [lowest, highest].map((reading) => ({
    text: display.reading(reading),
    tone: sideOf(reading.mgdl),
  }));
  return low.text === high.text ? [low] : [low, high];
};

export const averageLabel = ({ stats }: DaySummary, display: GlucoseDisplay) =>
  stats.count > 1 && `average ${display.figure(stats.avg)}`;

export const inBandLabel = ({ shares }: DaySummary, locale: PhoneLocale) => {
  const { figure, words } = inBandPhrase(shares, locale);
  return `${figure}${words} in`;
};

export const partialNote = ({ shares }: DaySummary) => coverageNote(shares, ENOUGH_COVERAGE);

/** All about a day, for a screen reader. */
export const describeDay = (day: DaySummary, display: GlucoseDisplay, locale: PhoneLocale) => {
  const [low, high] = [day.stats.lowest, day.stats.highest].map(
    (reading) => `${display.reading(reading)} at ${clockLabel(reading.time, locale)}`,
  );
  const extremes = day.stats.count > 1 ? [`low ${low}`, `high ${high}`] : [low];
  const inBand = `${inBandLabel(day, locale)} ${bandLabel(display)} ${display.unit}`;
  return `${spoken(shortDateLabel(day.from, locale), ...extremes, averageLabel(day, display), inBand, partialNote(day))}.`;
};
