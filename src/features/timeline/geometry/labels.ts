import { textWidth } from '@/lib/text-width';
import { palette } from '@/styles/tokens';
import type { Box, ChartLabel } from '@/ui-kit/chart/chart.types';
import { boxesTouch, clamp } from './shapes';

const REGULAR_TO_SEMIBOLD = 0.96;
const GROUND_PADDING = 3;
const BREATHING_ROOM = 3;

export const lineHeightOf = (fontSize: number) => Math.round(fontSize * 1.25);

type LabelStyle = Pick<ChartLabel, 'fontSize'> & Partial<Pick<ChartLabel, 'color' | 'weight' | 'ground'>>;

/** A label centred on `x`. */
export const labelAt = (text: string, x: number, top: number, style: LabelStyle): ChartLabel => {
  const { fontSize, color = palette.quiet, weight = 'regular', ground } = style;
  const width =
    textWidth(text, fontSize) * (weight === 'regular' ? REGULAR_TO_SEMIBOLD : 1) + (ground ? 2 * GROUND_PADDING : 0);
  return { text, left: x - width / 2, top, width, height: lineHeightOf(fontSize), fontSize, color, weight, ground };
};

export const keepBetween = <Shape extends Box>(box: Shape, left: number, right: number): Shape => ({
  ...box,
  left: clamp(box.left, left, right - box.width),
});

/** Keeps each label, in order of importance, unless it would cover an earlier one or an obstacle. */
export const withoutOverlaps = (labels: ChartLabel[], obstacles: Box[] = []) => {
  const taken = [...obstacles];
  return labels.filter((label) => !taken.some((box) => boxesTouch(box, label, BREATHING_ROOM)) && taken.push(label));
};
