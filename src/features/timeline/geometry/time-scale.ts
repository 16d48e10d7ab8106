import { spanLength, type Span } from '@/lib/time/span';
import type { Stretch } from '@/ui-kit/day/day.types';
import type { Frame } from './frame';
import { clamp } from './shapes';

/** Maps the visible span onto the plot's width. */
export const timeScale = ({ left, right }: Frame, span: Span) => {
  const perPoint = spanLength(span) / (right - left);
  const x = (time: number) => left + (time - span.from) / perPoint;
  return {
    span,
    /** Milliseconds to a point. */
    perPoint,
    x,
    timeAt: (atX: number) => span.from + (clamp(atX, left, right) - left) * perPoint,
    /** The visible part of an interval, at least `narrowest` wide. */
    stretch: (from: number, to: number, narrowest = 0): Stretch => {
      const [start, end] = [Math.max(left, x(from)), Math.min(right, x(to))];
      const width = Math.max(narrowest, end - start);
      return { left: (start + end - width) / 2, width };
    },
  };
};

export type TimeScale = ReturnType<typeof timeScale>;
