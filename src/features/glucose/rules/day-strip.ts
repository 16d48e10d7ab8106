import { remembered } from '@/lib/remembered';
import { clockMinuteAt, clockPartsOf } from '@/lib/time/local-clock';
import { touching, within } from '@/lib/time/search';
import { soFar } from '@/lib/time/span';
import { zoneOf, type Zone } from './band';
import type { DaySummary } from './day-summary';
import { linesIn } from './lines';
import type { GlucoseReading } from './reading';

/** A meter reading at its minute of the local clock. */
export type ClockDot = { minute: number; zone: Zone; reading: GlucoseReading };

/**
 * A day on the local clock, in minutes from 0 to 1,440, so that days line up whatever their length. What no span covers
 * is a gap. Spans overlap in a repeated hour, and where two sensors do.
 */
export type DayStrip = { spans: { fromMinute: number; toMinute: number; zone: Zone }[]; ticks: ClockDot[] };

export const clockDotsOf = (day: DaySummary): ClockDot[] =>
  clockPartsOf(day).flatMap((part) =>
    within(day.trace.dots, part).map((reading) => ({
      minute: clockMinuteAt(part, reading.time),
      zone: zoneOf(reading.mgdl),
      reading,
    })),
  );

export const stripOf = remembered((day: DaySummary): DayStrip => {
  const spans: DayStrip['spans'] = [];
  for (const part of clockPartsOf(day)) {
    const passed = soFar(part, day.asOf);
    for (const { spells } of linesIn(day.trace.cover, passed)) {
      for (const { from, to, zone } of touching(spells, passed)) {
        const fromMinute = clockMinuteAt(part, Math.max(from, passed.from));
        const toMinute = clockMinuteAt(part, Math.min(to, passed.to));
        if (toMinute > fromMinute) spans.push({ fromMinute, toMinute, zone });
      }
    }
  }
  return { spans, ticks: clockDotsOf(day) };
});
