import { clamp } from '@/lib/clamp';
import type { Dot, PlotFrame, Point } from '@/ui-kit/chart/chart.types';

/** A meter dot catches a finger from this much further than the curve does. */
export const DOT_PULL = 4;
export const DOT_REACH = 12;

/** With a `side`, it is a reading. */
type Stop = Point & Partial<Dot> & { id?: string };

/** Where a sliding finger can stop, as plain points that the UI thread can hold. */
export type Stops = { left: number; right: number; lines: Stop[][]; lineReach: number; dots: Stop[] };

/** Stops of which the nearest always counts. */
export const stopsAt = ({ left, right }: PlotFrame, places: Omit<Stop, 'y'>[]): Stops => ({
  left,
  right,
  lines: [places.map((place) => ({ ...place, y: 0 }))],
  lineReach: Infinity,
  dots: [],
});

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

/** The stop under a finger that slides along time, or undefined in a gap. Of two lines', the nearer to the finger. */
export const stopUnder = ({ left, right, lines, lineReach, dots }: Stops, { x, y }: Point) => {
  'worklet';
  const finger = { x: clamp(x, left, right), y };
  const onLines = lines.flatMap((line) => nearest(line, 'x', finger, lineReach) ?? []);
  const onLine = nearest(onLines, 'y', finger, Infinity);
  const dotReach = onLine ? Math.min(DOT_REACH, Math.abs(onLine.x - finger.x) + DOT_PULL) : DOT_REACH;
  return nearest(dots, 'x', finger, dotReach) ?? onLine;
};
