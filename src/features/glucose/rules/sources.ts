import { ascending, group } from 'd3-array';
import { putInOrder } from '@/lib/arrays';
import { MINUTE, SECOND } from '@/lib/time/span';
import { POSSIBLE_MGDL, type GlucoseSample } from './reading';
import { byTime } from './time-order';

/** A device's clock may run this far ahead of the phone's. */
export const CLOCK_SLACK = 5 * MINUTE;
const REPEAT_WITHIN = 30 * SECOND;
/** On Hermes, a pass for each of this many sources costs less than one look-up for each sample. */
const FEW_SOURCES = 4;

const flaggedCopyFirst = (a: GlucoseSample, b: GlucoseSample) =>
  a.time - b.time || a.mgdl - b.mgdl || Number(!a.kindHint) - Number(!b.kindHint) || byTime(a, b);

const withoutRepeats = (samples: GlucoseSample[]) => {
  const countedAt = new Map<number, number>();
  return putInOrder(samples, flaggedCopyFirst).filter(({ time, mgdl }) => {
    const isNew = time - (countedAt.get(mgdl) ?? -Infinity) > REPEAT_WITHIN;
    if (isNew) countedAt.set(mgdl, time);
    return isNew;
  });
};

/** Takes out the samples that share the first one's source, and its meter flag or lack of one. */
const takeOneSource = (samples: GlucoseSample[], latest: number) => {
  const { least, most } = POSSIBLE_MGDL;
  const { source } = samples[0];
  const isMeter = samples[0].kindHint === 'meter';
  // Copies are overwritten and cut short, because growing an array is slow on Hermes.
  const own = samples.concat();
  const rest = samples.concat();
  const leftOut: GlucoseSample[] = [];
  let ownCount = 0;
  let restCount = 0;
  let clearAfter = -Infinity;
  let isTidy = true;

  for (let index = 0, end = samples.length; index < end; index++) {
    const sample = samples[index];
    if (sample.source !== source || (sample.kindHint === 'meter') !== isMeter) {
      rest[restCount++] = sample;
      continue;
    }
    const { time, mgdl } = sample;
    if (mgdl >= least && mgdl <= most && time <= latest) {
      if (time <= clearAfter) isTidy = false;
      clearAfter = time + REPEAT_WITHIN;
      own[ownCount++] = sample;
    } else leftOut.push(sample);
  }
  own.length = ownCount;
  rest.length = restCount;
  return { source, isMeter, own: isTidy ? own : withoutRepeats(own), leftOut, rest };
};

/**
 * Sets impossible samples aside, and gives the rest as one list for each source, in time order and without repeats.
 * Those that the store flags as a meter's are listed apart.
 */
export const sortBySource = (samples: GlucoseSample[], now: number) => {
  const sources: ReturnType<typeof takeOneSource>[] = [];
  const waiting = [samples];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    if (!next.length) continue;
    const taken = takeOneSource(next, now + CLOCK_SLACK);
    if (sources.push(taken) !== FEW_SOURCES) waiting.push(taken.rest);
    else group(taken.rest, ({ source }) => source).forEach((list) => waiting.push(list));
  }
  sources.sort((a, b) => ascending(a.source, b.source));
  const listsOf = (isMeter: boolean) => sources.filter((source) => source.isMeter === isMeter).map(({ own }) => own);
  return {
    flaggedMeters: listsOf(true),
    others: listsOf(false),
    leftOut: sources.flatMap(({ leftOut }) => leftOut).sort((a, b) => a.time - b.time || ascending(a.id, b.id)),
  };
};
