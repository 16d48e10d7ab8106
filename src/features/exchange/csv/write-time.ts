import { offsetAt } from '@/lib/time/local-clock';
import { DAY, MINUTE, SECOND } from '@/lib/time/span';

const padded = (value: number, digits = 2) => String(value).padStart(digits, '0');

const CLOCKS = Array.from({ length: 24 * 60 }, (_, at) => `T${padded(Math.floor(at / 60))}:${padded(at % 60)}:`);
const SECONDS = Array.from({ length: 60 }, (_, second) => padded(second));

const offsetText = (offset: number) => (offset < 0 ? '-' : '+') + CLOCKS[Math.abs(offset)].slice(1, -1);

/** Writes local times as `2024-01-22T08:30:00+01:00`. It asks for the date and the offset once a day, not once a row. */
export const createTimeWriter = () => {
  let utcDay = NaN;
  /** Null on a day when the clocks change. */
  let steadyOffset: number | null = null;
  let localDay = NaN;
  let date = '';
  let lastOffset = NaN;
  let zone = '';

  return (time: number) => {
    if (Math.floor(time / DAY) !== utcDay) {
      utcDay = Math.floor(time / DAY);
      const atStart = offsetAt(utcDay * DAY);
      steadyOffset = atStart === offsetAt((utcDay + 1) * DAY) ? atStart : null;
    }
    const offset = steadyOffset ?? offsetAt(time);
    if (offset !== lastOffset) zone = offsetText((lastOffset = offset));

    const local = Math.floor(time) + offset * MINUTE;
    if (Math.floor(local / DAY) !== localDay) {
      localDay = Math.floor(local / DAY);
      date = new Date(local).toISOString().slice(0, 10);
    }
    const inDay = local - localDay * DAY;
    const fraction = inDay % SECOND ? `.${padded(inDay % SECOND, 3)}` : '';
    return date + CLOCKS[Math.floor(inDay / MINUTE)] + SECONDS[Math.floor((inDay % MINUTE) / SECOND)] + fraction + zone;
  };
};
