import { rollups } from 'd3-array';
import type { Workout } from '@/features/activity/activity.types';
import type { WalkingSlot } from '@/features/activity/steps';
import { sideOf } from '@/features/glucose/rules/band';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { within, type Trace } from '@/features/glucose/rules/trace';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { textWidth } from '@/lib/text-width';
import { tickLabel } from '@/lib/time/labels';
import { spanLength, type Span } from '@/lib/time/span';
import { gaps, metrics } from '@/styles/tokens';
import type { Box } from '@/ui-kit/chart/chart.types';
import { ZONE_COLORS } from '@/ui-kit/chart/zone-paint';
import type { DayLayout } from '@/ui-kit/day/day.types';
import { CLOSE_UP } from '../zoom';
import { curvePath, thinnedPoints, visibleRuns } from './curve';
import { layoutAnnotations } from './day-annotations';
import type { Frame } from './frame';
import { labelAt, lineHeightOf, withoutOverlaps } from './labels';
import { boxPath, circlePath, clamp } from './shapes';
import type { TimeScale } from './time-scale';
import { timeTicks } from './time-ticks';

const MEAL_LANE = 36;
const DARKEST_WALKING = 0.17;
const NARROWEST_WORKOUT = 3;

/** The lane above the plot, for workout markers and the readout. */
export const topLaneHeight = (fontSize: number) => lineHeightOf(fontSize) + 11;

export const axisBox = ({ left, right, bottom }: Frame): Box => ({
  left,
  top: bottom + MEAL_LANE,
  width: right - left,
  height: metrics.touch,
});

export const workoutsIn = (workouts: Workout[], { from, to }: Span) =>
  workouts.filter(({ start, end }) => start < to && (end > from || start === from));

const layoutWalking = ({ top, bottom }: Frame, { span, stretch }: TimeScale, slots: WalkingSlot[]) =>
  rollups(
    slots.filter(({ from, to }) => from < span.to && to > span.from),
    (alike) => alike.map(({ from, to }) => boxPath({ ...stretch(from, to), top, height: bottom - top })).join(''),
    ({ strength }) => Math.round(strength * 10) / 10,
  ).map(([strength, path]) => ({ path, opacity: strength * DARKEST_WALKING }));

const layoutAxis = (frame: Frame, { span, x, perPoint }: TimeScale, locale: PhoneLocale) => {
  const { left, right, top, bottom, fontSize } = frame;
  const axis = axisBox(frame);
  const ticks = timeTicks(span, (textWidth('00:00', fontSize) + gaps.md) * perPoint).filter(
    ({ time }) => time > span.from && time < span.to,
  );
  const labels = ticks
    .map(({ time }) =>
      labelAt(tickLabel(time, locale), x(time), axis.top + (axis.height - lineHeightOf(fontSize)) / 2, { fontSize }),
    )
    .filter((label) => label.left >= left && label.left + label.width <= right);
  const tickPaths = ticks.map(
    ({ time, isMidnight }) => `M${x(time)} ${isMidnight ? top : bottom}V${bottom + 4}M${x(time)} ${axis.top}v6`,
  );
  return { axis, labels: withoutOverlaps(labels), rulesPath: `M${left} ${bottom}H${right}${tickPaths.join('')}` };
};

const layoutPoints = ({ y }: Frame, { span, x, perPoint }: TimeScale, runs: GlucoseReading[][]) =>
  runs
    .filter((run) => run.length === 1 || spanLength(span) <= CLOSE_UP)
    .flatMap((run) => {
      const spacing =
        run.length > 1 ? (run[run.length - 1].time - run[0].time) / (run.length - 1) / perPoint : Infinity;
      const radius = clamp(Math.round(spacing) / 3, 1.5, 3);
      return run.map(({ time, mgdl }) => circlePath(x(time), y(mgdl), Math.round(radius * 2) / 2));
    })
    .join('');

export type DayContent = {
  day: Span;
  trace: Trace;
  slots: WalkingSlot[];
  workouts: Workout[];
  now: number;
  locale: PhoneLocale;
};

export const layoutDay = (
  frame: Frame,
  scale: TimeScale,
  { day, trace, slots, workouts, now, locale }: DayContent,
): DayLayout => {
  const { span, x, stretch } = scale;
  const runs = visibleRuns(trace.runs(), span);
  const meterDots = within(trace.readings, span)
    .filter(({ kind }) => kind === 'meter')
    .map(({ time, mgdl }) => ({ x: x(time), y: frame.y(mgdl), color: ZONE_COLORS[sideOf(mgdl)] }));
  const dotBoxes = meterDots.map((dot) => ({ left: dot.x - 5, top: dot.y - 5, width: 10, height: 10 }));
  const annotations = layoutAnnotations(frame, scale, trace, day, now, dotBoxes);
  const { axis, labels, rulesPath } = layoutAxis(frame, scale, locale);

  return {
    height: axis.top + axis.height,
    axis,
    walking: layoutWalking(frame, scale, slots),
    workouts: workoutsIn(workouts, span).map(({ start, end }) => stretch(start, end, NARROWEST_WORKOUT)),
    runs: runs.map((run) => curvePath(thinnedPoints(run, x, frame.y))),
    pointsPath: layoutPoints(frame, scale, runs),
    meterDots,
    rulesPath,
    dottedPath: annotations.dottedPath,
    labels: [...annotations.labels, ...labels],
  };
};
