import type { GlucoseDisplay } from '@/features/glucose/display';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { coveragePercent, percentages, type Shares } from '@/features/glucose/rules/shares';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countLabel, countOf } from '@/lib/locale/numbers';
import { durationLabel } from '@/lib/time/labels';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import type { FiguresCardProps, Phrase } from '@/ui-kit/FiguresCard';

/** A reading older than this is no longer the present value. */
const FRESH_FOR = 20 * MINUTE;
const FULL_COVERAGE = 0.95;

/** A time that is not zero never reads as 0. */
export const lengthLabel = (time: number) => (time < MINUTE / 2 ? '<1 min' : durationLabel(time));

/** `72%`, or `4 of 5` where readings are counted. */
export const inBandPhrase = (shares: Shares, locale: PhoneLocale): Phrase => ({
  tone: 'plain',
  handle: 'stat-in-band',
  ...(shares.basis === 'time'
    ? { figure: percentages(shares).sides.in, words: '%' }
    : { figure: countLabel(shares.sides.in, locale), words: ` of ${countLabel(shares.total, locale)}` }),
});

/** How much was above and below: a duration within a day, a share of many days, or a count of readings. */
export const outsidePhrases = (shares: Shares, isOneDay: boolean, locale: PhoneLocale) => {
  const amountOn = (side: 'above' | 'below') => {
    if (shares.basis === 'readings') return countLabel(shares.sides[side], locale);
    return isOneDay ? lengthLabel(shares.sides[side]) : `${percentages(shares).sides[side]}%`;
  };
  return (['above', 'below'] as const)
    .filter((side) => shares.sides[side] > 0)
    .map((side): Phrase => ({ figure: amountOn(side), words: ` ${side}`, tone: side }));
};

export const coverageNote = ({ basis, coverage }: Shares, under = FULL_COVERAGE) =>
  basis === 'time' && coverage < under && `${coveragePercent(coverage)}% coverage`;

export const ageLabel = (age: number, locale: PhoneLocale) => {
  if (age < MINUTE) return 'just now';
  if (age >= 2 * DAY) return `${countOf(Math.floor(age / DAY), 'day', locale)} ago`;
  return `${durationLabel(age - (age % (age < 2 * HOUR ? MINUTE : HOUR)))} ago`;
};

/** Readings can reach the health store hours late. Then the age leads, and the value turns quiet. */
export const latestLead = (
  reading: GlucoseReading,
  now: number,
  display: GlucoseDisplay,
  locale: PhoneLocale,
): Pick<FiguresCardProps['lead'], 'figure' | 'caption'> => {
  const age = ageLabel(now - reading.time, locale);
  return now - reading.time > FRESH_FOR
    ? { figure: age, caption: `· ${display.reading(reading)} ${display.unit}` }
    : { figure: display.reading(reading), caption: `${display.unit} · ${age}` };
};
