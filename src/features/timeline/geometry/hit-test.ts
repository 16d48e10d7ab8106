import { least, pairs } from 'd3-array';
import type { Workout } from '@/features/activity/activity.types';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { LONGEST_JOIN } from '@/features/glucose/rules/lines';
import { within, type Trace } from '@/features/glucose/rules/trace';
import { spanHolds } from '@/lib/time/span';
import { metrics } from '@/styles/tokens';
import type { Point } from '@/ui-kit/chart/chart.types';
import { visibleRuns } from './curve';
import { workoutsIn } from './day-layout';
import type { Frame } from './frame';
import { clamp } from './shapes';
import type { TimeScale } from './time-scale';

const REACH = metrics.touch / 2;
/** A meter dot catches a finger from this far, even with the curve nearer. */
const DOT_PULL = 4;
const DOT_REACH = 12;

/** The reading under a finger that slides along time, or undefined in a gap. */
export const readingAtX = (trace: Trace, { span, timeAt, perPoint }: TimeScale, x: number) => {
  const time = timeAt(x);
  const away = (reading: GlucoseReading) => Math.abs(reading.time - time);
  const reach = ({ kind }: GlucoseReading) => (kind === 'meter' ? DOT_REACH * perPoint : LONGEST_JOIN / 2);
  const near = within(trace.readings, span).filter((reading) => away(reading) <= reach(reading));
  return least(near, (reading) => away(reading) - (reading.kind === 'meter' ? DOT_PULL * perPoint : 0));
};

const distanceToSegment = (point: Point, a: Point, b: Point) => {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = clamp(((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(point.x - a.x - along * dx, point.y - a.y - along * dy);
};

/** The reading that a tap on or near the curve or a dot means. */
const readingNear = (trace: Trace, frame: Frame, { span, x }: TimeScale, tap: Point) => {
  const pointOf = ({ time, mgdl }: GlucoseReading) => ({ x: x(time), y: frame.y(mgdl) });
  const away = (reading: GlucoseReading) => distanceToSegment(tap, pointOf(reading), pointOf(reading));
  const besideTheLine = visibleRuns(trace.runs(), span)
    .flatMap((run) => pairs(run))
    .filter(([a, b]) => distanceToSegment(tap, pointOf(a), pointOf(b)) <= REACH)
    .flat()
    .filter(({ time }) => spanHolds(span, time));
  const near = within(trace.readings, span).filter((reading) => away(reading) <= REACH);
  return least([...near, ...besideTheLine], (reading) => away(reading) - (reading.kind === 'meter' ? DOT_PULL : 0));
};

/** The narrowest workout whose band, widened to at least `narrowest`, holds `x`. */
const workoutAtX = (workouts: Workout[], { span, stretch }: TimeScale, x: number, narrowest: number) => {
  const hit = workoutsIn(workouts, span).filter(({ start, end }) => {
    const { left, width } = stretch(start, end, narrowest);
    return x >= left && x <= left + width;
  });
  return least(hit, ({ start, end }) => end - start);
};

type TapTarget = { reading: GlucoseReading; workout?: never } | { workout: Workout; reading?: never };

/** Inside a workout's band the band wins, unless zoomed. Beside a short one it wins only away from the curve. */
export const tapTarget = (
  frame: Frame,
  scale: TimeScale,
  content: { trace: Trace; workouts: Workout[]; zoomed: boolean },
  tap: Point,
): TapTarget | undefined => {
  const inBand = workoutAtX(content.workouts, scale, tap.x, 2 * DOT_PULL);
  if (inBand && !content.zoomed) return { workout: inBand };
  const reading = readingNear(content.trace, frame, scale, tap);
  if (reading) return { reading };
  const workout = inBand ?? workoutAtX(content.workouts, scale, tap.x, metrics.touch);
  return workout && { workout };
};
