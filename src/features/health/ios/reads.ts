import { max, min } from 'd3-array';
import { healthKitActivity, WORKOUT_TYPES } from '@/features/activity/workout-types';
import { clippedTo, DAY, SECOND, spanLength, widenSpan, type Span } from '@/lib/time/span';
import { whenRefused } from '../health.errors';
import type { HealthReader, HealthRecords, RecordType } from '../health.types';
import { provenReach } from '../history';
import { readImportKey } from '../record-keys';
import { ALL_TIME, isoTime, startingIn, startOf } from '../time-range';
import { canLimitHistory } from './access';
import {
  callHealthKit,
  parseHealthKitDate,
  type QuantitySample,
  type SampleQuery,
  type StepsSample,
  type WorkoutSample,
} from './bridge';

// The module has no page token, and sorts by end while it matches on start, so a page is a stretch of time.
const PAGE_LENGTH = 16 * DAY;
/** A range longer than this is first cut down to the time that holds records. */
const LONG_RANGE = 8 * PAGE_LENGTH;

const toGlucose = ({ id, startDate, value, sourceName, metadata }: QuantitySample): HealthRecords['glucose'] => ({
  id,
  time: parseHealthKitDate(startDate),
  mgdl: value,
  source: readImportKey(metadata?.HKMetadataKeySyncIdentifier)?.source ?? sourceName,
  kindHint: metadata?.HKWasUserEntered ? 'meter' : (metadata?.GlucoseTimelineKind ?? null),
});

const intervalOf = ({ start, end, sourceName, metadata }: StepsSample | WorkoutSample) => {
  const imported = readImportKey(metadata?.HKMetadataKeySyncIdentifier);
  return {
    start: parseHealthKitDate(start),
    end: imported?.end ?? parseHealthKitDate(end),
    source: imported?.source ?? sourceName,
  };
};

const toSteps = (sample: StepsSample): HealthRecords['steps'] => ({
  ...intervalOf(sample),
  // HealthKit allows fractions of a step; the CSV format does not.
  count: Math.round(sample.quantity),
});

const toWorkout = (sample: WorkoutSample): HealthRecords['workout'] => ({
  id: sample.id,
  ...intervalOf(sample),
  ...(readImportKey(sample.metadata?.HKMetadataKeySyncIdentifier)?.workout ?? {
    type: WORKOUT_TYPES.find((type) => healthKitActivity(type) === sample.activityName) ?? 'other',
    activeMs: sample.duration * SECOND,
    energyKcal: sample.calories || null,
  }),
});

const FETCH: { [Type in RecordType]: (query: SampleQuery) => Promise<HealthRecords[Type][]> } = {
  glucose: async (query) =>
    (await callHealthKit('getBloodGlucoseSamples', { ...query, unit: 'mgPerdL' })).map(toGlucose),
  steps: async (query) =>
    ((await callHealthKit('getSamples', { ...query, type: 'StepCount' })) as StepsSample[]).map(toSteps),
  workout: async (query) =>
    ((await callHealthKit('getSamples', { ...query, type: 'Workout' })) as WorkoutSample[]).map(toWorkout),
};

// HealthKit keeps times finer than the milliseconds that come back, so each read takes a margin and is then clipped.
const queryAround = (span: Span): SampleQuery => {
  const { from, to } = widenSpan(span, SECOND);
  return { startDate: isoTime(from), endDate: isoTime(to) };
};

const readExtent = async (type: RecordType) => {
  const starts = async (span: Span, order?: Partial<SampleQuery>) =>
    (await FETCH[type]({ ...queryAround(span), ...order })).map(startOf);
  const [[firstToEnd], [lastToEnd]] = await Promise.all([
    starts(ALL_TIME, { limit: 1, ascending: true }),
    starts(ALL_TIME, { limit: 1, ascending: false }),
  ]);
  if (firstToEnd === undefined || lastToEnd === undefined) return null;
  // A longer sample may start before the first to end, and a shorter one after the last.
  const [earlier, later] = await Promise.all([
    starts({ ...ALL_TIME, to: firstToEnd }),
    starts({ ...ALL_TIME, from: lastToEnd }),
  ]);
  return { first: min(earlier) ?? firstToEnd, last: max(later) ?? lastToEnd };
};

const readPages = async <Type extends RecordType>(type: Type, asked: Span) => {
  let span = clippedTo(asked, ALL_TIME);
  if (spanLength(span) > LONG_RANGE) {
    const held = await readExtent(type);
    if (!held) return [];
    span = clippedTo(span, { from: held.first, to: held.last + 1 });
  }
  const pages: HealthRecords[Type][][] = [];
  for (let from = span.from; from < span.to; from += PAGE_LENGTH) {
    const page = clippedTo({ from, to: from + PAGE_LENGTH }, span);
    pages.push(startingIn(page, await FETCH[type](queryAround(page))));
  }
  return pages.flat();
};

export const query: HealthReader['query'] = (type, from, to) => readPages(type, { from, to }).catch(whenRefused([]));

export const extent: HealthReader['extent'] = (type) => readExtent(type).catch(whenRefused(null));

export const readableSince = async () => {
  if (!canLimitHistory()) return -Infinity;
  const first = { ...queryAround(ALL_TIME), limit: 1, ascending: true, unit: 'mgPerdL' } as const;
  const oldest = (await callHealthKit('getBloodGlucoseSamples', first).catch(whenRefused([]))).at(0);
  return provenReach(
    oldest && { time: parseHealthKitDate(oldest.startDate), key: oldest.metadata?.HKMetadataKeySyncIdentifier },
  );
};
