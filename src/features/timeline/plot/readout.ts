import { fontSizeToFit, textWidth } from '@/lib/text-width';
import { gaps } from '@/styles/tokens';
import type { Box } from '@/ui-kit/chart/chart.types';
import { readoutLeft } from '@/ui-kit/chart/focus/Readout';
import type { Frame } from './frame';

/** Breaks a line at its dots and commas until each part fits. */
const wrapped = (line: string, fits: (text: string) => boolean): string[] => {
  const parts = /^(.+)(?: ·|,) (.+?)$/.exec(line);
  return fits(line) || !parts ? [line] : [...wrapped(parts[1], fits), parts[2]];
};

/** The dark bubble over `x`: at the top of the chart, or at the plot's foot if it would hide something there. */
export const readoutAt = (frame: Frame, x: number, text: string[], hides: (box: Box) => boolean) => {
  const room = frame.width - 2 * gaps.md;
  const lines = text.flatMap((line) => wrapped(line, (part) => fontSizeToFit(part, room, Infinity) >= frame.fontSize));
  const fontSize = Math.min(...lines.map((line) => fontSizeToFit(line, room, frame.fontSize + 1)));
  const width = 1.04 * Math.max(...lines.map((line) => textWidth(line, fontSize))) + gaps.lg;
  const height = lines.length * Math.ceil(1.25 * fontSize) + gaps.md;
  const bubble = { lines, fontSize, left: readoutLeft(x, width, frame.width), top: gaps.xs, width, height };
  return hides(bubble) ? { ...bubble, top: frame.bottom - height + gaps.xs } : bubble;
};
