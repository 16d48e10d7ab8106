import { curveMonotoneX } from 'd3-shape';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { indexAtTime } from '@/features/glucose/rules/trace';
import type { Span } from '@/lib/time/span';
import type { Point } from '@/ui-kit/chart/chart.types';

/** The part of each run that crosses the span, with two readings more at each side to keep its shape there. */
export const visibleRuns = (runs: GlucoseReading[][], { from, to }: Span) =>
  runs
    .filter((run) => run[0].time < to && run[run.length - 1].time >= from)
    .map((run) => run.slice(Math.max(0, indexAtTime(run, from) - 2), indexAtTime(run, to) + 2));

/** A run's two ends, and the lowest and highest reading of each one-point column between them. */
export const thinnedPoints = (run: GlucoseReading[], x: (time: number) => number, y: (mgdl: number) => number) => {
  const points: Point[] = [];
  let kept = -1;
  const keep = (index: number) => {
    if (index > kept) points.push({ x: x(run[index].time), y: y(run[index].mgdl) });
    kept = Math.max(kept, index);
  };

  keep(0);
  for (let first = 0, next = 1; first < run.length; first = next++) {
    const column = Math.floor(x(run[first].time));
    let lowest = first;
    let highest = first;
    for (; next < run.length && Math.floor(x(run[next].time)) === column; next++) {
      if (run[next].mgdl < run[lowest].mgdl) lowest = next;
      if (run[next].mgdl > run[highest].mgdl) highest = next;
    }
    keep(Math.min(lowest, highest));
    keep(Math.max(lowest, highest));
  }
  keep(run.length - 1);
  return points;
};

const tenths = (value: number) => Math.round(value * 10) / 10;

/** A monotone curve: it passes through every point and never beyond one. */
export const curvePath = (points: Point[]) => {
  let path = '';
  let penX = 0;
  const lineTo = (x: number, y: number) => {
    path += `${path ? 'L' : 'M'}${tenths(x)} ${tenths(y)}`;
    penX = x;
  };
  const pen = {
    moveTo: lineTo,
    lineTo,
    bezierCurveTo: (x1: number, y1: number, x2: number, y2: number, x: number, y: number) => {
      // Within one point's width a curve is a straight line, at a third of the text.
      if (x - penX < 1) return lineTo(x, y);
      path += `C${tenths(x1)} ${tenths(y1)} ${tenths(x2)} ${tenths(y2)} ${tenths(x)} ${tenths(y)}`;
      penX = x;
    },
    closePath: () => {
      path += 'h0.1';
    },
  };
  // The curve calls only these four methods of a canvas.
  const curve = curveMonotoneX(pen as CanvasRenderingContext2D);
  curve.lineStart();
  for (const { x, y } of points) curve.point(x, y);
  curve.lineEnd();
  return path;
};
