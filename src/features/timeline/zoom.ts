import type { Workout } from '@/features/activity/activity.types';
import { shiftDate, timeOnDate, type DateKey } from '@/lib/time/calendar';
import { HOUR, MINUTE, spanLength, widenSpan, type Span } from '@/lib/time/span';

export const NARROWEST_ZOOM = 15 * MINUTE;
/** What a double-tap zooms to. At this span or less, each sensor reading is a point. */
export const CLOSE_UP = 3 * HOUR;
const WORKOUT_PADDING = 15 * MINUTE;

/** How far beyond its day a zoomed view can look: one more day, at its longest, on each side. */
export const ZOOM_REACH = 25 * HOUR;

export const unionOf = (a: Span, b: Span): Span => ({ from: Math.min(a.from, b.from), to: Math.max(a.to, b.to) });

const placed = (from: number, length: number, bounds: Span): Span => {
  const start = Math.max(bounds.from, Math.min(from, bounds.to - length));
  return { from: start, to: start + length };
};

/** The header names whole minutes, so the figures cover whole minutes. */
export const toWholeMinutes = (span: Span): Span => {
  const from = Math.round(span.from / MINUTE) * MINUTE;
  return { from, to: from + Math.round(spanLength(span) / MINUTE) * MINUTE };
};

export const windowAround = (time: number, length: number, day: Span) => placed(time - length / 2, length, day);

/** Magnifies a span, bringing `anchor` to `share` of the way across. It stays between 15 minutes and the day. */
export const magnified = (span: Span, factor: number, anchor: number, share: number, day: Span) => {
  const length = Math.max(NARROWEST_ZOOM, Math.min(spanLength(day), spanLength(span) / factor));
  return placed(anchor - share * length, length, unionOf(day, span));
};

/** Moves a span by up to its own length, which is as far as its value scale was made for, and never past `limit`. */
export const panned = (span: Span, by: number, day: Span, limit: number) => {
  const length = spanLength(span);
  const loaded = widenSpan(day, ZOOM_REACH);
  const bounds = {
    from: Math.max(loaded.from, span.from - length),
    to: Math.min(loaded.to, span.to + length, Math.max(limit, span.to)),
  };
  return placed(span.from + by, length, bounds);
};

export const workoutWindow = ({ start, end }: Pick<Workout, 'start' | 'end'>) =>
  widenSpan({ from: start, to: end }, WORKOUT_PADDING);

/** The night that ends on this date, 22:00–08:00. */
export const nightBefore = (date: DateKey): Span => ({
  from: timeOnDate(shiftDate(date, -1, 'day'), 22),
  to: timeOnDate(date, 8),
});
