import { ACTIVITY_NAMES, healthKit } from './fakes/healthkit';
import { healthKitActivity, WORKOUT_TYPES } from '@/features/activity/workout-types';
import { PermissionDenied } from '@/features/health/health.errors';
import { openHealthStore } from '@/features/health/health.platform';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import { describePhoneStore, glucoseRow, LUNCH, NOON, TEN, workoutRow } from './phone-contract';

const open = async (refuses?) => {
  if (refuses) healthKit.refuses = refuses;
  const store = await openHealthStore();
  await store.requestAccess();
  return store;
};

const thatDay = (store, type) => store.query(type, TEN - 10 * HOUR, TEN + 14 * HOUR);

beforeEach(() => void healthKit.reset());
afterEach(() => expect(healthKit.crashes).toEqual([]));

describePhoneStore('HealthKit', open);

test('asks to read and write the four types, and cannot tell whether reads were allowed', async () => {
  const store = await open();
  const types = ['BloodGlucose', 'StepCount', 'Workout', 'Carbohydrates'];
  expect(healthKit.asked).toEqual({ read: types, write: types });
  expect((await store.access()).read.glucose).toBe('unknown');
});

test("reads other apps' glucose in mg/dL, with typed-in readings as a meter's", async () => {
  healthKit.add('BloodGlucose', TEN, { value: 126, sourceName: 'Dexcom G7' });
  healthKit.add('BloodGlucose', TEN + 1, { value: 90, metadata: { HKWasUserEntered: true } });
  healthKit.add('BloodGlucose', TEN + 2, {
    value: 91,
    metadata: { HKWasUserEntered: 0, HKMetadataKeySyncIdentifier: 'theirs' },
  });
  expect(await thatDay(await open(), 'glucose')).toMatchObject([
    { time: TEN, mgdl: 126, source: 'Dexcom G7', kindHint: null },
    { kindHint: 'meter' },
    { kindHint: null, source: 'Sensor' },
  ]);
});

test('gives overlapping and repeated steps as stored, in order of start', async () => {
  healthKit.add('StepCount', TEN + MINUTE, { end: TEN + 2 * MINUTE, value: 90.4, sourceName: 'Watch' });
  healthKit.add('StepCount', TEN, { end: TEN + HOUR, value: 1000, sourceName: 'Phone' });
  healthKit.add('StepCount', TEN, { end: TEN + HOUR, value: 1000, sourceName: 'Phone' });
  expect(await thatDay(await open(), 'steps')).toMatchObject([
    { count: 1000 },
    { count: 1000 },
    { count: 90, source: 'Watch' },
  ]);
});

test('names every activity that the library knows, and reads no energy as null', async () => {
  ACTIVITY_NAMES.forEach((activity, index) => healthKit.add('Workout', TEN + index, { activity, value: index }));
  const workouts = await thatDay(await open(), 'workout');
  expect(workouts.map(({ type }) => healthKitActivity(type))).toEqual(ACTIVITY_NAMES);
  expect(workouts.slice(0, 2)).toMatchObject([{ energyKcal: null }, { energyKcal: 1 }]);
  expect(ACTIVITY_NAMES).toEqual(expect.arrayContaining(WORKOUT_TYPES.map(healthKitActivity)));
});

test("a workout's band holds its pauses, and its duration does not", async () => {
  healthKit.add('Workout', TEN, { end: TEN + HOUR, activity: 'Running', paused: 20 * MINUTE });
  expect(await thatDay(await open(), 'workout')).toMatchObject([{ end: TEN + HOUR, activeMs: 40 * MINUTE }]);
});

test.each([
  ['26.4', 'granted'],
  ['27.0', 'unknown'],
])('on iOS %s history is %s', async (iosVersion, history) => {
  healthKit.iosVersion = iosVersion;
  expect(await (await open()).access()).toMatchObject({ history });
});

test('saves a workout that other apps read rightly: Other for an unknown type, and energy in kcal', async () => {
  await (await open()).writeBatch([workoutRow(TEN, { workoutType: 'paragliding', energyKcal: 150 })]);
  expect(healthKit.samples).toMatchObject([{ activity: 'Other', value: 150 }]);
});

test('reads years in bounded pages, skips the empty decades, and loses nothing at a page edge', async () => {
  // Each time is a fraction of a millisecond before the hour, and is written out as the hour.
  const times = Array.from({ length: 2 * 365 * 24 }, (_, index) => TEN + index * HOUR);
  times.forEach((time) => healthKit.add('BloodGlucose', time - 0.25, { value: 100 }));
  const found = await (await open()).query('glucose', 0, TEN + 1000 * DAY);
  expect(found.map(({ time }) => time)).toEqual(times);
  expect(healthKit.largestReply).toBeLessThan(17 * 24);
  expect(healthKit.reads).toBeLessThan(60);
});

test('a refused read is empty', async () => {
  healthKit.add('BloodGlucose', TEN, { value: 100 });
  const store = await open(() => true);
  expect(await thatDay(store, 'glucose')).toEqual([]);
  expect(await store.extent('glucose')).toBeNull();
});

test('access that was never asked for is denied, as after restoring a backup', async () => {
  const store = await openHealthStore();
  expect((await store.access()).read.glucose).toBe('denied');
  expect(await thatDay(store, 'glucose')).toEqual([]);
  await expect(store.writeCarbs(NOON, 45, LUNCH)).rejects.toBeInstanceOf(PermissionDenied);
});

test('a locked phone is an error, never an empty result', async () => {
  const store = await open();
  healthKit.locked = true;
  for (const type of ['glucose', 'steps', 'workout']) {
    await expect(thatDay(store, type)).rejects.toThrow('locked');
    await expect(store.extent(type)).rejects.toThrow('locked');
  }
  await expect(store.findCarbs(NOON, 'lunch')).rejects.toThrow('locked');
});

test('saves a few samples at a time, and says how many went in before a failure', async () => {
  const store = await open();
  healthKit.capacity = 133;
  const rows = Array.from({ length: 500 }, (_, index) => glucoseRow(TEN + index * MINUTE));
  await expect(store.writeBatch(rows)).rejects.toMatchObject({
    written: 133,
    cause: { message: expect.stringContaining('Disk full') },
  });
  expect(healthKit.mostSavesInFlight).toBe(20);
});

test('a delete that is no longer allowed throws PermissionDenied', async () => {
  const store = await open();
  const id = await store.writeCarbs(NOON, 45, LUNCH);
  healthKit.refuses = () => true;
  await expect(store.deleteSample(id)).rejects.toBeInstanceOf(PermissionDenied);
});

test('a device without Health is unavailable', async () => {
  healthKit.available = false;
  expect(await (await openHealthStore()).requestAccess()).toMatchObject({ availability: 'unavailable' });
});
