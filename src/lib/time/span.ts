import { clamp } from '@/lib/clamp';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** 24 hours. A local day may be shorter or longer: see `calendar`. */
export const DAY = 24 * HOUR;

/** Milliseconds since the epoch, from `from` up to, not including, `to`. */
export type Span = { from: number; to: number };

export const spanLength = ({ from, to }: Span) => to - from;

export const spanHolds = ({ from, to }: Span, time: number) => time >= from && time < to;

export const spanMiddle = ({ from, to }: Span) => (from + to) / 2;

export const widenSpan = ({ from, to }: Span, margin: number): Span => ({ from: from - margin, to: to + margin });

/** How long `start`–`end` and the span overlap. */
export const overlapWith = ({ from, to }: Span, start: number, end: number) =>
  Math.max(0, Math.min(to, end) - Math.max(from, start));

/** The shortest span that holds them all. */
export const unionOf = (...spans: Span[]): Span => ({
  from: Math.min(...spans.map(({ from }) => from)),
  to: Math.max(...spans.map(({ to }) => to)),
});

/** Whether any of `part`, which may be an instant, lies in the span. */
export const spanMeets = (span: Span, part: Span) =>
  part.from < span.to && (part.to > span.from || part.from === span.from);

/** The part of an item that lies in a span. */
export const clippedTo = <Item extends Span>(item: Item, { from, to }: Span): Item => ({
  ...item,
  from: Math.max(item.from, from),
  to: Math.min(item.to, to),
});

/** The part of a span that has passed. */
export const soFar = ({ from, to }: Span, now: number): Span => ({ from, to: clamp(now, from, to) });
