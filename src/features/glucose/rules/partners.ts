import { SECOND } from '@/lib/time/span';
import { POSSIBLE_MGDL, type GlucoseSample } from './reading';

const PARTNER_TIME = 150 * SECOND;
/** Rounding to 0.1 mmol/L moves a value by up to 0.9 mg/dL. */
const PARTNER_MGDL = 1;

export const NO_PARTNER = -1;

/** False where one list ends too long before the other starts, as when each new sensor has a source of its own. */
export const mayHavePartners = (a: GlucoseSample[], b: GlucoseSample[]) =>
  a.length > 0 &&
  b.length > 0 &&
  Math.max(a[0].time - b[b.length - 1].time, b[0].time - a[a.length - 1].time) <= PARTNER_TIME;

/** Chains readings by whole mg/dL, so that a search among many in one minute meets only those of a like value. */
const searchByValue = (samples: GlucoseSample[], taken: Uint8Array) => {
  const end = samples.length;
  const heads = new Int32Array(POSSIBLE_MGDL.most + PARTNER_MGDL + 1).fill(end);
  const next = new Int32Array(end);
  for (let index = end - 1; index >= 0; index--) {
    const whole = samples[index].mgdl | 0;
    next[index] = heads[whole];
    heads[whole] = index;
  }

  return ({ time, mgdl }: GlucoseSample, oldest: number) => {
    let found = end;
    for (let whole = (mgdl | 0) - PARTNER_MGDL; whole <= mgdl + PARTNER_MGDL; whole++) {
      let index = heads[whole];
      while (index < end && (index < oldest || taken[index])) index = next[index];
      heads[whole] = index;
      for (; index < found && samples[index].time <= time + PARTNER_TIME; index = next[index]) {
        if (!taken[index] && Math.abs(samples[index].mgdl - mgdl) <= PARTNER_MGDL) found = index;
      }
    }
    return found < end ? found : NO_PARTNER;
  };
};

/**
 * For each of `others`, the index of its partner in `readings`: the earliest within 150 s and 1 mg/dL that has none yet.
 * Both lists are in time order.
 */
export const findPartners = (samples: GlucoseSample[], others: GlucoseSample[]) => {
  const end = samples.length;
  const partners = new Int32Array(others.length).fill(NO_PARTNER);
  const taken = new Uint8Array(end);
  let search: ReturnType<typeof searchByValue> | undefined;
  let oldest = 0;

  for (let index = 0, count = others.length; index < count; index++) {
    const other = others[index];
    const { time } = other;
    while (oldest < end && (taken[oldest] || samples[oldest].time < time - PARTNER_TIME)) oldest++;
    if (oldest === end) break;
    const candidate = samples[oldest];
    if (candidate.time > time + PARTNER_TIME) continue;

    const difference = candidate.mgdl - other.mgdl;
    if (difference <= PARTNER_MGDL && difference >= -PARTNER_MGDL) partners[index] = oldest++;
    else {
      search ??= searchByValue(samples, taken);
      const partner = (partners[index] = search(other, oldest));
      if (partner !== NO_PARTNER) taken[partner] = 1;
    }
  }
  return partners;
};
