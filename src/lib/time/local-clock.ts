import { DAY, HOUR, MINUTE, spanLength, type Span } from '@/lib/time/span';

export const LONGEST_DAY = 25 * HOUR;

/** Every clock change is a multiple of this, and falls on one. */
const CHANGE_STEP = 15 * MINUTE;

/** Minutes ahead of UTC. */
export const offsetAt = (time: number) => -Math.round(new Date(time).getTimezoneOffset());

export const localDayAround = (time: number): Span => ({
  from: new Date(time).setHours(0, 0, 0, 0),
  to: new Date(time).setHours(24, 0, 0, 0),
});

/** A span through which the local clock runs evenly, showing `minute` after midnight at its start. */
export type ClockPart = Span & { minute: number };

/** A local day as one part, or as two when the clocks change. */
export const clockPartsOf = (day: Span): ClockPart[] => {
  if (spanLength(day) === DAY) return [{ from: day.from, to: day.to, minute: 0 }];
  const parts: ClockPart[] = [];
  for (let from = day.from; from < day.to; from += CHANGE_STEP) {
    const clock = new Date(from);
    const minute = clock.getHours() * 60 + clock.getMinutes();
    const part = parts.at(-1);
    if (part && clockMinuteAt(part, from) === minute) part.to += CHANGE_STEP;
    else parts.push({ from, to: from + CHANGE_STEP, minute });
  }
  return parts;
};

export const clockMinuteAt = ({ from, minute }: ClockPart, time: number) => minute + (time - from) / MINUTE;
