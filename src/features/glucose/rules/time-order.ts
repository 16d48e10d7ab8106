import { ascending } from 'd3-array';
import type { Measured } from './reading';

/** Time order, with ties settled so that no result depends on the order in which a store answers. */
export const byTime = (a: Measured, b: Measured) =>
  a.time - b.time || a.mgdl - b.mgdl || ascending(a.source, b.source) || ascending(a.id, b.id);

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
