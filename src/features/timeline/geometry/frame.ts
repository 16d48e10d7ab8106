import type { GlucoseDisplay } from '@/features/glucose/display';
import { BAND, sideOf } from '@/features/glucose/rules/band';
import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import { textWidth } from '@/lib/text-width';
import { gaps, palette } from '@/styles/tokens';
import type { PlotFrame } from '@/ui-kit/chart/chart.types';
import { ZONE_TEXT_COLORS } from '@/ui-kit/chart/zone-paint';
import { labelAt, lineHeightOf, withoutOverlaps } from './labels';

const STEADY = { low: 40, high: 300 };
const GRID = {
  'mg/dL': [120, 240, 300, 400, 500, 600, 700],
  'mmol/L': [7, 13, 16, 20, 25, 30, 35].map((mmol) => mmol * MGDL_PER_MMOL),
};
/** From a mark to its printed value: clear of a meter dot or a hollow point. */
const LABEL_GAP = 6;

export type ChartSize = { width: number; plotHeight: number; fontSize: number };
export type ValueScale = { low: number; high: number };

/** 40–300, grown in steps to hold the period's lowest and highest. */
export const scaleFor = (extremes: { min: number; max: number } | null): ValueScale => ({
  low: Math.min(STEADY.low, Math.floor(Math.round(extremes?.min ?? STEADY.low) / 20) * 20),
  high: Math.max(STEADY.high, Math.ceil(Math.round(extremes?.max ?? 0) / 100) * 100),
});

export type Frame = PlotFrame & {
  fontSize: number;
  display: GlucoseDisplay;
  /** Where a value is drawn: at its whole mg/dL, so that its colour agrees with its figure. */
  y: (mgdl: number) => number;
};

/** The plot, band and value axis, from `top` down. */
export const layoutFrame = (
  { width, plotHeight, fontSize }: ChartSize,
  top: number,
  scale: ValueScale,
  display: GlucoseDisplay,
): Frame => {
  const left = gaps.sm;
  const right = width - Math.ceil(textWidth('20.0', fontSize)) - gaps.md;
  const bottom = top + plotHeight;
  const labelRoom = lineHeightOf(fontSize) + LABEL_GAP;
  const perMgdl = (plotHeight - 2 * labelRoom) / (scale.high - scale.low);
  const y = (mgdl: number) => bottom - labelRoom - perMgdl * (Math.round(mgdl) - scale.low);

  const valueLabel = (mgdl: number, isEdge: boolean) => ({
    ...labelAt(
      display.figure(mgdl),
      0,
      y(mgdl) - lineHeightOf(fontSize) / 2,
      isEdge ? { fontSize, color: palette.teal, weight: 'bold' } : { fontSize },
    ),
    left: right + LABEL_GAP,
  });
  const grid = GRID[display.unit].filter((mgdl) => mgdl <= scale.high);

  return {
    width,
    left,
    right,
    top,
    bottom,
    fontSize,
    display,
    y,
    bandTop: y(BAND.high),
    bandBottom: y(BAND.low),
    gridPath: grid.map((mgdl) => `M${left} ${y(mgdl)}H${right}`).join(''),
    valueLabels: withoutOverlaps([
      valueLabel(BAND.high, true),
      valueLabel(BAND.low, true),
      ...grid.map((mgdl) => valueLabel(mgdl, false)),
    ]),
  };
};

const extremeLabel = (frame: Frame, end: 'low' | 'high', x: number, mgdl: number, fontSize: number) => {
  const height = lineHeightOf(fontSize);
  const top = frame.y(mgdl) + (end === 'low' ? LABEL_GAP : -LABEL_GAP - height);
  const crossesAnEdge = [frame.bandTop, frame.bandBottom].some((edge) => edge > top + 1 && edge < top + height - 1);
  return labelAt(frame.display.figure(mgdl), x, top, {
    fontSize,
    color: ZONE_TEXT_COLORS[sideOf(mgdl)],
    weight: 'medium',
    ground: crossesAnEdge ? palette.card : undefined,
  });
};

/** The high printed over its mark and the low under its own, or one of them where they read the same. */
export const extremeLabels = (
  frame: Frame,
  { min, max }: { min: number; max: number },
  lowX: number,
  highX: number,
  fontSize = frame.fontSize,
) => {
  const [high, low] = [
    extremeLabel(frame, 'high', highX, max, fontSize),
    extremeLabel(frame, 'low', lowX, min, fontSize),
  ];
  if (high.text !== low.text) return [high, low];
  return [sideOf(min) === 'below' ? low : high];
};
