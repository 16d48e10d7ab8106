import type { GlyphName } from '@/components/Glyph';
import type { Box, ChartLabel, Point } from '../chart/chart.types';
import type { ReadoutLayout } from '../chart/Readout';

export type Stretch = { left: number; width: number };

export type DayLayout = {
  height: number;
  /** The strip that holds the times. */
  axis: Box;
  /** Walking, as one path for each strength of shade. */
  walking: { path: string; opacity: number }[];
  workouts: Stretch[];
  /** One path for each unbroken line. */
  runs: string[];
  /** Single sensor readings. */
  pointsPath: string;
  meterDots: (Point & { color: string })[];
  /** The baseline, the ticks and midnight. */
  rulesPath: string;
  /** Long gaps and the present. */
  dottedPath: string;
  labels: ChartLabel[];
};

/** What the person has picked out: a reading, a gap, a stretch of the axis or a workout. */
export type FocusLayout = {
  readout: ReadoutLayout;
  cursorX?: number;
  point?: Point & { color: string };
  selection?: Stretch;
};

export type LaneMarker = { key: string; x: number; glyph: GlyphName; label: string; count: number };
