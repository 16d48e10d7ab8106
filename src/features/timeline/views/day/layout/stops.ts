import { sideOf } from '@/features/glucose/rules/band';
import { LONGEST_JOIN } from '@/features/glucose/rules/lines';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Trace } from '@/features/glucose/rules/trace';
import { clamp } from '@/lib/clamp';
import { within } from '@/lib/time/search';
import type { Dot, Point } from '@/ui-kit/chart/chart.types';
import type { Frame } from '../../../plot/frame';
import type { TimeScale } from '../../../plot/time-scale';

/** A meter dot catches a finger from this much further than the curve does. */
export const DOT_PULL = 4;
export const DOT_REACH = 12;

type Stop = Dot & { id: string };

/** The readings that a sliding finger can stop at, as plain points that the UI thread can hold. */
export type Stops = { lines: Stop[][]; lineReach: number; dots: Stop[]; left: number; right: number };

export const stopsOf = (trace: Trace, { y, left, right }: Frame, { span, x, perPoint }: TimeScale): Stops => {
  const placed = (readings: GlucoseReading[]) =>
    within(readings, span).map(({ id, time, mgdl }) => ({ id, x: x(time), y: y(mgdl), side: sideOf(mgdl) }));
  return {
    lines: trace.runs().map(placed),
    lineReach: (LONGEST_JOIN / 2 + 1) / perPoint,
    dots: placed(trace.dots),
    left,
    right,
  };
};

const nearest = (stops: Stop[], axis: keyof Point, finger: Point, reach: number) => {
  'worklet';
  let found: Stop | undefined;
  let shortest = reach;
  for (const stop of stops) {
    const away = Math.abs(stop[axis] - finger[axis]);
    if (away >= shortest) continue;
    found = stop;
    shortest = away;
  }
  return found;
};

/** The stop under a finger that slides along time, or undefined in a gap. Of two sensors', the nearer to the finger. */
export const stopUnder = ({ lines, lineReach, dots, left, right }: Stops, { x, y }: Point) => {
  'worklet';
  const finger = { x: clamp(x, left, right), y };
  const onLines = lines.flatMap((line) => nearest(line, 'x', finger, lineReach) ?? []);
  const onLine = nearest(onLines, 'y', finger, Infinity);
  const dotReach = onLine ? Math.min(DOT_REACH, Math.abs(onLine.x - finger.x) + DOT_PULL) : DOT_REACH;
  return nearest(dots, 'x', finger, dotReach) ?? onLine;
};
