import { ascending, bisector } from 'd3-array';
import type { Span } from '@/lib/time/span';
import type { Measured } from './reading';

const MOST_ARGUMENTS = 1000;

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
export const byTime = (a: Measured, b: Measured) =>
  a.time - b.time || a.mgdl - b.mgdl || ascending(a.source, b.source) || ascending(a.id, b.id);

/** Sorts in place, unless the items are in order already, as a store's mostly are: Hermes does not check. */
export const putInOrder = <Item>(items: Item[], compare: (a: Item, b: Item) => number) =>
  items.some((item, index) => index > 0 && compare(items[index - 1], item) > 0) ? items.sort(compare) : items;

/** Like `flat`, which is many times slower on Hermes. It halves the work rather than spread countless arguments. */
export const concatAll = <Item>(lists: Item[][]): Item[] => {
  if (lists.length <= MOST_ARGUMENTS) return ([] as Item[]).concat(...lists);
  const half = lists.length >>> 1;
  return concatAll(lists.slice(0, half)).concat(concatAll(lists.slice(half)));
};

/** Merges two lists that are each in time order. */
export const interleave = <Item extends Measured>(first: Item[], second: Item[]) => {
  if (!first.length || !second.length) return first.length ? first : second;
  const [many, few] = first.length < second.length ? [second, first] : [first, second];
  const merged = many.concat(few);
  let next = many.length - 1;
  for (let left = few.length; left > 0; left--) {
    const sample = few[left - 1];
    const { time } = sample;
    for (; next >= 0; next--) {
      const other = many[next];
      if (other.time <= time && (other.time < time || byTime(other, sample) < 0)) break;
      merged[next + left] = other;
    }
    merged[next + left] = sample;
  }
  return merged;
};
