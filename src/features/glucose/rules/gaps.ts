import { within } from '@/lib/time/search';
import { HOUR, soFar, type Span } from '@/lib/time/span';
import type { Trace } from './trace';

const LONG_GAP = HOUR;

/** The spans of over an hour without sensor readings, up to now. None where no sensor was worn at all. */
export const longGaps = (trace: Trace, span: Span, now: number): Span[] => {
  const passed = soFar(span, now);
  const sensor = within(trace.sensor, passed);
  if (!sensor.length) return [];

  const gaps: Span[] = [];
  let { from } = passed;
  for (let index = 0; index <= sensor.length; index++) {
    const to = index < sensor.length ? sensor[index].time : passed.to;
    if (to - from > LONG_GAP) gaps.push({ from, to });
    from = to;
  }
  return gaps;
};
