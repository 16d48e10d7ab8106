import type { GlyphName } from '@/components/Glyph';
import type { Span } from '@/lib/time/span';
import type { Box, ChartLabel, Column, Dot, SidePath } from '../chart.types';

export const CURVE_WIDTH = 2.5;
export const DOT_SIZE = 11;
export const MARKER_SIZE = 22;

/** Something that moves with `time`, which the layout put at `x`, and never stretches. */
export type Pinned<Thing> = Thing & { key: string; time: number; x: number };

export type Marker = Pinned<Box> & {
  kind: 'meal' | 'workout';
  glyph: GlyphName;
  /** How many it stands for. */
  count: number;
  description: string;
};

export type CurveLayout = {
  span: Span;
  /** All that is drawn: the plot and, when zoomed, what a pan can bring into it. */
  canvas: Column;
  /** One path for each strength of shade, from 0 to 1. */
  walking: { path: string; strength: number }[];
  workouts: (Column & { isInView: boolean })[];
  /** One path for each unbroken line. */
  runs: { path: string; isInView: boolean }[];
  /** The curve where it is outside the band, and the area from there to the band. */
  outside: (SidePath & { areaPath: string })[];
  /** Single sensor readings. */
  points: SidePath[];
  hoursPath: string;
  midnightPath: string;
  gapsPath: string;
  dots: Pinned<Dot & { kind: 'meter' | 'latest' }>[];
  markers: Marker[];
  labels: Pinned<ChartLabel>[];
  timeLabels: Pinned<ChartLabel>[];
};
