import { group, max, rollups, sum } from 'd3-array';
import { putInOrder } from '@/lib/arrays';
import { touching, within } from '@/lib/time/search';
import { HOUR, MINUTE, overlapWith, type Span } from '@/lib/time/span';
import type { StepSample } from './activity.types';
import { createStepLedger } from './step-ledger';

/** A sample longer than this is a day's total, not a walk. */
const LONGEST_WALK_SAMPLE = 6 * HOUR;
/** What is left of a count below this is rounding error. */
const NO_STEPS = 0.01;
const SLOT = 5 * MINUTE;
const WALKING_STEPS = 60;
const FULL_SHADE_STEPS = 150;

/** A span at a steady rate, in steps per millisecond. */
type Pace = Span & { rate: number };

/** Step samples with their overlaps resolved. Each list is in time order and never overlaps itself. */
export type StepRecord = {
  timed: Pace[];
  /** What long samples add. */
  estimated: Pace[];
  /** Samples of no length. */
  instants: { time: number; count: number }[];
};

/** Adds up paces that overlap, as the rate by which each time changes their sum. */
const createPaceSum = (times: Float64Array) => {
  const rateChanges = new Float64Array(times.length);
  const countChanges = new Int32Array(times.length);
  return {
    add(first: number, last: number, rate: number) {
      rateChanges[first] += rate;
      rateChanges[last] -= rate;
      countChanges[first]++;
      countChanges[last]--;
    },
    paces() {
      const paces: Pace[] = [];
      for (let index = 0, rate = 0, count = 0; index < times.length; index++) {
        count += countChanges[index];
        rate = count ? rate + rateChanges[index] : 0;
        if (count) paces.push({ from: times[index], to: times[index + 1], rate });
      }
      return paces;
    },
  };
};

const ascendingNumbers = (numbers: Iterable<number>) => new Float64Array([...numbers]).sort();

// Grouped by length, so that only plain numbers need sorting, which a typed array does natively.
const shortestFirst = (samples: StepSample[]) => {
  const byLength = group(samples, ({ start, end }) => end - start);
  return [...ascendingNumbers(byLength.keys())].flatMap((length) =>
    putInOrder(byLength.get(length) ?? [], (a, b) => a.start - b.start || b.count - a.count),
  );
};

const instantsOf = (samples: StepSample[]) =>
  rollups(
    samples,
    (together) => max(together, ({ count }) => count) ?? 0,
    ({ start }) => start,
  )
    .map(([time, count]) => ({ time, count }))
    .sort((a, b) => a.time - b.time);

/**
 * Phone and watch record one walk at different grains. So, shortest first, each sample adds only what those before it
 * leave of its count, over the time that they leave, or over its whole length if they leave none. None runs past now.
 */
export const resolveSteps = (samples: StepSample[], now: number): StepRecord => {
  const begun = samples.filter(({ start, end, count }) => start <= now && start <= end && count >= 0);
  const isInstant = ({ start, end }: StepSample) => start === Math.min(end, now);
  const times = ascendingNumbers(new Set(begun.flatMap(({ start, end }) => [start, Math.min(end, now)])));
  const indices = new Map<number, number>();
  times.forEach((time, index) => indices.set(time, index));
  const indexAt = (time: number) => indices.get(Math.min(time, now)) ?? 0;

  const ledger = createStepLedger(times);
  const instants = instantsOf(begun.filter(isInstant));
  for (const { time, count } of instants) ledger.bookInstant(indexAt(time), count);

  const [timed, estimated] = [createPaceSum(times), createPaceSum(times)];
  for (const { start, end, count } of shortestFirst(begun.filter((sample) => !isInstant(sample)))) {
    const [first, last] = [indexAt(start), indexAt(end)];
    const steps = count - ledger.stepsBetween(first, last);
    const free = ledger.claim(first, last).map((index) => ({ first: index, last: index + 1 }));
    if (steps < NO_STEPS) continue;

    const parts = free.length ? free : [{ first, last }];
    const rate = steps / sum(parts, (part) => times[part.last] - times[part.first]);
    for (const part of parts) {
      ledger.bookPace(part.first, part.last, rate);
      (end - start > LONGEST_WALK_SAMPLE ? estimated : timed).add(part.first, part.last, rate);
    }
  }
  return { timed: timed.paces(), estimated: estimated.paces(), instants };
};

const pacedSteps = (paces: Pace[], span: Span) =>
  sum(touching(paces, span), ({ from, to, rate }) => rate * overlapWith(span, from, to));

/** `approximate` when part of the total is spread from a long sample. */
export const stepTotal = ({ timed, estimated, instants }: StepRecord, span: Span) => {
  const spread = pacedSteps(estimated, span);
  return {
    count: Math.round(pacedSteps(timed, span) + sum(within(instants, span), ({ count }) => count) + spread),
    approximate: spread > 0,
  };
};

/** `strength` is the slot's steps over the cap of 150. */
export type WalkingSlot = Span & { strength: number };

/** The 5-minute slots with at least 60 steps. */
export const walkingSlots = ({ timed, instants }: StepRecord): WalkingSlot[] => {
  const counts = new Map<number, number>();
  const slotOf = (time: number) => Math.floor(time / SLOT) * SLOT;
  const add = (slot: number, steps: number) => counts.set(slot, (counts.get(slot) ?? 0) + steps);

  for (const { time, count } of instants) add(slotOf(time), count);
  for (const pace of timed) {
    for (let slot = slotOf(pace.from); slot < pace.to; slot += SLOT)
      add(slot, pace.rate * overlapWith(pace, slot, slot + SLOT));
  }
  return [...counts]
    .filter(([, steps]) => Math.round(steps) >= WALKING_STEPS)
    .map(([from, steps]) => ({ from, to: from + SLOT, strength: Math.min(1, steps / FULL_SHADE_STEPS) }));
};
