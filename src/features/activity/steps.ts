import { bisector } from 'd3-array';
import { HOUR, MINUTE, overlapWith, spanHolds, spanLength, type Span } from '@/lib/time/span';
import type { StepSample } from './activity.types';

/** A sample longer than this is a day's total, not a walk. */
const LONGEST_WALK_SAMPLE = 6 * HOUR;
const SLOT = 5 * MINUTE;
const WALKING_STEPS = 60;
const FULL_SHADE_STEPS = 150;

/** A stretch at a steady rate, in steps per millisecond. */
type Pace = Span & { rate: number };

/** Step samples with their overlaps resolved. Each list of paces is in time order and never overlaps itself. */
export type StepRecord = {
  timed: Pace[];
  /** What long samples add to the time that no shorter one covers. */
  estimated: Pace[];
  /** Samples of no length, by time. */
  instants: Map<number, number>;
};

const byStart = (a: Pace, b: Pace) => a.from - b.from;

/** At each moment, the fastest of the paces that overlap there. */
const densest = (paces: Pace[]): Pace[] => {
  const waiting = [...paces].sort(byStart).reverse();
  const edges = [...new Set(paces.flatMap(({ from, to }) => [from, to]))].sort((a, b) => a - b);
  let active: Pace[] = [];
  return edges.flatMap((from, index) => {
    active = active.filter(({ to }) => to > from);
    while (waiting.length && waiting[waiting.length - 1].from === from) active.push(...waiting.splice(-1));
    return active.length ? [{ from, to: edges[index + 1], rate: Math.max(...active.map(({ rate }) => rate)) }] : [];
  });
};

const indexEndingAfter = bisector(({ to }: Pace) => to).right;
const indexStartingAt = bisector(({ from }: Pace) => from).left;

const pacesIn = (paces: Pace[], { from, to }: Span) =>
  paces.slice(indexEndingAfter(paces, from), indexStartingAt(paces, to));

const pacedSteps = (paces: Pace[], span: Span) =>
  pacesIn(paces, span).reduce((sum, { from, to, rate }) => sum + rate * overlapWith(span, from, to), 0);

const instantSteps = (instants: StepRecord['instants'], span: Span) =>
  [...instants].reduce((sum, [time, count]) => (spanHolds(span, time) ? sum + count : sum), 0);

const uncovered = (paces: Pace[], span: Span): Span[] => {
  const inside = pacesIn(paces, span);
  const starts = [span.from, ...inside.map(({ to }) => to)];
  return starts
    .map((from, index) => ({ from, to: inside[index]?.from ?? span.to }))
    .filter(({ from, to }) => to > from);
};

export const resolveSteps = (samples: StepSample[]): StepRecord => {
  const instants = new Map<number, number>();
  const short: Pace[] = [];
  const long: StepSample[] = [];
  for (const sample of samples) {
    const { start, end, count } = sample;
    if (end === start) instants.set(start, Math.max(count, instants.get(start) ?? 0));
    else if (end - start > LONGEST_WALK_SAMPLE) long.push(sample);
    else short.push({ from: start, to: end, rate: count / (end - start) });
  }
  const timed = densest(short);

  // Shortest first, because a long sample can lie inside a longer one.
  long.sort((a, b) => a.end - a.start - (b.end - b.start) || b.count - a.count);
  let estimated: Pace[] = [];
  for (const { start, end, count } of long) {
    const span = { from: start, to: end };
    const known = [...pacesIn(timed, span), ...pacesIn(estimated, span)].sort(byStart);
    const steps = count - pacedSteps(known, span) - instantSteps(instants, span);
    const stretches = steps >= 1 ? uncovered(known, span) : [];
    const duration = stretches.reduce((sum, stretch) => sum + spanLength(stretch), 0);
    estimated = [...estimated, ...stretches.map((stretch) => ({ ...stretch, rate: steps / duration }))].sort(byStart);
  }
  return { timed, estimated, instants };
};

/** `approximate` when part of the total is spread from a long sample. */
export const stepTotal = ({ timed, estimated, instants }: StepRecord, span: Span) => {
  const spread = pacedSteps(estimated, span);
  return {
    count: Math.round(pacedSteps(timed, span) + instantSteps(instants, span) + spread),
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

  instants.forEach((count, time) => add(slotOf(time), count));
  for (const pace of timed) {
    for (let slot = slotOf(pace.from); slot < pace.to; slot += SLOT)
      add(slot, pace.rate * overlapWith(pace, slot, slot + SLOT));
  }
  return [...counts]
    .filter(([, steps]) => Math.round(steps) >= WALKING_STEPS)
    .map(([from, steps]) => ({ from, to: from + SLOT, strength: Math.min(1, steps / FULL_SHADE_STEPS) }));
};
