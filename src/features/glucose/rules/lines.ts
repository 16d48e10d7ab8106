import { MINUTE, type Span } from '@/lib/time/span';
import { ZONE_EDGES, zoneIndexOf, ZONES, type Zone } from './band';
import type { SensorOf } from './mirrors';
import type { GlucoseReading } from './reading';
import { indexAtTime, touching } from './time-order';

/** Sensor readings further apart than this are not joined. */
export const LONGEST_JOIN = 20 * MINUTE;
const LONE_READING_LASTS = 5 * MINUTE;

/** The time for which a line stays in one zone. */
export type Spell = Span & { zone: Zone };

/** One sensor's unbroken readings. Each lasts until the next, and the last until `to`. */
export type Line = Span & { readings: GlucoseReading[]; spells: Spell[] };

/** A span through which the same lines last: one, unless sensors are worn together. */
export type Cover = Span & { lines: Line[] };

/** Where the source next changes, or a gap is too long to join. */
const endOfPiece = (readings: GlucoseReading[], first: number) => {
  const count = readings.length;
  let { source, time } = readings[first];
  let end = first + 1;
  for (; end < count; end++) {
    const next = readings[end];
    if (next.source !== source || next.time - time > LONGEST_JOIN) break;
    time = next.time;
  }
  return end;
};

const joinReadings = (readings: GlucoseReading[], sensorOf: SensorOf) => {
  const runs: GlucoseReading[][] = [];
  const lastOf = (run: GlucoseReading[]) => run[run.length - 1];
  const isOneSensor = (a: GlucoseReading, b: GlucoseReading) =>
    [a, b].some(({ time }) => sensorOf(a.source, time) === sensorOf(b.source, time));
  let open: GlucoseReading[][] = [];

  for (let first = 0, end = 0; first < readings.length; first = end) {
    end = endOfPiece(readings, first);
    const reading = readings[first];
    open = open.filter((run) => reading.time - lastOf(run).time <= LONGEST_JOIN);
    const run =
      open.find((run) => lastOf(run).source === reading.source) ??
      open.find((run) => isOneSensor(lastOf(run), reading));
    if (run) for (let index = first; index < end; index++) run.push(readings[index]);
    else open.push(runs[runs.push(readings.slice(first, end)) - 1]);
  }
  return runs;
};

const spellsOf = (readings: GlucoseReading[], to: number) => {
  const spells: Spell[] = [];
  for (let index = 0, count = readings.length; index < count;) {
    const first = readings[index];
    const zone = zoneIndexOf(first.mgdl);
    const floor = ZONE_EDGES[zone];
    const ceiling = ZONE_EDGES[zone + 1];
    while (++index < count) {
      const { mgdl } = readings[index];
      if (mgdl < floor || mgdl >= ceiling) break;
    }
    spells.push({ from: first.time, to: index < count ? readings[index].time : to, zone: ZONES[zone] });
  }
  return spells;
};

/** The unbroken lines of sensor readings, in the order of their starts. */
export const joinLines = (sensorReadings: GlucoseReading[], sensorOf: SensorOf): Line[] =>
  joinReadings(sensorReadings, sensorOf).map((readings) => {
    const { time } = readings[readings.length - 1];
    const gapBefore = time - (readings[indexAtTime(readings, time) - 1]?.time ?? time);
    const to = time + (gapBefore || LONE_READING_LASTS);
    return { from: readings[0].time, to, readings, spells: spellsOf(readings, to) };
  });

/** All the time that lines last, in order, cut wherever one starts or ends. */
export const coverOf = (lines: Line[]): Cover[] => {
  const cover: Cover[] = [];
  let lasting: Line[] = [];
  let from = -Infinity;
  for (let next = 0; next < lines.length || lasting.length;) {
    const to = Math.min(lines[next]?.from ?? Infinity, ...lasting.map((line) => line.to));
    if (lasting.length) cover.push({ from, to, lines: lasting });
    lasting = lasting.filter((line) => line.to > to);
    while (lines[next]?.from === to) lasting.push(lines[next++]);
    from = to;
  }
  return cover;
};

/** The lines that last through any of a span. */
export const linesIn = (cover: Cover[], span: Span) => [
  ...new Set(touching(cover, span).flatMap(({ lines }) => lines)),
];
