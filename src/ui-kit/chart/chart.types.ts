import type { typefaces } from '@/styles/tokens';

export type Box = { left: number; top: number; width: number; height: number };

export type Point = { x: number; y: number };

export type ChartLabel = Box & {
  text: string;
  fontSize: number;
  color: string;
  weight: keyof typeof typefaces;
  /** Draws the label on a rounded ground of this colour. */
  ground?: string;
};

/** What the three views share. Coordinates are points from the chart's top left. */
export type PlotFrame = {
  width: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  bandTop: number;
  bandBottom: number;
  gridPath: string;
  valueLabels: ChartLabel[];
};
