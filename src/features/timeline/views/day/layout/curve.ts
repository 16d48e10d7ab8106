import { curveMonotoneX } from 'd3-shape';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { indexAtTime } from '@/lib/time/search';
import type { Span } from '@/lib/time/span';
import type { PlotFrame, Point } from '@/ui-kit/chart/chart.types';
import { CURVE_WIDTH } from '@/ui-kit/chart/curve/curve.types';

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

const tenths = (value: number) => Math.round(value * 10) / 10;

type BandEdges = Pick<PlotFrame, 'bandTop' | 'bandBottom'>;

/**
 * A monotone curve, which passes through every point and never beyond one. `outside` is each piece of it that leaves
 * the band, closed along the band's middle.
 */
export const curvePaths = (points: Point[], { bandTop, bandBottom }: BandEdges) => {
  const middle = tenths((bandTop + bandBottom) / 2);
  const isOutside = (y: number) => y < bandTop || y > bandBottom;
  let [line, outside, isOpen] = ['', '', false];
  let [penX, penY] = [0, 0];

  const close = () => {
    if (isOpen) outside += `V${middle}z`;
    isOpen = false;
  };
  const draw = (command: string, x: number, y: number) => {
    const piece = `${command}${tenths(x)} ${tenths(y)}`;
    if (line && (isOutside(penY) || isOutside(y))) {
      outside += isOpen ? piece : `M${tenths(penX)} ${middle}V${tenths(penY)}${piece}`;
      isOpen = true;
    } else close();
    line += piece;
    penX = x;
    penY = y;
  };
  const pen = {
    moveTo: (x: number, y: number) => draw('M', x, y),
    lineTo: (x: number, y: number) => draw('L', x, y),
    // A piece no wider than the line is thick looks straight, and a straight one is a third of the text.
    bezierCurveTo: (x1: number, y1: number, x2: number, y2: number, x: number, y: number) =>
      draw(x - penX <= CURVE_WIDTH ? 'L' : `C${tenths(x1)} ${tenths(y1)} ${tenths(x2)} ${tenths(y2)} `, x, y),
    closePath: () => {
      line += 'h0.1';
    },
  };
  // The curve calls only these four methods of a canvas.
  const curve = curveMonotoneX(pen as CanvasRenderingContext2D);
  curve.lineStart();
  for (const { x, y } of points) curve.point(x, y);
  curve.lineEnd();
  close();
  return { line, outside };
};

/** The pieces that run just beyond an edge: under it where `direction` is 1, and over it where -1. */
export const rimPath = (points: Point[], edge: number, direction: number) => {
  const isOnRim = ({ y }: Point) => (y - edge) * direction > 0 && (y - edge) * direction < 1.2 * CURVE_WIDTH;
  let path = '';
  for (let index = 1; index < points.length; index++) {
    const [a, b] = [points[index - 1], points[index]];
    if (isOnRim(a) && isOnRim(b)) path += `M${tenths(a.x)} ${tenths(a.y)}L${tenths(b.x)} ${tenths(b.y)}`;
  }
  return path;
};
