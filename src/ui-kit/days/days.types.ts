import type { Box, ChartLabel } from '../chart/chart.types';

/** One day's shape from its low to its high. `color` is set where it lies in one zone. */
export type RangeShape = Box & { date: string; color: string | null; partial: boolean };

/** The marks under the days, shared by Week and Month. */
export type DayFlagsLayout = { lowPath: string; partialRingPath: string; partialHalfPath: string };

type DaysLayout = { height: number; flags: DayFlagsLayout; labels: ChartLabel[] };

export type MonthLayout = DaysLayout & {
  bars: RangeShape[];
  middlePath: string;
  averagePath: string;
  partialOutlinePath: string;
  partialAveragePath: string;
};

export type WeekLayout = DaysLayout & {
  whiskers: RangeShape[];
  caps: (Box & { color: string })[];
  averageLinePath: string;
  averagePointsPath: string;
  sharePaths: { below: string; in: string; above: string };
};
