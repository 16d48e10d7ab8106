import { ascending } from 'd3-array';
import { MINUTE } from '@/lib/time/span';
import { keptWithDay } from './day-summary';
import type { Line } from './lines';
import { indexAtTime, soFar, touching } from './time-order';

export const MARK_INTERVAL = 5 * MINUTE;

const lastingAt = ({ readings }: Line, time: number) => ({ readings, index: indexAtTime(readings, time + 1) - 1 });

/**
 * The sensor value that lasts over each 5-minute mark from a day's start, or 0 where none does. Taken so, scans and
 * 1-minute sensors weigh no more than the rest. Sensors that are worn together take the marks in turn.
 */
export const marksOf = keptWithDay((day) => {
  const markAt = (time: number) => Math.ceil((time - day.from) / MARK_INTERVAL);
  const marks = new Float64Array(markAt(day.to));
  const passed = soFar(day, day.asOf);

  for (const piece of touching(day.trace.cover, passed)) {
    const from = Math.max(piece.from, passed.from);
    const end = markAt(Math.min(piece.to, passed.to));
    const turns = piece.lines.length;
    piece.lines
      .map((line) => lastingAt(line, from))
      .sort((a, b) => ascending(a.readings[a.index].source, b.readings[b.index].source))
      .forEach(({ readings, index }, turn) => {
        const last = readings.length - 1;
        const step = turns * MARK_INTERVAL;
        let mark = markAt(from) + turn;
        for (let time = day.from + mark * MARK_INTERVAL; mark < end; mark += turns, time += step) {
          while (index < last && readings[index + 1].time <= time) index++;
          marks[mark] = readings[index].mgdl;
        }
      });
  }
  return marks;
});
