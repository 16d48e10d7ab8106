import { bisector } from 'd3-array';
import type { Span } from './span';

// Every list here is in time order.

type Timed = { time: number };

/** The index of the first item at or after a time. */
export const indexAtTime = (items: Timed[], time: number) => {
  // Not d3's bisector: its three calls for each step are slow on Hermes, which inlines none.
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

/** Those that share time with a span, of spans that never overlap. */
export const touching = <Item extends Span>(spans: Item[], { from, to }: Span) => {
  const first = indexEndingAfter(spans, from);
  let end = first;
  while (from < to && end < spans.length && spans[end].from < to) end++;
  return spans.slice(first, end);
};
