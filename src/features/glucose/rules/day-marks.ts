import { ascending } from 'd3-array';
import { remembered } from '@/lib/remembered';
import { indexAtTime, touching } from '@/lib/time/search';
import { MINUTE, soFar } from '@/lib/time/span';
import type { DaySummary } from './day-summary';
import type { Line } from './lines';

export const MARK_INTERVAL = 5 * MINUTE;

const lastingAt = ({ samples }: Line, time: number) => ({
  samples: samples(),
  index: indexAtTime(samples(), time + 1) - 1,
});

/**
 * The sensor value that lasts over each 5-minute mark from a day's start, or 0 where none does. Taken so, scans and
 * 1-minute sensors weigh no more than the rest. Sensors that are worn together take the marks in turn.
 */
export const marksOf = remembered((day: DaySummary) => {
  const markAt = (time: number) => Math.ceil((time - day.from) / MARK_INTERVAL);
  const marks = new Float64Array(markAt(day.to));
  const passed = soFar(day, day.asOf);

  for (const piece of touching(day.trace.cover, passed)) {
    const from = Math.max(piece.from, passed.from);
    const end = markAt(Math.min(piece.to, passed.to));
    const turns = piece.lines.length;
    piece.lines
      .map((line) => lastingAt(line, from))
      .sort((a, b) => ascending(a.samples[a.index].source, b.samples[b.index].source))
      .forEach(({ samples, index }, turn) => {
        const last = samples.length - 1;
        const step = turns * MARK_INTERVAL;
        let mark = markAt(from) + turn;
        for (let time = day.from + mark * MARK_INTERVAL; mark < end; mark += turns, time += step) {
          while (index < last && samples[index + 1].time <= time) index++;
          marks[mark] = samples[index].mgdl;
        }
      });
  }
  return marks;
});
