import { range } from 'd3-array';
import { sideOf } from '@/features/glucose/rules/band';
import { LONGEST_JOIN } from '@/features/glucose/rules/lines';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Trace } from '@/features/glucose/rules/trace';
import { within } from '@/lib/time/search';
import { MINUTE, spanLength, type Span } from '@/lib/time/span';
import type { Frame } from '../../../plot/frame';
import { stopsAt, type Stops } from '../../../plot/stops';
import type { TimeScale } from '../../../plot/time-scale';
import { CLOSE_UP } from '../../../zoom';

export const readingStops = ({ y, left, right }: Frame, { span, x, perPoint }: TimeScale, trace: Trace): Stops => {
  const placed = (readings: GlucoseReading[]) =>
    within(readings, span).map(({ id, time, mgdl }) => ({ id, x: x(time), y: y(mgdl), side: sideOf(mgdl) }));
  const lineReach = (LONGEST_JOIN / 2 + 1) / perPoint;
  return { left, right, lines: trace.runs().map(placed), lineReach, dots: placed(trace.dots) };
};

/** A drag along the axis moves by this much. */
export const axisGrain = (span: Span) => (spanLength(span) > CLOSE_UP ? 5 * MINUTE : MINUTE);

export const axisStops = (frame: Frame, { span, x }: TimeScale) => {
  const grain = axisGrain(span);
  const marks = range(Math.round(span.from / grain), Math.round(span.to / grain) + 1);
  return stopsAt(
    frame,
    marks.map((mark) => ({ x: x(mark * grain) })),
  );
};
