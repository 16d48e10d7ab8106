import { least } from 'd3-array';
import { clamp } from '@/lib/clamp';
import { metrics } from '@/styles/tokens';
import type { Box, PlotFrame, Point } from '@/ui-kit/chart/chart.types';

/** How far from a mark a finger may land. */
export const REACH = metrics.touch / 2;

export const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export const distanceToSegment = (point: Point, a: Point, b: Point) => {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = clamp(((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return distance(point, { x: a.x + along * dx, y: a.y + along * dy });
};

const middleOf = ({ left, top, width, height }: Box) => ({ x: left + width / 2, y: top + height / 2 });

/** Each box has a thumb-sized target. Where targets overlap, the nearest box gets the tap. */
export const nearestBox = <Target extends Box>(boxes: Target[], tap: Point) => {
  const isInReach = ({ x, y }: Point) => Math.abs(x - tap.x) <= REACH && Math.abs(y - tap.y) <= REACH;
  return least(
    boxes.filter((box) => isInReach(middleOf(box))),
    (box) => distance(middleOf(box), tap),
  );
};

/** Which of `count` equal columns across the plot holds `x`. */
export const columnIndexAt = ({ left, right }: PlotFrame, count: number, x: number) =>
  clamp(Math.floor((count * (x - left)) / (right - left)), 0, count - 1);
