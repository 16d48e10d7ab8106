import { clamp } from '@/lib/clamp';
import { textWidth } from '@/lib/text-width';
import type { Box, ChartLabel, PlotFrame } from '@/ui-kit/chart/chart.types';
import { boxesTouch } from './shapes';

export const BREATHING_ROOM = 3;

export const lineHeightOf = (fontSize: number) => Math.round(fontSize * 1.2);

/** A label centred on `x`. */
export const labelAt = (
  text: string,
  x: number,
  top: number,
  fontSize: number,
  role: ChartLabel['role'] = 'quiet',
): ChartLabel => {
  const width = textWidth(text, fontSize);
  return { text, role, left: x - width / 2, top, width, height: lineHeightOf(fontSize) };
};

export const keepBetween = <Shape extends Box>(box: Shape, left: number, right: number): Shape => ({
  ...box,
  left: clamp(box.left, left, right - box.width),
});

/** Whether a label waits wholly out of sight, for a pan to bring it in. One that is cut would be misread. */
export const isOutOfSight = ({ left, width }: Box, { gutter }: PlotFrame) => left > gutter || left + width < 0;

/** Keeps each label, in order of importance, unless it would cover an earlier one. */
export const withoutOverlaps = <Label extends Box>(labels: Label[], room = BREATHING_ROOM) => {
  const kept: Label[] = [];
  for (const label of labels) if (!kept.some((box) => boxesTouch(box, label, room))) kept.push(label);
  return kept;
};
