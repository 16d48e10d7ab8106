import { curveMonotoneX } from 'd3-shape';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { indexAtTime } from '@/lib/time/search';
import type { Span } from '@/lib/time/span';
import type { Point } from '@/ui-kit/chart/chart.types';
import { CURVE_WIDTH } from '@/ui-kit/chart/curve/curve.types';
import { pieceText, pointText, type Piece } from './curve-pieces';

/** The part of each run that crosses the span, with two readings more at each side to keep its shape there. */
export const runsAcross = (runs: GlucoseReading[][], { from, to }: Span) =>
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

/** A monotone curve, which passes through every point and never beyond one: its path, and the pieces of that. */
export const curveThrough = (points: Point[]) => {
  const pieces: Piece[] = [];
  let [at] = points;
  const lineTo = (x: number, y: number) => void pieces.push([at, (at = { x, y })]);
  const pen = {
    moveTo: (_x: number, _y: number) => {},
    closePath: () => {},
    lineTo,
    bezierCurveTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number) {
      // A piece no wider than the line is thick looks straight, and a straight one is a third of the text.
      if (x - at.x <= CURVE_WIDTH) lineTo(x, y);
      else pieces.push([at, { x: x1, y: y1 }, { x: x2, y: y2 }, (at = { x, y })]);
    },
  };
  // The curve calls only these four methods of a canvas.
  const curve = curveMonotoneX(pen as CanvasRenderingContext2D);
  curve.lineStart();
  for (const { x, y } of points) curve.point(x, y);
  curve.lineEnd();
  return { pieces, line: `M${pointText(points[0])}${pieces.map(pieceText).join('') || 'h0.1'}` };
};
