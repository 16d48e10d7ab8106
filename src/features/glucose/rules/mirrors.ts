import { localDayAround } from '@/lib/time/local-clock';
import { indexAtTime, touching } from '@/lib/time/search';
import { spanHolds, type Span } from '@/lib/time/span';
import { findPartners, mayHavePartners, NO_PARTNER } from './partners';
import type { GlucoseSample } from './reading';
import { interleave } from './time-order';

/** One source's readings set against those already counted. */
type Match = { counted: GlucoseSample[]; incoming: GlucoseSample[]; partners: Int32Array };

/** The incoming readings from index `first` up to `end`. */
type Batch = { first: number; end: number };

/** How many more of the incoming partners are whole mg/dL than of the counted ones. */
const leadInWholeValues = ({ counted, incoming, partners }: Match, { first, end }: Batch) => {
  let lead = 0;
  for (let index = first; index < end; index++) {
    if (partners[index] === NO_PARTNER) continue;
    const own = incoming[index].mgdl;
    const theirs = counted[partners[index]].mgdl;
    if (own === (own | 0)) lead++;
    if (theirs === (theirs | 0)) lead--;
  }
  return lead;
};

/** `originality` is over 0 where the counted partners look like the copies: later, or else put through mmol/L. */
const comparePartners = (matched: Match, batch: Batch) => {
  const { counted, incoming, partners } = matched;
  const { first, end } = batch;
  let pairs = end - first;
  let lead = 0;
  for (let index = first; index < end; index++) {
    const partner = partners[index];
    if (partner === NO_PARTNER) pairs--;
    else lead += counted[partner].time - incoming[index].time;
  }
  return { first, end, pairs, originality: lead || leadInWholeValues(matched, batch) };
};

/** Like `filter`, at a quarter of its cost on Hermes, where growing an array is slow and copying one is not. */
const onlyKept = (samples: GlucoseSample[], isKept: Uint8Array) => {
  let count = isKept.indexOf(0);
  if (count < 0) return samples;
  const kept = samples.concat();
  for (let index = count, end = samples.length; index < end; index++) if (isKept[index]) kept[count++] = samples[index];
  kept.length = count;
  return kept;
};

/** Adds batches to what is counted. Of each pair, the original stays. */
const absorb = ({ counted, incoming, partners }: Match, batches: (Batch & { originality: number })[]) => {
  const stays = new Uint8Array(counted.length).fill(1);
  const joins = new Uint8Array(incoming.length);
  for (const { first, end, originality } of batches) {
    if (originality > 0) {
      joins.fill(1, first, end);
      for (let index = first; index < end; index++) if (partners[index] !== NO_PARTNER) stays[partners[index]] = 0;
    } else {
      for (let index = first; index < end; index++) if (partners[index] === NO_PARTNER) joins[index] = 1;
    }
  }
  return interleave(onlyKept(counted, stays), onlyKept(incoming, joins));
};

const match = (counted: GlucoseSample[], incoming: GlucoseSample[]): Match => ({
  counted,
  incoming,
  partners: findPartners(counted, incoming),
});

/** Every source's meter readings as one list, in which partners count once. */
export const mergeMeters = (sources: GlucoseSample[][]) =>
  sources.reduce((counted, incoming) => {
    if (!counted.length) return incoming;
    const matched = match(counted, incoming);
    return absorb(
      matched,
      incoming.map((_, first) => comparePartners(matched, { first, end: first + 1 })),
    );
  }, []);

/** The incoming readings day by day. They mirror the counted ones when most of the sparser's have a partner. */
const judgeDays = (matched: Match) => {
  const { counted, incoming } = matched;
  const days = [];
  for (let first = 0, end = 0; first < incoming.length; first = end) {
    const day = localDayAround(incoming[first].time);
    end = Math.max(first + 1, indexAtTime(incoming, day.to));
    const { pairs, originality } = comparePartners(matched, { first, end });
    const own = end - first;
    const theirs = indexAtTime(counted, day.to) - indexAtTime(counted, day.from);
    days.push({
      day,
      first,
      end,
      originality: originality || own - theirs,
      mirrors: 2 * pairs > Math.min(own, theirs),
    });
  }
  return days;
};

/** Names the sensor whose readings a source holds at a time. Sources that mirror each other that day get one name. */
export type SensorOf = (source: string, time: number) => string;

/** A day on which one source's readings went to another's line. */
type Handover = Span & { source: string; heir: string };

/** Every source's sensor readings as one list, in which the partners of sources that mirror each other count once. */
export const mergeSensors = (sources: GlucoseSample[][]) => {
  const sensors = sources.filter(({ length }) => length).map((samples) => ({ name: samples[0].source, samples }));
  const handovers = new Map<string, Handover[]>();

  // Each source takes over the days of later ones that mirror it, along with whatever those have taken over themselves.
  for (let index = sensors.length - 2; index >= 0; index--) {
    const sensor = sensors[index];
    for (const other of sensors.slice(index + 1)) {
      if (!mayHavePartners(sensor.samples, other.samples)) continue;
      const matched = match(sensor.samples, other.samples);
      const days = judgeDays(matched);
      const mirrored = days.filter(({ mirrors }) => mirrors);
      if (!mirrored.length) continue;
      sensor.samples = absorb(matched, mirrored);
      other.samples = days.flatMap(({ first, end, mirrors }) => (mirrors ? [] : matched.incoming.slice(first, end)));
      const handed = mirrored.map(({ day: { from, to } }) => ({ from, to, source: other.name, heir: sensor.name }));
      handovers.set(
        other.name,
        [...(handovers.get(other.name) ?? []), ...handed].sort((a, b) => a.from - b.from),
      );
    }
  }

  // Lines are joined in time order, so the last answer mostly still holds.
  let last: Handover | undefined;
  const sensorOf: SensorOf = (source, time) => {
    const days = handovers.get(source);
    if (!days) return source;
    if (last?.source !== source || !spanHolds(last, time)) last = touching(days, { from: time, to: time + 1 }).at(0);
    return last ? sensorOf(last.heir, time) : source;
  };
  return { sensor: sensors.map(({ samples }) => samples).reduce(interleave, []), sensorOf };
};
