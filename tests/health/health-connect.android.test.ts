import { healthConnect } from './fakes/health-connect';
import * as Linking from 'expo-linking';
import { ExerciseType } from 'react-native-health-connect';
import { PermissionDenied, QuotaReached } from '@/features/health/health.errors';
import { openHealthStore } from '@/features/health/health.platform';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import appConfig from '../../app.config';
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
    healthConnect.granted.delete('read ActiveCaloriesBurned');
    expect(await thatDay(store, 'workout')).toMatchObject([{ energyKcal: 90 }, { energyKcal: null }]);
    expect(callsOf('aggregateRecord')).toBe(0);
  });

  test('is not asked for twice, so a read that met the quota gets further next time', async () => {
    for (let day = 0; day < 30; day += 1) addWorkout(TEN + day * DAY, 100);
    const store = await open();
    healthConnect.quota = 20;
    await expect(store.query('workout', TEN, TEN + 30 * DAY)).rejects.toBeInstanceOf(QuotaReached);
    healthConnect.quota = 20;
    expect(await store.query('workout', TEN, TEN + 30 * DAY)).toMatchObject(Array(30).fill({ energyKcal: 100 }));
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
  ['the connection breaks', { broken: ['readRecords BloodGlucose'] }, 'Binder died'],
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
  await expect(store.deleteSample(id)).rejects.toThrow('Binder died');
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
