import type { SideInk, Tone, ZoneInk } from '../inks';

// Coordinates are points from the chart's top left.
export type Point = { x: number; y: number };
export type Column = { left: number; width: number };
export type Box = Column & { top: number; height: number };

export type ChartLabel = Box & {
  text: string;
  role: Tone | 'today';
  /** What lies behind a label that stands on a grid line, which is then hidden there. */
  ground?: 'band' | 'strip' | 'card';
};

export type Dot = Point & { side: SideInk };

export type SidePath = { side: SideInk; path: string };
export type ZonePath = { zone: ZoneInk; path: string };

export type PlotFrame = {
  width: number;
  height: number;
  fontSize: number;
  left: number;
  right: number;
  /** Where the value axis and the key's button begin. Labels and dots may overhang the plot as far as this. */
  gutter: number;
  top: number;
  bottom: number;
  /** Where the linear scale begins. Above it lies the Day view's squeezed strip. */
  linearTop: number;
  bandTop: number;
  bandBottom: number;
  gridLines: number[];
  valueLabels: ChartLabel[];
};
