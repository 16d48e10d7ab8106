import { rollups } from 'd3-array';
import type { Box, Point, SidePath } from '@/ui-kit/chart/chart.types';

const hundredths = (value: number) => Math.round(value * 100) / 100;

export const boxPath = ({ left, top, width, height }: Box) =>
  `M${hundredths(left)} ${hundredths(top)}h${hundredths(width)}v${hundredths(height)}h${hundredths(-width)}z`;

export const circlePath = (x: number, y: number, radius: number) =>
  `M${hundredths(x - radius)} ${hundredths(y)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

export const uprightsPath = (xs: number[], top: number, bottom: number) =>
  xs.map((x) => `M${hundredths(x)} ${top}V${bottom}`).join('');

/** One path for each side, so that many marks are few shapes. */
export const pathsBySide = (marks: SidePath[]): SidePath[] =>
  rollups(
    marks,
    (alike) => alike.map(({ path }) => path).join(''),
    ({ side }) => side,
  ).map(([side, path]) => ({ side, path }));

export const squareAround = ({ x, y }: Point, size: number): Box => ({
  left: x - size / 2,
  top: y - size / 2,
  width: size,
  height: size,
});

/** `margin` is the room that they need side by side. */
export const boxesTouch = (a: Box, b: Box, margin = 0) =>
  a.left < b.left + b.width + margin &&
  b.left < a.left + a.width + margin &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;
