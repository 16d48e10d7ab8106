import { ascending } from 'd3-array';
import { MINUTE, SECOND } from '@/lib/time/span';
import { POSSIBLE_MGDL, type GlucoseReading, type GlucoseSample, type ReadingKind } from './reading';
import { byTime } from './time-order';

/** A device's clock may run this far ahead of the phone's. */
export const CLOCK_SLACK = 5 * MINUTE;
const REPEAT_WITHIN = 30 * SECOND;

/** `isCrowded` once a reading has come out of order, or soon enough to be a repeat. */
type Pile = { readings: GlucoseReading[]; lastTime: number; isCrowded: boolean };

const withoutRepeats = (readings: GlucoseReading[]) => {
  if (readings.some((reading, index) => index > 0 && byTime(readings[index - 1], reading) > 0)) readings.sort(byTime);
  const countedAt = new Map<number, number>();
  return readings.filter(({ time, mgdl }) => {
    const isNew = time - (countedAt.get(mgdl) ?? -Infinity) > REPEAT_WITHIN;
    if (isNew) countedAt.set(mgdl, time);
    return isNew;
  });
};

const listsOf = (piles: Map<string, Pile>) =>
  [...piles]
    .sort(([a], [b]) => ascending(a, b))
    .map(([, { readings, isCrowded }]) => (isCrowded ? withoutRepeats(readings) : readings));

/**
 * Sets impossible samples aside, and gives the rest as one list for each source, in time order and without repeats.
 * Those that the store flags as a meter's are listed apart. All `others` start out as a sensor's.
 */
export const sortBySource = (samples: GlucoseSample[], now: number) => {
  const { least, most } = POSSIBLE_MGDL;
  const latest = now + CLOCK_SLACK;
  const piles: Record<ReadingKind, Map<string, Pile>> = { cgm: new Map(), meter: new Map() };
  const leftOut: GlucoseSample[] = [];

  for (let index = 0, count = samples.length; index < count;) {
    // Neighbours mostly share a source and a flag, so their pile is looked up once for all of them.
    const { source, kindHint } = samples[index];
    const kind = kindHint ?? 'cgm';
    const flagged = Boolean(kindHint);
    let { readings, lastTime, isCrowded } = piles[kind].get(source) ?? {
      readings: [],
      lastTime: NaN,
      isCrowded: false,
    };
    for (; index < count; index++) {
      const sample = samples[index];
      if (sample.source !== source || sample.kindHint !== kindHint) break;
      const { id, time, mgdl } = sample;
      if (mgdl >= least && mgdl <= most && time <= latest) {
        if (time - lastTime <= REPEAT_WITHIN) isCrowded = true;
        lastTime = time;
        readings.push({ id, time, mgdl, source, kind, flagged });
      } else leftOut.push(sample);
    }
    piles[kind].set(source, { readings, lastTime, isCrowded });
  }
  leftOut.sort((a, b) => a.time - b.time || ascending(a.id, b.id));
  return { flaggedMeters: listsOf(piles.meter), others: listsOf(piles.cgm), leftOut };
};
