import { rollups } from 'd3-array';
import type { WalkingSlot } from '@/features/activity/steps';
import { sideOf, type Side } from '@/features/glucose/rules/band';
import { figuresOf } from '@/features/glucose/rules/figures';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { clamp } from '@/lib/clamp';
import { once } from '@/lib/remembered';
import { within } from '@/lib/time/search';
import { spanHolds, spanLength, spanMeets, widenSpan, type Span } from '@/lib/time/span';
import type { Box } from '@/ui-kit/chart/chart.types';
import { DOT_SIZE, type CurveLayout } from '@/ui-kit/chart/curve/curve.types';
import type { Frame } from '../../../plot/frame';
import { labelRoom } from '../../../plot/label-room';
import { lineTouches } from '../../../plot/line-room';
import { boxesTouch, boxPath, circlePath, pathsBySide, squareAround, uprightsPath } from '../../../plot/shapes';
import { tickStep, timeTicks } from '../../../plot/time-axis';
import { timeScale, type TimeScale } from '../../../plot/time-scale';
import { CLOSE_UP } from '../../../zoom';
import { gapsAround, workoutsIn, workoutSpan, type DayContent } from '../day-content';
import { curveThrough, runsAcross, thinnedPoints } from './curve';
import { beyondEdge } from './curve-pieces';
import { axisLabels, captionLabels, gapLabels, valueLabels } from './day-labels';
import { readingStops } from './day-stops';
import { mealMarkers, workoutMarkers } from './markers';

const NARROWEST_WORKOUT = 3;

/** A zoomed span is drawn with its surroundings, so that a pan finds them ready. */
export const drawnAround = (span: Span, day: Span, overscan: number) =>
  spanLength(span) < spanLength(day) ? widenSpan(span, overscan * spanLength(span)) : span;

const layoutWalking = ({ top, bottom }: Frame, { column }: TimeScale, drawn: Span, slots: WalkingSlot[]) =>
  rollups(
    slots.filter((slot) => spanMeets(drawn, slot)),
    (alike) => alike.map((slot) => boxPath({ ...column(slot, 0, drawn), top, height: bottom - top })).join(''),
    ({ strength }) => Math.round(strength * 10) / 10,
  ).map(([strength, path]) => ({ strength, path }));

const layoutPoints = ({ y }: Frame, { span, x, perPoint }: TimeScale, runs: GlucoseReading[][]) =>
  runs
    .filter((run) => run.length === 1 || spanLength(span) <= CLOSE_UP)
    .flatMap((run) => {
      const spacing =
        run.length > 1 ? (run[run.length - 1].time - run[0].time) / (run.length - 1) / perPoint : Infinity;
      const radius = clamp(Math.round(spacing / 1.5) / 2, 0, 3);
      // Any smaller, and the line would hide them.
      return radius < 2
        ? []
        : run.map(({ time, mgdl }) => ({ side: sideOf(mgdl), path: circlePath(x(time), y(mgdl), radius) }));
    });

const layoutDots = ({ y }: Frame, { x }: TimeScale, drawn: Span, { day, trace, now }: DayContent) => {
  const latest = spanHolds(day, now)
    ? within(trace.readings.slice(-1), drawn).filter(({ kind }) => kind === 'cgm')
    : [];
  return [...within(trace.dots, drawn), ...latest].map(({ id, time, mgdl, kind }): CurveLayout['dots'][number] => ({
    key: id,
    time,
    x: x(time),
    y: y(mgdl),
    side: sideOf(mgdl),
    kind: kind === 'cgm' ? 'latest' : kind,
  }));
};

export const layoutDay = (frame: Frame, span: Span, drawn: Span, content: DayContent) => {
  const { top, bottom } = frame;
  const { trace, now, locale } = content;
  const scale = timeScale(frame, span);

  const runs = runsAcross(trace.runs(), drawn);
  const lines = runs.map((run) => thinnedPoints(run, scale.x, frame.y));
  const curves = lines.map(curveThrough);
  const outside = (side: Side, edge: number, direction: number) => {
    const parts = curves.map(({ pieces }) => beyondEdge(pieces, edge, direction));
    return { side, path: parts.map(({ line }) => line).join(''), areaPath: parts.map(({ area }) => area).join('') };
  };
  const crossesCurve = (box: Box) => lines.some((points) => lineTouches(points, box, true));
  const dots = layoutDots(frame, scale, drawn, content);
  const dotBoxes = dots.map((dot) => squareAround(dot, DOT_SIZE));
  const hidesReading = (box: Box) => crossesCurve(box) || dotBoxes.some((dot) => boxesTouch(dot, box));
  const markers = [
    ...workoutMarkers(frame, scale, drawn, content, hidesReading),
    ...mealMarkers(frame, scale, drawn, content),
  ];

  const step = tickStep(frame, spanLength(span));
  const ticks = timeTicks(drawn, step);
  const ruled = ticks.filter(({ time }) => time > drawn.from && time < drawn.to);
  const [uprights, midnights] = [ruled, ruled.filter(({ minute }) => !minute)].map((some) =>
    some.map(({ time }) => scale.x(time)),
  );
  const gaps = gapsAround(content, span).filter((gap) => spanMeets(drawn, gap));
  const room = labelRoom(frame, { boxes: [...dotBoxes, ...markers], uprights, crossesCurve });
  const figures = figuresOf(trace, span, now);

  const marks = {
    span,
    canvas: scale.column(drawn, 0, drawn),
    walking: layoutWalking(frame, scale, drawn, content.slots),
    workouts: workoutsIn(content.workouts, drawn)
      .map(workoutSpan)
      .map((workout) => ({ ...scale.column(workout, NARROWEST_WORKOUT, drawn), isInView: spanMeets(span, workout) })),
    runs: curves.map(({ line }, index) => ({ path: line, isInView: runsAcross([runs[index]], span).length > 0 })),
    outside: [outside('below', frame.bandBottom, 1), outside('above', frame.bandTop, -1)],
    points: pathsBySide(layoutPoints(frame, scale, runs)),
    hoursPath: uprightsPath(uprights, top, bottom),
    midnightPath: uprightsPath(midnights, top, bottom),
    gapsPath: gaps
      .map((gap) => scale.column(gap, 0, drawn))
      .map(({ left, width }) => `M${left} ${bottom - 1.5}h${width}`)
      .join(''),
    dots,
    markers,
    labels: [
      ...(figures ? valueLabels(frame, scale, trace, figures, room) : []),
      ...captionLabels(frame, scale, markers, room),
      ...gapLabels(frame, scale, gaps, room),
    ],
    timeLabels: axisLabels(frame, scale, ticks, step, locale),
  } satisfies CurveLayout;
  return { ...marks, frame, scale, stats: figures?.stats, stops: once(() => readingStops(frame, scale, trace)) };
};

export type DayLayout = ReturnType<typeof layoutDay>;
