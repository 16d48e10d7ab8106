import { bisector } from 'd3-array';
import { clamp } from '@/lib/clamp';
import type { Box, Point } from '@/ui-kit/chart/chart.types';

const CLEARANCE = 2.5;

const indexAtX = bisector(({ x }: Point) => x).left;

const levelAt = (a: Point, b: Point, x: number) => a.y + (b.y - a.y) * clamp((x - a.x) / (b.x - a.x || 1), 0, 1);

/** Whether a line through these points may touch a box. A curved piece can lie anywhere between its two ends. */
export const lineTouches = (points: Point[], { left, top, width, height }: Box, isCurved = false) => {
  const [start, end] = [left - CLEARANCE, left + width + CLEARANCE];
  for (let index = indexAtX(points, start); index < points.length; index++) {
    const [a, b] = [points[Math.max(0, index - 1)], points[index]];
    if (a.x > end) return false;
    const levels = isCurved ? [a.y, b.y] : [levelAt(a, b, start), levelAt(a, b, end)];
    if (Math.max(...levels) > top - CLEARANCE && Math.min(...levels) < top + height + CLEARANCE) return true;
  }
  return false;
};
