import { concatAll } from '@/lib/arrays';
import { once } from '@/lib/remembered';
import { touching } from '@/lib/time/search';
import { MINUTE, type Span } from '@/lib/time/span';
import { ZONE_EDGES, zoneIndexOf, zoneOf, ZONES, type Zone } from './band';
import type { SensorOf } from './mirrors';
import type { GlucoseSample } from './reading';

/** Sensor readings further apart than this are not joined. */
export const LONGEST_JOIN = 20 * MINUTE;
const LONE_READING_LASTS = 5 * MINUTE;

/** The time for which a line stays in one zone. */
export type Spell = Span & { zone: Zone };

/** One sensor's unbroken readings. Each lasts until the next, and the last from `lastTime` until `to`. */
export type Line = Span & { lastTime: number; samples: () => GlucoseSample[]; spells: Spell[] };

/** A span through which the same lines last: one, unless sensors are worn together. */
export type Cover = Span & { lines: Line[] };

/** A line while it is being joined. `pieces` are ranges of indices into all the sensor samples. */
type Draft = { last: GlucoseSample; gapBefore: number; pieces: { first: number; end: number }[]; spells: Spell[] };

/** Adds samples from `first` on, until the source changes or a gap is too long to join. Gives the index after them. */
const extend = (draft: Draft, sensor: GlucoseSample[], first: number) => {
  const { spells } = draft;
  const { source } = sensor[first];
  const longestJoin = LONGEST_JOIN;
  let { gapBefore } = draft;
  let lastTime = draft.last.time;
  let floor = Infinity;
  let ceiling = Infinity;
  let end = first;
  for (const count = sensor.length; end < count; end++) {
    const sample = sensor[end];
    const { time, mgdl } = sample;
    const gap = time - lastTime;
    if (gap > longestJoin || sample.source !== source) break;
    if (gap) gapBefore = gap;
    lastTime = time;
    if (mgdl >= floor && mgdl < ceiling) continue;

    const zone = zoneIndexOf(mgdl);
    floor = ZONE_EDGES[zone];
    ceiling = ZONE_EDGES[zone + 1];
    const open = spells[spells.length - 1];
    if (open.zone === ZONES[zone]) continue;
    open.to = time;
    spells.push({ from: time, to: time, zone: ZONES[zone] });
  }
  draft.last = sensor[end - 1];
  draft.gapBefore = gapBefore;
  draft.pieces.push({ first, end });
  return end;
};

const finish = ({ last, gapBefore, pieces, spells }: Draft, sensor: GlucoseSample[]): Line => {
  const to = (spells[spells.length - 1].to = last.time + gapBefore);
  const samples = once(() => concatAll(pieces.map(({ first, end }) => sensor.slice(first, end))));
  return { from: spells[0].from, to, lastTime: last.time, samples, spells };
};

/** The unbroken lines of sensor samples, in the order of their starts. */
export const joinLines = (sensor: GlucoseSample[], sensorOf: SensorOf): Line[] => {
  const isOneSensor = (a: GlucoseSample, b: GlucoseSample) =>
    [a, b].some(({ time }) => sensorOf(a.source, time) === sensorOf(b.source, time));
  const drafts: Draft[] = [];
  let open: Draft[] = [];

  for (let index = 0; index < sensor.length;) {
    const sample = sensor[index];
    const { time, mgdl, source } = sample;
    open = open.filter(({ last }) => time - last.time <= LONGEST_JOIN);
    let draft = open.find(({ last }) => last.source === source) ?? open.find(({ last }) => isOneSensor(last, sample));
    if (!draft) {
      const spells = [{ from: time, to: time, zone: zoneOf(mgdl) }];
      draft = { last: sample, gapBefore: LONE_READING_LASTS, pieces: [], spells };
      drafts.push(draft);
      open.push(draft);
    }
    index = extend(draft, sensor, index);
  }
  return drafts.map((draft) => finish(draft, sensor));
};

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
