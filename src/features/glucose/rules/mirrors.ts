import { spanHolds, type Span } from '@/lib/time/span';
import { localDayAround } from './local-clock';
import { findPartners, NO_PARTNER } from './partners';
import type { GlucoseReading } from './reading';
import { indexAtTime, interleave } from './time-order';

/** One source's readings set against those already counted. */
type Match = { counted: GlucoseReading[]; incoming: GlucoseReading[]; partners: Int32Array };

/** The incoming readings from index `first` up to `end`. */
type Batch = { first: number; end: number };

/** A copy is made later than its original, or else has been through mmol/L and is no longer whole. */
const comparePartners = ({ counted, incoming, partners }: Match, { first, end }: Batch) => {
  let pairs = 0;
  let lead = 0;
  let wholeness = 0;
  for (let index = first; index < end; index++) {
    const partner = partners[index];
    if (partner === NO_PARTNER) continue;
    const theirs = counted[partner];
    const { time, mgdl } = incoming[index];
    pairs++;
    lead += theirs.time - time;
    if (mgdl !== theirs.mgdl) wholeness += (mgdl === (mgdl | 0) ? 1 : 0) - (theirs.mgdl === (theirs.mgdl | 0) ? 1 : 0);
  }
  return { first, end, pairs, originality: lead || wholeness };
};

/** Adds batches to what is counted. Of each pair, the original stays. */
const absorb = ({ counted, incoming, partners }: Match, batches: (Batch & { originality: number })[]) => {
  const added: GlucoseReading[] = [];
  let replaced: Uint8Array | undefined;
  for (const { first, end, originality } of batches) {
    for (let index = first; index < end; index++) {
      const partner = partners[index];
      if (partner !== NO_PARTNER) {
        if (originality <= 0) continue;
        (replaced ??= new Uint8Array(counted.length))[partner] = 1;
      }
      added.push(incoming[index]);
    }
  }
  return interleave(replaced ? counted.filter((_, index) => !replaced[index]) : counted, added);
};

const match = (counted: GlucoseReading[], incoming: GlucoseReading[]): Match => ({
  counted,
  incoming,
  partners: findPartners(counted, incoming),
});

/** Every source's meter readings as one list, in which partners count once. */
export const mergeMeters = (sources: GlucoseReading[][]) =>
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

/** Every source's sensor readings as one list, in which the partners of sources that mirror each other count once. */
export const mergeSensors = (sources: GlucoseReading[][]) => {
  const sensors = sources.filter(({ length }) => length).map((readings) => ({ name: readings[0].source, readings }));
  const handovers: { from: string; to: string; day: Span }[] = [];

  // Each source takes over the days of later ones that mirror it, along with whatever those have taken over themselves.
  for (let index = sensors.length - 2; index >= 0; index--) {
    const sensor = sensors[index];
    for (const other of sensors.slice(index + 1)) {
      const matched = match(sensor.readings, other.readings);
      const days = judgeDays(matched);
      const mirrored = days.filter(({ mirrors }) => mirrors);
      if (!mirrored.length) continue;
      sensor.readings = absorb(matched, mirrored);
      other.readings = days.flatMap(({ first, end, mirrors }) => (mirrors ? [] : matched.incoming.slice(first, end)));
      for (const { day } of mirrored) handovers.push({ from: other.name, to: sensor.name, day });
    }
  }

  const sensorOf: SensorOf = (source, time) => {
    const handover = handovers.find(({ from, day }) => from === source && spanHolds(day, time));
    return handover ? sensorOf(handover.to, time) : source;
  };
  return { readings: sensors.map(({ readings }) => readings).reduce(interleave, []), sensorOf };
};
