import { rememberedByValue } from '@/lib/remembered';
import { offsetAt } from '@/lib/time/local-clock';
import { DAY, MINUTE } from '@/lib/time/span';

/**
 * Turns wall times, which are local dates and clocks counted as if they were UTC, into instants in the phone's zone. It
 * asks for the offset once a day, not once a row.
 */
export const createWallClock = () => {
  const offsetsAround = rememberedByValue((day: number) => [day - 1, day + 2].map((at) => offsetAt(at * DAY) * MINUTE));
  let [dayStart, before, after] = [Infinity, 0, 0];
  const isSteady = (wall: number) => {
    if (wall < dayStart || wall >= dayStart + DAY) {
      dayStart = Math.floor(wall / DAY) * DAY;
      [before, after] = offsetsAround(dayStart / DAY);
    }
    return before === after;
  };
  const occursWith = (offset: number, wall: number) => offsetAt(wall - offset) * MINUTE === offset;

  return {
    /** The first pass of a time that autumn repeats. A time that spring skips moves on. */
    instantOf: (wall: number) =>
      wall - (isSteady(wall) || occursWith(before, wall) || !occursWith(after, wall) ? before : after),
    /** Null for a time that comes only once. */
    secondPassOf: (wall: number) =>
      !isSteady(wall) && occursWith(before, wall) && occursWith(after, wall) ? wall - after : null,
  };
};
