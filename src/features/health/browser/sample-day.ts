import type { StepSample, Workout } from '@/features/activity/activity.types';
import { timeOnDate, type DateKey } from '@/lib/time/calendar';
import { HOUR, MINUTE, type Span } from '@/lib/time/span';

export const SAMPLE_SOURCE = { sensor: 'Sample sensor', meter: 'Sample meter', watch: 'Sample watch' };

/** A repeatable number in [0, 1) for any seed. */
export const chance = (seed: number) => {
  const wave = Math.sin(seed * 12.9898) * 43758.5453;
  return wave - Math.floor(wave);
};

/** A rise or fall of glucose that peaks `peakAfter` its start. */
export type Swing = { start: number; peakAfter: number; size: number };

export type SampleDay = {
  swings: Swing[];
  sensorOff: Span | null;
  pricks: number[];
  steps: StepSample[];
  workouts: Workout[];
};

const STEP_SAMPLE = 5 * MINUTE;

/** One invented day of meals, walks and finger-pricks. The same date always gives the same day. */
export const planSampleDay = (date: DateKey): SampleDay => {
  let seed = (Date.parse(date) / HOUR) * 10;
  const between = (low: number, high: number) => low + (high - low) * chance(seed++);
  const sometimes = (share: number) => between(0, 1) < share;
  const around = (hour: number, spread: number) =>
    timeOnDate(date, 0, 5 * Math.round(12 * between(hour - spread, hour + spread)));

  const meals = [around(7.6, 0.7), around(12.7, 0.8), around(19, 1)];
  const appetite = between(0.6, 1.25);
  const swings = meals.map((start) => ({
    start,
    peakAfter: between(50, 85) * MINUTE,
    size: appetite * between(40, 125),
  }));
  if (sometimes(0.2)) swings.push({ start: around(1.5, 1), peakAfter: 70 * MINUTE, size: -between(30, 55) });

  const steps: StepSample[] = [];
  const walk = (start: number, minutes: number, pace: number) => {
    for (let from = start; from < start + minutes * MINUTE; from += STEP_SAMPLE) {
      steps.push({
        start: from,
        end: from + STEP_SAMPLE,
        count: Math.round(pace * between(0.8, 1.2)),
        source: SAMPLE_SOURCE.watch,
      });
    }
  };
  walk(around(8.8, 0.3), 15, 380);
  for (const hour of [10.5, 12, 15, 21]) walk(around(hour, 0.4), 10, between(30, 130));

  const workouts: Workout[] = [];
  if (sometimes(0.6)) {
    const runs = sometimes(0.35);
    const start = runs ? around(17.2, 0.5) : meals[1] + 45 * MINUTE;
    const minutes = 5 * Math.round(between(5, 10));
    const energyKcal = Math.round(minutes * (runs ? 10.5 : 4.4));
    const type = runs ? 'running' : 'walking';
    workouts.push({
      id: `sample-${date}`,
      type,
      start,
      end: start + minutes * MINUTE,
      energyKcal,
      source: SAMPLE_SOURCE.watch,
    });
    walk(start, minutes, runs ? 800 : 540);
    swings.push({ start, peakAfter: minutes * MINUTE, size: -between(25, 50) });
  }

  const changeAt = around(10, 1);
  return {
    swings,
    sensorOff: sometimes(0.1) ? { from: changeAt, to: changeAt + between(2, 10) * HOUR } : null,
    pricks: meals.filter(() => sometimes(0.3)).map((time) => time - 7 * MINUTE),
    steps: steps.sort((a, b) => a.start - b.start),
    workouts,
  };
};
