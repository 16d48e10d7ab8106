import { least, pairs } from 'd3-array';
import type { Workout } from '@/features/activity/activity.types';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Trace } from '@/features/glucose/rules/trace';
import { within } from '@/lib/time/search';
import { spanHolds, spanLength } from '@/lib/time/span';
import type { Point } from '@/ui-kit/chart/chart.types';
import { distance, distanceToSegment, nearestBox, REACH } from '../../../plot/hit-test';
import { boxesTouch, squareAround } from '../../../plot/shapes';
import { DOT_PULL, DOT_REACH, stopUnder } from '../../../plot/stops';
import type { TimeScale } from '../../../plot/time-scale';
import { workoutsIn, workoutSpan, type DayContent } from '../day-content';
import { runsAcross } from './curve';
import type { DayLayout } from './day-layout';
import type { DayMarker } from './markers';

const RIGHT_ON = 7;

/** The reading under a finger that slides along time, or undefined in a gap. */
export const readingUnder = (trace: Trace, { stops }: DayLayout, finger: Point) => {
  const stop = stopUnder(stops(), finger);
  return stop && trace.readings.find(({ id }) => id === stop.id);
};

/** The reading that a tap on or near the curve or a dot means, and how far off the tap was. */
const readingNear = (trace: Trace, { frame, scale: { span, x } }: DayLayout, tap: Point) => {
  const pointOf = ({ time, mgdl }: GlucoseReading) => ({ x: x(time), y: frame.y(mgdl) });
  const away = (reading: GlucoseReading) => distance(tap, pointOf(reading));
  const besideTheLine = runsAcross(trace.runs(), span)
    .flatMap((run) => pairs(run))
    .filter(([a, b]) => distanceToSegment(tap, pointOf(a), pointOf(b)) <= REACH)
    .flat()
    .filter(({ time }) => spanHolds(span, time));
  const near = within(trace.readings, span).filter((reading) => away(reading) <= REACH);
  const reading = least([...near, ...besideTheLine], (one) => away(one) - (one.kind === 'meter' ? DOT_PULL : 0));
  return reading && { reading, away: away(reading) };
};

/** The shortest workout whose band holds `x`, or else the nearest that would if it were a thumb wide. */
const workoutAt = (workouts: Workout[], { span, column }: TimeScale, x: number) => {
  const bands = workoutsIn(workouts, span).map((workout) => {
    const { left, width } = column(workoutSpan(workout));
    return { workout, width, offMiddle: Math.abs(left + width / 2 - x) };
  });
  const under = bands.filter(({ width, offMiddle }) => offMiddle <= width / 2);
  const beside = bands.filter(({ offMiddle }) => offMiddle <= REACH);
  return (least(under, ({ width }) => width) ?? least(beside, ({ offMiddle }) => offMiddle))?.workout;
};

type TapTarget = { marker?: DayMarker; workout?: Workout; reading?: GlucoseReading };

/**
 * A marker comes first, unless the tap is right on a reading beside it. On the whole day a workout's band comes before
 * the curve; zoomed, after it.
 */
export const tapTarget = (layout: DayLayout, { day, trace, workouts }: DayContent, tap: Point): TapTarget => {
  const near = readingNear(trace, layout, tap);
  const marker = nearestBox(layout.markers, tap);
  if (marker && (!near || near.away > RIGHT_ON || boxesTouch(marker, squareAround(tap, 1)))) return { marker };
  if (tap.y > layout.frame.bottom) return {};
  const workout = workoutAt(workouts, layout.scale, tap.x);
  const isZoomed = spanLength(layout.span) < spanLength(day);
  const isOnDot = near?.reading.kind === 'meter' && near.away <= DOT_REACH;
  return near && (!workout || isZoomed || isOnDot) ? { reading: near.reading } : { workout };
};
