import { indexAtTime } from '@/lib/time/search';
import { HOUR, MINUTE } from '@/lib/time/span';
import type { GlucoseSample } from './reading';

/** 15 minutes, plus the minute by which real sensors run over. */
const SENSOR_INTERVAL = 16 * MINUTE;
const NEAR_A_RUN = 6 * HOUR;

/** What only a sensor does: so many readings in a row, with gaps in a range and within `drift` of the first gap. */
const RUNS = [
  { count: 3, shortest: 4 * MINUTE, longest: 6 * MINUTE, drift: Infinity },
  { count: 4, shortest: 4 * MINUTE, longest: SENSOR_INTERVAL, drift: MINUTE },
  { count: 8, shortest: 0, longest: SENSOR_INTERVAL, drift: Infinity },
];

const LONGEST_RUN = Math.max(...RUNS.map(({ count, longest }) => (count - 1) * longest));

/** No sample further from a reading than this bears on its kind. */
export const KIND_REACH = NEAR_A_RUN + LONGEST_RUN;

/** When the longest run that starts at an index ends. */
const endOfRunAt = (samples: GlucoseSample[], first: number) => {
  const firstGap = (samples[first + 1]?.time ?? Infinity) - samples[first].time;
  let end = -Infinity;
  for (let shape = 0; firstGap <= SENSOR_INTERVAL && shape < RUNS.length; shape++) {
    const { count, shortest, longest, drift } = RUNS[shape];
    const last = first + count - 1;
    if (last >= samples.length) break;
    let index = first;
    for (; index < last; index++) {
      const gap = samples[index + 1].time - samples[index].time;
      if (gap < shortest || gap > longest || gap > firstGap + drift || gap < firstGap - drift) break;
    }
    if (index === last) end = samples[last].time;
  }
  return end;
};

/** Parts one source's samples into a sensor's, which are flagged so or lie near a run, and single ones. */
export const splitByKind = (samples: GlucoseSample[]) => {
  const singles: GlucoseSample[] = [];
  let searched = 0;
  for (let index = 0; index < samples.length;) {
    const sample = samples[index];
    // The search starts at the far side, so that the first run found vouches for the most samples.
    const beyond = indexAtTime(samples, sample.time + NEAR_A_RUN + 1);
    let runEnd = -Infinity;
    for (let first = beyond - 1; first >= searched && runEnd < sample.time - NEAR_A_RUN; first--) {
      if (samples[first].time < sample.time - KIND_REACH) break;
      runEnd = endOfRunAt(samples, first);
    }
    if (runEnd >= sample.time - NEAR_A_RUN) index = indexAtTime(samples, runEnd + NEAR_A_RUN + 1);
    else {
      if (!sample.kindHint) singles.push(sample);
      searched = beyond;
      index++;
    }
  }
  const apart = new Set(singles);
  return { sensor: apart.size ? samples.filter((sample) => !apart.has(sample)) : samples, singles };
};
