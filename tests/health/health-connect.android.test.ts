import { healthConnect } from './fakes/health-connect';
import { range } from 'd3-array';
import * as Linking from 'expo-linking';
import * as fc from 'fast-check';
import { ExerciseSegmentType, ExerciseType } from 'react-native-health-connect';
import { PermissionDenied, QuotaReached } from '@/features/health/health.errors';
import { openHealthStore } from '@/features/health/health.platform';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import appConfig from '../../app.config';
import { exportFrom } from '../exchange/support';
import { describePhoneStore, glucoseRow, LUNCH, NOON, stepsRow, TEN, workoutRow } from './phone-contract';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

const open = async (refuses?) => {
  if (refuses) healthConnect.refuses = refuses;
  const store = await openHealthStore();
  await store.requestAccess();
  return store;
};

const thatDay = (store, type, options?) => store.query(type, TEN - 10 * HOUR, TEN + 14 * HOUR, options);
const callsOf = (method) => healthConnect.calls.filter((call) => call === method).length;

const addWorkout = (start, kcal, exerciseType = ExerciseType.WALKING) => {
  healthConnect.add('ExerciseSession', start, { end: start + HOUR, exerciseType });
  if (kcal) healthConnect.add('ActiveCaloriesBurned', start, { end: start + HOUR, kcal });
};

beforeEach(() => void healthConnect.reset());

describePhoneStore('Health Connect', open);

test('asks for exactly the permissions that the manifest declares', async () => {
  await open();
  const MANIFEST_NAMES = { ExerciseSession: 'Exercise', ReadHealthDataHistory: 'HealthDataHistory' };
  const asked = healthConnect.asked.map((permission) => {
    const [access, type] = permission.split(' ');
    return `android.permission.health.${(access + (MANIFEST_NAMES[type] ?? type)).replace(/[A-Z]/g, '_$&').toUpperCase()}`;
  });
  expect(asked.sort()).toEqual(appConfig.android.permissions.toSorted());
});

test('takes the kind of a reading from its specimen and from how it was recorded', async () => {
  [
    { specimenSource: 1 },
    { specimenSource: 2 },
    { specimenSource: 1, metadata: { recordingMethod: 3 } },
    { specimenSource: 0, metadata: { recordingMethod: 2 } },
  ].forEach((fields, index) => healthConnect.add('BloodGlucose', TEN + index, { mgdl: 126, ...fields }));
  const found = await thatDay(await open(), 'glucose');
  expect(found.map(({ kindHint }) => kindHint)).toEqual(['cgm', 'meter', 'meter', null]);
  expect(found[0]).toMatchObject({ time: TEN, mgdl: 126, source: 'com.sensor' });
});

test.each(['', null])('reads on through short and empty pages, up to a last token of %p', async (lastToken) => {
  Object.assign(healthConnect, { pageLengths: [0, 7, 1], lastToken });
  const times = Array.from({ length: 30 }, (_, index) => TEN + index * MINUTE);
  times.forEach((time) => healthConnect.add('BloodGlucose', time, { mgdl: 100 }));
  const store = await open();
  expect((await thatDay(store, 'glucose')).map(({ time }) => time)).toEqual(times);
  expect(await store.extent('glucose')).toEqual({ first: TEN, last: times.at(-1) });
});

test('reads a month of 5-minute readings in two calls, and writes a mixed batch in three', async () => {
  for (let index = 0; index < 31 * 288; index += 1)
    healthConnect.add('BloodGlucose', TEN + index * 5 * MINUTE, { mgdl: 100 });
  const store = await open();
  expect(await store.query('glucose', TEN, TEN + 31 * DAY)).toHaveLength(31 * 288);
  await store.writeBatch(
    Array.from({ length: 498 }, (_, index) => [glucoseRow, stepsRow, workoutRow][index % 3](TEN + index)),
  );
  expect([callsOf('readRecords'), callsOf('insertRecords')]).toEqual([2, 3]);
});

describe("a workout's energy", () => {
  test('is the active calories in its span, or null', async () => {
    addWorkout(TEN, 240, ExerciseType.RUNNING_TREADMILL);
    addWorkout(TEN + 2 * HOUR, 0, 9999);
    expect(await thatDay(await open(), 'workout')).toMatchObject([
      { type: 'treadmill_running', energyKcal: 240 },
      { type: 'other', energyKcal: null },
    ]);
  });

  test('costs no call when it is refused, unwanted or came with an import', async () => {
    const store = await open();
    await store.writeBatch([workoutRow(TEN - HOUR, { energyKcal: 90 })]);
    expect(await thatDay(store, 'workout')).toMatchObject([{ energyKcal: 90 }]);
    addWorkout(TEN, 240);
    expect(await thatDay(store, 'workout', { energy: false })).toHaveLength(2);
    for (const kind of ['Active', 'Total']) healthConnect.granted.delete(`read ${kind}CaloriesBurned`);
    expect(await thatDay(store, 'workout')).toMatchObject([{ energyKcal: 90 }, { energyKcal: null }]);
    expect(callsOf('readRecords')).toBe(3);
  });

  const [ACTIVE, TOTAL] = ['ActiveCaloriesBurned', 'TotalCaloriesBurned'];
  test.each([
    ['the total where there is no other', [[TOTAL, 0, 60, 310]], 310],
    [
      'the active calories rather than the total',
      [
        [TOTAL, 0, 60, 310],
        [ACTIVE, 0, 60, 240],
      ],
      240,
    ],
    [
      'a share of records that straddle its ends',
      [
        [ACTIVE, -15, 15, 100],
        [ACTIVE, 45, 105, 80],
      ],
      70,
    ],
    [
      "its own app's, not added to another's",
      [
        [ACTIVE, 0, 60, 240],
        [ACTIVE, 0, 60, 300, 'com.phone'],
      ],
      240,
    ],
    [
      "another app's where its own has none",
      [
        [ACTIVE, 0, 30, 90, 'com.ring'],
        [ACTIVE, 0, 60, 300, 'com.phone'],
      ],
      300,
    ],
    [
      'counted once where one app wrote it twice',
      [
        [TOTAL, -5, 10, 20],
        [TOTAL, 0, 60, 310],
        [TOTAL, 10, 25, 75],
      ],
      310,
    ],
    ["never a slice of the day's total", [[TOTAL, -30, 840, 2400]], null],
  ])('is %s', async (_, burns, energyKcal) => {
    addWorkout(TEN, 0);
    for (const [type, from, to, kcal, dataOrigin = 'com.sensor'] of burns) {
      healthConnect.add(type, TEN + from * MINUTE, { end: TEN + to * MINUTE, kcal, metadata: { dataOrigin } });
    }
    expect(await thatDay(await open(), 'workout')).toMatchObject([{ energyKcal }]);
  });

  test.each([
    ['breaks', { broken: ['readRecords ActiveCaloriesBurned'] }],
    ['meets the quota', { quota: 1 }],
  ])('is left out when its read %s, unless it is required', async (_, trouble) => {
    addWorkout(TEN, 240);
    const store = await open();
    Object.assign(healthConnect, trouble);
    expect(await thatDay(store, 'workout')).toMatchObject([{ start: TEN, energyKcal: null }]);
    Object.assign(healthConnect, trouble);
    await expect(thatDay(store, 'workout', { energy: 'required' })).rejects.toThrow('Try again');
  });

  test('is asked for again while the watch may still send it', async () => {
    const start = Date.now() - 2 * HOUR;
    addWorkout(start, 0);
    const store = await open();
    await store.query('workout', start, Infinity);
    healthConnect.add('ActiveCaloriesBurned', start, { end: start + HOUR, kcal: 75 });
    expect(await store.query('workout', start, Infinity)).toMatchObject([{ energyKcal: 75 }]);
  });
});

test("a workout's duration leaves out its pauses, and keeps its rests", async () => {
  const segment = (segmentType, from, to) => ({
    segmentType,
    startTime: new Date(TEN + from * MINUTE).toISOString(),
    endTime: new Date(TEN + to * MINUTE).toISOString(),
  });
  const segments = [segment(ExerciseSegmentType.PAUSE, 10, 30), segment(ExerciseSegmentType.REST, 40, 45)];
  healthConnect.add('ExerciseSession', TEN, { end: TEN + HOUR, segments });
  expect(await thatDay(await open(), 'workout')).toMatchObject([{ end: TEN + HOUR, activeMs: 40 * MINUTE }]);
});

test('five years with a workout a day export in under 500 calls', async () => {
  const [from, days] = [TEN - 1826 * DAY, 1826];
  // A tenth of the records in pages a tenth as long take the same calls, and far less time.
  healthConnect.pageLengths = [500];
  for (const time of range(from, TEN, 50 * MINUTE)) healthConnect.add('BloodGlucose', time, { mgdl: 100 });
  for (const start of range(from, TEN, 150 * MINUTE))
    healthConnect.add('Steps', start, { end: start + HOUR, count: 9 });
  range(from, TEN, DAY).forEach((start, day) => {
    addWorkout(start, day % 2 && 240);
    healthConnect.add('TotalCaloriesBurned', start, { end: start + HOUR, kcal: 310 });
  });
  const { findings, files } = await exportFrom(await open());
  expect(findings.map(({ count }) => count)).toEqual([52_589, 17_530, days]);
  for (const kcal of [240, 310]) expect(files.at(-1).text.split(`,${kcal},kcal,`).length - 1).toBe(days / 2);
  expect(healthConnect.calls.length).toBeLessThan(500);
});

describe('a step record of no length', () => {
  const GOOD = range(TEN - 10 * HOUR + MINUTE, TEN + 14 * HOUR - MINUTE, 30 * MINUTE);
  const openWith = (badTimes) => {
    healthConnect.reset();
    for (const start of GOOD) healthConnect.add('Steps', start, { end: start + MINUTE, count: 80 });
    for (const start of badTimes) healthConnect.add('Steps', start, { end: start, count: 3 });
    return open();
  };
  const starts = async (store) => (await thatDay(store, 'steps')).map(({ start }) => start);
  afterEach(() => jest.useRealTimers());

  test('leaves every other record, wherever it lies', () => {
    const badTime = fc
      .integer({ min: TEN - 11 * HOUR, max: TEN + 15 * HOUR })
      .filter((time) => GOOD.every((good) => Math.abs(good - time) >= 1000));
    return fc.assert(
      fc.asyncProperty(fc.array(badTime, { minLength: 1, maxLength: 6 }), async (badTimes) => {
        const store = await openWith(badTimes);
        expect(await store.extent('steps')).toEqual({ first: GOOD[0], last: GOOD.at(-1) });
        expect(await starts(store)).toEqual(GOOD);
      }),
      { examples: [[[GOOD[0] - 1000, GOOD[5] + 1000, GOOD.at(-1) + 1000]]] },
    );
  });

  test('is searched for once, by reads that run together and by later ones', async () => {
    const store = await openWith([TEN]);
    expect(await Promise.all([starts(store), starts(store), starts(store)])).toEqual([GOOD, GOOD, GOOD]);
    expect(callsOf('readRecords')).toBeLessThan(30);
    healthConnect.calls = [];
    await starts(store);
    expect(callsOf('readRecords')).toBe(2);
  });

  test('by the hundred leaves quota for glucose, and is read around in the end', async () => {
    jest.useFakeTimers();
    const store = await openWith(range(TEN + 7000, TEN + 10 * HOUR, 6 * MINUTE));
    healthConnect.add('BloodGlucose', TEN, { mgdl: 100 });
    await expect(starts(store)).rejects.toBeInstanceOf(QuotaReached);
    expect(callsOf('readRecords')).toBeLessThan(800);
    expect(await thatDay(store, 'glucose')).toHaveLength(1);
    jest.advanceTimersByTime(15 * MINUTE);
    await expect(starts(store)).rejects.toBeInstanceOf(QuotaReached);
    jest.advanceTimersByTime(15 * MINUTE);
    expect(await starts(store)).toEqual(GOOD);
  });
});

test('the 2,001st read in a quarter of an hour meets the quota, which then refills', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(TEN);
  const store = await open();
  for (let call = 0; call < 2000; call++) await thatDay(store, 'glucose');
  await expect(thatDay(store, 'glucose')).rejects.toBeInstanceOf(QuotaReached);
  clock.mockReturnValue(TEN + MINUTE);
  expect(await thatDay(store, 'glucose')).toEqual([]);
  clock.mockRestore();
});

test('a refused read is empty and leaves the other types, and a grant can be taken back', async () => {
  healthConnect.add('BloodGlucose', TEN, { mgdl: 100 });
  healthConnect.add('Steps', TEN, { end: TEN + HOUR, count: 500 });
  const store = await open((permission) => permission === 'read Steps');
  expect((await store.access()).read).toMatchObject({ glucose: 'granted', steps: 'denied' });
  expect(await thatDay(store, 'steps')).toEqual([]);
  expect(await store.extent('steps')).toBeNull();
  expect(await thatDay(store, 'glucose')).toHaveLength(1);
  healthConnect.granted.clear();
  expect((await store.access()).read.glucose).toBe('denied');
});

test.each([
  ['the app is in the background', { inBackground: true }, 'on screen'],
  ['the quota is spent', { quota: 0 }, '15 minutes'],
  ['the connection breaks', { broken: ['readRecords BloodGlucose'] }, 'reported a problem'],
  ['Health Connect is removed', { sdkStatus: 2 }, 'not available'],
])('a read is an error, never empty, when %s', async (_, state, message) => {
  const store = await open();
  Object.assign(healthConnect, state);
  await expect(thatDay(store, 'glucose')).rejects.toThrow(message);
  await expect(store.extent('glucose')).rejects.toThrow(message);
});

test('a batch that meets the quota says so, and finishes when sent again', async () => {
  const store = await open();
  const rows = [glucoseRow(TEN), stepsRow(TEN), glucoseRow(TEN + HOUR)];
  healthConnect.quota = 1;
  const failure = await store.writeBatch(rows).catch((error) => error);
  expect(failure).toBeInstanceOf(QuotaReached);
  expect(failure.written).toBe(2);
  healthConnect.quota = Infinity;
  await store.writeBatch(rows);
  expect(healthConnect.records).toHaveLength(3);
});

test('one record that the store refuses takes its whole type with it, and none is counted', async () => {
  const store = await open();
  await expect(store.writeBatch([glucoseRow(TEN), glucoseRow(Date.now() + DAY)])).rejects.toMatchObject({ written: 0 });
  expect(healthConnect.records).toEqual([]);
});

test('a delete that fails while the sample is still there is an error', async () => {
  const store = await open();
  const id = await store.writeCarbs(NOON, 45, LUNCH);
  healthConnect.broken = ['deleteRecordsByUuids Nutrition'];
  await expect(store.deleteSample(id)).rejects.toMatchObject({ cause: { message: 'Binder died' } });
  Object.assign(healthConnect, { broken: [], granted: new Set() });
  await expect(store.deleteSample(id)).rejects.toBeInstanceOf(PermissionDenied);
});

test.each([
  [1, 'unavailable', () => expect(Linking.openSettings).toHaveBeenCalled()],
  [2, 'needs-install', () => expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('healthdata'))],
  [3, 'ready', () => expect(healthConnect.settingsOpened).toBe(1)],
])('status %i is %s, and has its own place to go', async (sdkStatus, availability, expectOpened) => {
  healthConnect.sdkStatus = sdkStatus;
  const store = await openHealthStore();
  expect(await store.requestAccess()).toMatchObject({ availability });
  await store.openSettings();
  expectOpened();
});
