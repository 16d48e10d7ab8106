import { clamp } from '@/lib/clamp';
import { spanLength, type Span } from '@/lib/time/span';
import type { Column } from '@/ui-kit/chart/chart.types';
import type { Frame } from './frame';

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
    /** The part of an interval that lies in `bounds`, at least `narrowest` wide. */
    column: ({ from, to }: Span, narrowest = 0, bounds = span): Column => {
      const [start, end] = [x(Math.max(from, bounds.from)), x(Math.min(to, bounds.to))];
      const width = Math.max(narrowest, end - start);
      return { left: (start + end - width) / 2, width };
    },
  };
};

export type TimeScale = ReturnType<typeof timeScale>;
