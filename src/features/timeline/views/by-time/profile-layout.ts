import { max, range } from 'd3-array';
import { area, curveMonotoneX, line } from 'd3-shape';
import { sideOf } from '@/features/glucose/rules/band';
import { HALF_HOUR_MINUTES, type Percentiles, type DayProfile } from '@/features/glucose/rules/profile';
import { consecutive } from '@/lib/arrays';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { timeOfDayTick } from '@/lib/time/labels';
import { DAY, MINUTE } from '@/lib/time/span';
import type { ProfileLayout } from '@/ui-kit/chart/ProfileMarks';
import type { Frame } from '../../plot/frame';
import { uprightsPath } from '../../plot/shapes';
import { tickStep, timeLabels } from '../../plot/time-axis';

export const xAtMinute = ({ left, right }: Frame, minute: number) => left + ((right - left) * minute * MINUTE) / DAY;

export const highestMark = ({ halfHours, dots }: DayProfile) =>
  max([...halfHours.map(({ percentiles }) => percentiles?.p95 ?? 0), ...dots.map(({ reading }) => reading.mgdl)]);

type Station = Percentiles & { x: number };

/** Each unbroken run of half hours, at their middles. One that stands alone takes its own width, or it would not show. */
const stationRuns = (frame: Frame, { halfHours }: DayProfile): Station[][] =>
  consecutive(halfHours, ({ percentiles }) => percentiles !== null).map((run) =>
    run.flatMap(({ minute, percentiles }) =>
      (run.length > 1 ? [0.5] : [0.1, 0.9]).flatMap((share) =>
        percentiles ? { ...percentiles, x: xAtMinute(frame, minute + share * HALF_HOUR_MINUTES) } : [],
      ),
    ),
  );

export const layoutProfile = (frame: Frame, profile: DayProfile, locale: PhoneLocale): ProfileLayout => {
  const runs = stationRuns(frame, profile);
  const xOf = ({ x }: Station) => x;
  const yOf = (percentile: keyof Percentiles) => (station: Station) => frame.y(station[percentile]);
  const drawn = (shape: (run: Station[]) => string | null) => runs.map((run) => shape(run)).join('');
  const step = tickStep(frame, DAY);
  const ticks = range(0, DAY / MINUTE + 1, step).map((minute) => ({
    minute,
    x: xAtMinute(frame, minute),
    text: timeOfDayTick(minute, locale),
  }));
  return {
    outerPath: drawn(area(xOf, yOf('p5'), yOf('p95')).curve(curveMonotoneX)),
    innerPath: drawn(area(xOf, yOf('p25'), yOf('p75')).curve(curveMonotoneX)),
    medianPath: drawn(line(xOf, yOf('p50')).curve(curveMonotoneX)),
    hoursPath: uprightsPath(
      ticks.slice(1, -1).map(({ x }) => x),
      frame.top,
      frame.bottom,
    ),
    dots: profile.dots.map(({ minute, reading: { mgdl } }) => ({
      x: xAtMinute(frame, minute),
      y: frame.y(mgdl),
      side: sideOf(mgdl),
    })),
    labels: timeLabels(frame, ticks, step),
  };
};
