import { range } from 'd3-array';
import type { GlucoseDisplay } from '@/features/glucose/display';
import { BAND, FAR_ABOVE } from '@/features/glucose/rules/band';
import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import { textWidth } from '@/lib/text-width';
import { gaps } from '@/styles/tokens';
import type { Column, PlotFrame } from '@/ui-kit/chart/chart.types';
import { labelAt, lineHeightOf, withoutOverlaps } from './labels';

/** Every scale is linear from 0 up to here, at least. */
export const STEADY_TOP = 300;
const STRIP_HEIGHT = 30;
const GRID_STEP = 50;
const MID_BAND_LINE = { 'mg/dL': 120, 'mmol/L': 7 * MGDL_PER_MMOL };
const VALUE_GAP = 6;

export type ChartSize = {
  width: number;
  height: number;
  fontSize: number;
  /** How much is drawn beyond each side of a zoomed span, as a share of it. */
  overscan: number;
};

export type Frame = PlotFrame & {
  display: GlucoseDisplay;
  /** Where a value is drawn: at its whole mg/dL, so that its colour agrees with its figure. */
  y: (mgdl: number) => number;
};

export const plotColumn = ({ width, fontSize }: Pick<ChartSize, 'width' | 'fontSize'>): Column => ({
  left: gaps.sm,
  width: width - gaps.sm - Math.ceil(textWidth('20.0', fontSize)) - VALUE_GAP - gaps.xs,
});

const roundedUp = (max: number, step: number) => Math.ceil(Math.round(max) / step) * step;

/** The top of the Day view's strip: 400, or the next 100 that holds the marks. */
export const stripCeiling = (max = 0) => Math.max(STEADY_TOP + 100, roundedUp(max, 100));

/** The top of a scale for many days: 300, or the next 50 that holds the marks. */
export const linearCeiling = (max = 0) => Math.max(STEADY_TOP, roundedUp(max, GRID_STEP));

type Scale = { top: number; linearTop: number; bottom: number; linearMax: number; ceiling: number };

const frameOf = (
  size: ChartSize,
  display: GlucoseDisplay,
  { top, linearTop, bottom, linearMax, ceiling }: Scale,
): Frame => {
  const { width, height, fontSize } = size;
  const plot = plotColumn(size);
  const right = plot.left + plot.width;
  const gutter = right + VALUE_GAP;
  const y = (mgdl: number) => {
    const value = Math.round(mgdl);
    return value > linearMax
      ? linearTop - ((linearTop - top) * (value - linearMax)) / (ceiling - linearMax)
      : bottom - ((bottom - linearTop) * value) / linearMax;
  };
  const valueLabel = (mgdl: number, role: 'in' | 'quiet') => ({
    ...labelAt(display.figure(mgdl), 0, y(mgdl) - lineHeightOf(fontSize) / 2, fontSize, role),
    left: gutter,
  });
  const grid = [...new Set([ceiling, ...range(linearMax, FAR_ABOVE - 1, -GRID_STEP), MID_BAND_LINE[display.unit]])];
  return {
    ...{ width, height, fontSize, display, y, top, linearTop, bottom, right, gutter },
    left: plot.left,
    bandTop: y(BAND.high),
    bandBottom: y(BAND.low),
    gridLines: grid.map(y),
    valueLabels: withoutOverlaps([
      valueLabel(BAND.high, 'in'),
      valueLabel(BAND.low, 'in'),
      ...grid.map((mgdl) => valueLabel(mgdl, 'quiet')),
    ]),
  };
};

/** The Day view's: 0–300 always takes the same room, and a strip over it squeezes the rest, up to `ceiling`. */
export const steadyFrame = (size: ChartSize, display: GlucoseDisplay, foot: number, ceiling: number) => {
  const top = Math.ceil(lineHeightOf(size.fontSize) / 2);
  return frameOf(size, display, {
    top,
    linearTop: top + STRIP_HEIGHT,
    bottom: size.height - foot,
    linearMax: STEADY_TOP,
    ceiling,
  });
};

/** Linear all the way from 0, so that lengths compare. There is room over it for a label. */
export const linearFrame = (size: ChartSize, display: GlucoseDisplay, foot: number, ceiling: number) => {
  const top = lineHeightOf(size.fontSize) + VALUE_GAP;
  return frameOf(size, display, { top, linearTop: top, bottom: size.height - foot, linearMax: ceiling, ceiling });
};
