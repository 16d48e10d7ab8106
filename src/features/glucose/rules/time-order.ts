import { ascending, bisector } from 'd3-array';
import type { Span } from '@/lib/time/span';
import type { GlucoseReading } from './reading';

type Timed = { time: number };

/** The index of the first item at or after a time. */
export const indexAtTime = (items: Timed[], time: number) => {
  // Not d3's bisector, whose three calls for each step would be a fifth of a month's work on Hermes.
  let low = 0;
  for (let high = items.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (items[middle].time < time) low = middle + 1;
    else high = middle;
  }
  return low;
};

export const within = <Item extends Timed>(items: Item[], { from, to }: Span) =>
  items.slice(indexAtTime(items, from), indexAtTime(items, to));

const indexEndingAfter = bisector(({ to }: Span) => to).right;

/** Those that share time with a span, of spans that are in time order and never overlap. */
export const touching = <Item extends Span>(spans: Item[], { from, to }: Span) => {
  const first = indexEndingAfter(spans, from);
  let end = first;
  while (from < to && end < spans.length && spans[end].from < to) end++;
  return spans.slice(first, end);
};

/** The part of an item that lies in a span. */
export const clippedTo = <Item extends Span>(item: Item, { from, to }: Span): Item => ({
  ...item,
  from: Math.max(item.from, from),
  to: Math.min(item.to, to),
});

/** The part of a span that has passed. */
export const soFar = ({ from, to }: Span, now: number): Span => ({ from, to: Math.max(from, Math.min(to, now)) });

/** Time order, with ties settled so that no result depends on the order in which a store answers. */
export const byTime = (a: GlucoseReading, b: GlucoseReading) =>
  a.time - b.time ||
  a.mgdl - b.mgdl ||
  Number(b.flagged) - Number(a.flagged) ||
  ascending(a.source, b.source) ||
  ascending(a.id, b.id);

/** Merges two lists that are each in time order. */
export const interleave = (first: GlucoseReading[], second: GlucoseReading[]) => {
  if (!first.length || !second.length) return first.length ? first : second;
  const [many, few] = first.length < second.length ? [second, first] : [first, second];
  const merged = many.concat(few);
  let next = many.length - 1;
  for (let left = few.length; left > 0; left--) {
    const reading = few[left - 1];
    const { time } = reading;
    for (; next >= 0; next--) {
      const other = many[next];
      if (other.time <= time && (other.time < time || byTime(other, reading) < 0)) break;
      merged[next + left] = other;
    }
    merged[next + left] = reading;
  }
  return merged;
};
