import { MINUTE } from '@/lib/time/span';
import type { GlucoseReading, GlucoseSample } from './reading';

/** 15 minutes, plus the minute by which real sensors run over. */
const SENSOR_INTERVAL = 16 * MINUTE;
const SHORTEST_SENSOR_RUN = 3;

const repeatsAnEarlierSample = (samples: GlucoseSample[], index: number) => {
  const { time, mgdl, source } = samples[index];
  for (let other = index - 1; other >= 0 && samples[other].time === time; other--) {
    if (samples[other].mgdl === mgdl && samples[other].source === source) return true;
  }
  return false;
};

type Streak = { source: string; length: number; lastTime: number; undecided: GlucoseReading[] };

/** Drops exact repeats and tells sensor from meter, source by source. Samples are in time order. */
export const inferKinds = (samples: GlucoseSample[]): GlucoseReading[] => {
  const readings: GlucoseReading[] = [];
  const streaks = new Map<string, Streak>();
  let streak: Streak | undefined;
  let previousTime = NaN;

  for (let index = 0; index < samples.length; index++) {
    const { id, time, mgdl, source, kindHint } = samples[index];
    if (time === previousTime && repeatsAnEarlierSample(samples, index)) continue;
    previousTime = time;

    const reading: GlucoseReading = { id, time, mgdl, source, kind: kindHint ?? 'meter' };
    readings.push(reading);
    if (kindHint === 'meter') continue;

    if (streak?.source !== source) streak = streaks.get(source);
    if (!streak || time - streak.lastTime > SENSOR_INTERVAL) {
      streak = { source, length: 0, lastTime: time, undecided: [] };
      streaks.set(source, streak);
    }
    streak.lastTime = time;
    if (++streak.length > SHORTEST_SENSOR_RUN) reading.kind = 'cgm';
    else if (streak.undecided.push(reading) === SHORTEST_SENSOR_RUN) {
      for (const member of streak.undecided) member.kind = 'cgm';
    }
  }
  return readings;
};
