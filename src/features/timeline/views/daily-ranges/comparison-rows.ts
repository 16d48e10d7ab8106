import type { GlucoseDisplay } from '@/features/glucose/display';
import { BAND, ZONES } from '@/features/glucose/rules/band';
import { ENOUGH_COVERAGE, type DaySummary } from '@/features/glucose/rules/day-summary';
import type { Figures } from '@/features/glucose/rules/figures';
import { gmi, longStretchesBelow, variation } from '@/features/glucose/rules/many-days';
import { percentages } from '@/features/glucose/rules/shares';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countLabel, decimalLabel } from '@/lib/locale/numbers';
import type { Period } from '@/lib/time/calendar';
import type { ComparisonRow } from '@/ui-kit/ComparisonTable';
import type { PeriodData } from '../../reads/period-data';
import { coverageNote } from '../../wording/figures-wording';
import { MISSING } from '../../wording/period-wording';
import { zoneNames } from '../../wording/zone-names';

/** `data` is undefined until it has been read. */
export type ComparedPeriod = { period: Period; data: PeriodData | undefined };

type Measure = (column: Figures & { period: Period; summaries: DaySummary[] }) => string | false;

export const columnNotes = ({ period, data }: ComparedPeriod, now: number) =>
  [period.to > now && 'so far', data?.figures && coverageNote(data.figures.shares, ENOUGH_COVERAGE)].filter(
    (note) => typeof note === 'string',
  );

/** Two periods side by side. A row that neither has a figure for is left out. */
export const comparisonRows = (
  columns: ComparedPeriod[],
  now: number,
  display: GlucoseDisplay,
  locale: PhoneLocale,
): ComparisonRow[] => {
  const names = zoneNames(display);
  const low = display.figure(BAND.low);
  const percent = (value: number | null, digits: number) => value !== null && `${decimalLabel(value, locale, digits)}%`;
  const row = (handle: string, name: string, meaning: string, measure: Measure) => {
    const found = columns.map(
      ({ period, data }) => data?.figures && measure({ ...data.figures, period, summaries: data.summaries }),
    );
    const values = found.map((value, index) => value || (columns[index].data ? MISSING : '…'));
    return found.some(Boolean) ? [{ testID: `compare-${handle}`, name, meaning, values }] : [];
  };

  return [
    ...[...ZONES]
      .reverse()
      .flatMap((zone) =>
        row(
          zone,
          names[zone],
          `The share of sensor time, or without a sensor the number of readings, ${names[zone].toLowerCase().replace(/^\d/, 'in $&')} ${display.unit}.`,
          ({ shares }) =>
            shares.basis === 'time'
              ? `${percentages(shares).zones[zone]}%`
              : `${countLabel(shares.zones[zone], locale)} of ${countLabel(shares.total, locale)}`,
        ).map((made) => ({ ...made, zone })),
      ),
    ...row('average', 'Average', `The mean of all the period’s readings, in ${display.unit}.`, ({ stats }) =>
      display.figure(stats.avg),
    ),
    ...row(
      'stretches',
      `Below ${low} for 15 min or more`,
      `How many separate times the sensor stayed below ${display.withUnit(BAND.low)} for at least 15 minutes.`,
      ({ shares, summaries, period }) => shares.basis === 'time' && `${longStretchesBelow(summaries, period)}×`,
    ),
    ...row(
      'variation',
      'Variation (CV)',
      'How widely the sensor’s readings spread: their standard deviation as a share of their mean.',
      ({ shares, summaries }) => shares.basis === 'time' && percent(variation(summaries), 0),
    ),
    ...row(
      'gmi',
      'GMI',
      'The glucose management indicator is computed from the sensor’s average over 14 days or more, and is no lab result.',
      ({ shares, summaries, period }) => percent(gmi(summaries, period, shares.coverage, now), 1),
    ).map((made) => ({ ...made, aside: 'From the average; no lab result' })),
  ];
};
