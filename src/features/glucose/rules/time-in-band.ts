import { MINUTE, type Span } from '@/lib/time/span';
import { zoneOf, type BandZone } from './band';
import type { GlucoseReading } from './reading';
import { LONGEST_JOIN } from './runs';
import { indexAtTime } from './trace';

const LONE_READING_LASTS = 5 * MINUTE;

/** Milliseconds in each zone, their sum, and that sum's share of the span up to now. */
export type TimeInBand = Record<BandZone, number> & { covered: number; coverage: number };

const durationBeforeGap = (sensor: GlucoseReading[], index: number) => {
  const gapBefore = index ? sensor[index].time - sensor[index - 1].time : Infinity;
  return gapBefore <= LONGEST_JOIN ? gapBefore : LONE_READING_LASTS;
};

/** Weighs sensor readings by how long each lasts. Null when no sensor covers any of the span. */
export const timeInBand = (sensor: GlucoseReading[], span: Span, now: number): TimeInBand | null => {
  const { from } = span;
  const to = Math.min(span.to, now);
  const spent = { below: 0, in: 0, above: 0 };
  const end = indexAtTime(sensor, to);
  const last = sensor.length - 1;

  for (let index = Math.max(0, indexAtTime(sensor, from) - 1); index < end; index++) {
    const { time, mgdl } = sensor[index];
    const next = index < last ? sensor[index + 1].time : Infinity;
    const until = next - time <= LONGEST_JOIN ? next : time + durationBeforeGap(sensor, index);
    const duration = (until < to ? until : to) - (time > from ? time : from);
    if (duration > 0) spent[zoneOf(mgdl)] += duration;
  }
  const covered = spent.below + spent.in + spent.above;
  return covered ? { ...spent, covered, coverage: covered / (to - from) } : null;
};

const ZONES: BandZone[] = ['below', 'in', 'above'];

/** Whole percentages that sum to 100. A share that is not zero reads `<1`, never 0, and its rest `>99`, never 100. */
export const bandShares = (time: TimeInBand): Record<BandZone, string> => {
  const exact = ZONES.map((zone) => (100 * time[zone]) / time.covered);
  const whole = exact.map(Math.floor);
  const spare = 100 - whole[0] - whole[1] - whole[2];
  const byRemainder = [0, 1, 2].sort((a, b) => (exact[b] % 1) - (exact[a] % 1));
  for (const index of byRemainder.slice(0, spare)) whole[index]++;

  const [below, inside, above] = whole.map((share, index) => {
    if (share === 0 && exact[index] > 0) return '<1';
    return share === 100 && time[ZONES[index]] < time.covered ? '>99' : String(share);
  });
  return { below, in: inside, above };
};

export const coveragePercent = (coverage: number) => String(Math.round(coverage * 100) || '<1');
