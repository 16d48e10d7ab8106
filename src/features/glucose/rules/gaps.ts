import { HOUR, type Span } from '@/lib/time/span';
import type { GlucoseReading } from './reading';
import { within } from './trace';

const LONG_GAP = HOUR;

/** The stretches of over an hour without sensor readings. None in a span where no sensor was worn at all. */
export const longGaps = (sensor: GlucoseReading[], span: Span): Span[] => {
  const inside = within(sensor, span);
  if (!inside.length) return [];

  const gaps: Span[] = [];
  let from = span.from;
  for (let index = 0; index <= inside.length; index++) {
    const to = index < inside.length ? inside[index].time : span.to;
    if (to - from > LONG_GAP) gaps.push({ from, to });
    from = to;
  }
  return gaps;
};
