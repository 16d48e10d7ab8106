import type { Box } from '@/ui-kit/chart/chart.types';

export const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));

const hundredths = (value: number) => Math.round(value * 100) / 100;

export const boxPath = ({ left, top, width, height }: Box) =>
  `M${hundredths(left)} ${hundredths(top)}h${hundredths(width)}v${hundredths(height)}h${hundredths(-width)}z`;

export const circlePath = (x: number, y: number, radius: number) =>
  `M${hundredths(x - radius)} ${hundredths(y)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

export const boxesTouch = (a: Box, b: Box, margin: number) =>
  a.left < b.left + b.width + margin &&
  b.left < a.left + a.width + margin &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;
