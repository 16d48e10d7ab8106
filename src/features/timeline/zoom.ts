import { shiftDate, timeOnDate, type DateKey } from '@/lib/time/calendar';
import { HOUR, spanLength, type Span } from '@/lib/time/span';

/** What a double-tap zooms to. At this span or less, each sensor reading is a point. */
export const CLOSE_UP = 3 * HOUR;

export const windowAround = (time: number, length: number): Span => ({
  from: time - length / 2,
  to: time + length / 2,
});

const movedBy = ({ from, to }: Span, by: number): Span => ({ from: from + by, to: to + by });

export const endingBy = (span: Span, limit: number) => movedBy(span, Math.min(0, limit - span.to));

/** The night that ends on this date, 22:00–08:00. */
export const nightBefore = (date: DateKey): Span => ({
  from: timeOnDate(shiftDate(date, -1, 'day'), 22),
  to: timeOnDate(date, 8),
});

export const isNight = (span: Span, date: DateKey) => {
  const { from, to } = nightBefore(date);
  return span.from === from && span.to === to;
};

/** The window before or after: a night goes to the next night, and any other moves by its own length. */
export const windowBeside = (span: Span, date: DateKey, direction: number) =>
  isNight(span, date) ? nightBefore(shiftDate(date, direction, 'day')) : movedBy(span, direction * spanLength(span));
