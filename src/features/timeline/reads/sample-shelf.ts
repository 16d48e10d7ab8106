import { range } from 'd3-array';
import type { GlucoseSample } from '@/features/glucose/rules/reading';
import type { HealthReader } from '@/features/health/health.types';
import { consecutive } from '@/lib/arrays';
import { recentlyUsed } from '@/lib/remembered';
import { within } from '@/lib/time/search';
import { DAY, HOUR, MINUTE, SECOND, type Span } from '@/lib/time/span';
import { isStillArriving } from './lateness';

/** Enough for 90 days, the periods on each side of them, and their margins. */
export const KEPT_DAYS = 280;
/** Samples are kept by fixed blocks of time, which no change of time zone moves. */
const BLOCK = 12 * HOUR;
/** A recent block is fresh just long enough for neighbouring periods to share a read. Older ones spare the quota. */
const FRESH_FOR = { recent: 10 * SECOND, older: 15 * MINUTE };

/** `edition` changes only when the samples do. */
export type Block = Span & { samples: GlucoseSample[]; edition: number };

/** Stands for the time between two calls to read everything again. What an earlier round read is out of date. */
export type Round = object;

/** A block as one call to the store leaves it. Until that is `done`, it holds what was known before. */
type Slot = Block & { call: { round: Round; at: number; failed: boolean; done?: Promise<void> } };

const isSameSample = (a: GlucoseSample, b: GlucoseSample) =>
  a.id === b.id && a.time === b.time && Object.is(a.mgdl, b.mgdl) && a.source === b.source && a.kindHint === b.kindHint;

const areSame = (known: GlucoseSample[], found: GlucoseSample[]) =>
  known.length === found.length && known.every((sample, index) => isSameSample(sample, found[index]));

const isCurrent = (slot: Slot | undefined, round: Round, now: number) =>
  slot?.call.round === round &&
  !slot.call.failed &&
  Math.abs(now - slot.call.at) < FRESH_FOR[isStillArriving(slot, slot.call.at) ? 'recent' : 'older'];

/** Gives the blocks of samples that cover a span. Those that it lacks take one store call for each unbroken run. */
export const createSampleShelf = (reader: HealthReader) => {
  const kept = recentlyUsed<number, Slot>((KEPT_DAYS * DAY) / BLOCK);
  let editions = 0;

  const fill = async (slots: Slot[]) => {
    try {
      const found = await reader.query('glucose', slots[0].from, slots[slots.length - 1].to);
      for (const slot of slots) {
        const samples = within(found, slot);
        if (areSame(slot.samples, samples)) continue;
        slot.samples = samples;
        slot.edition = ++editions;
      }
    } catch (error) {
      slots[0].call.failed = true;
      throw error;
    }
  };

  return async (span: Span, round: Round, now: number): Promise<Block[]> => {
    const starts = range(Math.floor(span.from / BLOCK) * BLOCK, span.to, BLOCK);
    for (const lacking of consecutive(starts, (from) => !isCurrent(kept.get(from), round, now))) {
      const call: Slot['call'] = { round, at: now, failed: false };
      const slots = lacking.map((from) => {
        const { samples = [], edition = 0 } = kept.get(from) ?? {};
        return kept.set(from, { from, to: from + BLOCK, samples, edition, call });
      });
      call.done = fill(slots);
    }
    const slots = starts.flatMap((from) => kept.get(from) ?? []);
    await Promise.all([...new Set(slots.map(({ call }) => call.done))]);
    return slots;
  };
};
