import type { SideInk } from '../../inks';
import type { Box, ChartLabel, SidePath, ZonePath } from '../chart.types';

/** One day from its low to its high. `side` is set where all of it lies on one. */
export type RangeShape = Box & { date: string; side: SideInk | null; partial: boolean };

export type RangesLayout = {
  ranges: RangeShape[];
  /** Under the days: triangles for a low, and a half-filled ring for a partial day. */
  lowsPath: string;
  partialRingsPath: string;
  partialHalvesPath: string;
  labels: ChartLabel[];
};

export type BarsLayout = RangesLayout & { middlesPath: string; averagesPath: string; outlinesPath: string };

export type WhiskersLayout = RangesLayout & {
  caps: SidePath[];
  averageLinePath: string;
  averagePointsPath: string;
  shares: ZonePath[];
};
