import { WORKOUT_TYPES } from '@/features/activity/workout-types';
import { HealthFailure, PermissionDenied } from '@/features/health/health.errors';
import { HOUR, MINUTE } from '@/lib/time/span';
import { describeHealthStore } from './contract';

export const TEN = Date.parse('2024-01-22T10:00:00Z');
export const NOON = '2024-01-22T12:00:00.000Z';
export const LUNCH = { mealId: 'lunch', version: 1 };

export const glucoseRow = (time, fields?) => ({ type: 'glucose', time, mgdl: 100, source: 'Sensor', ...fields });
export const stepsRow = (start, fields?) => ({
  type: 'steps',
  start,
  end: start + MINUTE,
  count: 80,
  source: 'Watch',
  ...fields,
});
export const workoutRow = (start, fields?) => ({
  type: 'workout',
  workoutType: 'walking',
  start,
  end: start + 30 * MINUTE,
  energyKcal: null,
  source: 'Watch',
  ...fields,
});

/** What both phone stores do. `open` gives an empty store, asked for access; its argument tells what is refused. */
export const describePhoneStore = (name, open) => {
  describeHealthStore(name, () => open());

  describe(`${name} as a phone's store`, () => {
    const everything = (store, type) => store.query(type, -Infinity, Infinity);

    test("gives back an imported record's source, and claims no kind for it", async () => {
      const store = await open();
      const source = 'Zoë/"Libre" 2, 100%';
      await store.writeBatch([glucoseRow(TEN, { source }), stepsRow(TEN, { source }), workoutRow(TEN, { source: '' })]);
      expect(await everything(store, 'glucose')).toMatchObject([{ source, kindHint: null }]);
      expect(await everything(store, 'steps')).toMatchObject([{ source }]);
      expect(await everything(store, 'workout')).toMatchObject([{ source: '' }]);
    });

    test('gives back every workout type, with its energy', async () => {
      const store = await open();
      const rows = WORKOUT_TYPES.map((workoutType, index) =>
        workoutRow(TEN + index * HOUR, { workoutType, energyKcal: index * 1.5 }),
      );
      await store.writeBatch(rows);
      expect(await everything(store, 'workout')).toMatchObject(
        rows.map(({ workoutType, energyKcal }) => ({ type: workoutType, energyKcal })),
      );
    });

    test('keeps one copy of a batch that is sent again, and both of two sources at one time', async () => {
      const store = await open();
      const rows = [glucoseRow(TEN), glucoseRow(TEN, { source: 'Mirror' }), stepsRow(TEN), workoutRow(TEN)];
      await store.writeBatch(rows);
      await store.writeBatch(rows);
      expect(await everything(store, 'glucose')).toHaveLength(2);
      expect(await everything(store, 'steps')).toHaveLength(1);
      expect(await everything(store, 'workout')).toHaveLength(1);
    });

    test('takes steps and workouts of no length', async () => {
      const store = await open();
      await store.writeBatch([stepsRow(TEN, { end: TEN }), workoutRow(TEN, { end: TEN })]);
      expect(await everything(store, 'steps')).toMatchObject([{ start: TEN, count: 80 }]);
      expect(await everything(store, 'workout')).toMatchObject([{ start: TEN }]);
    });

    test('reads nothing from an empty or backward range', async () => {
      const store = await open();
      await store.writeBatch([glucoseRow(TEN)]);
      expect(await store.query('glucose', TEN, TEN)).toEqual([]);
      expect(await store.query('glucose', TEN + HOUR, TEN - HOUR)).toEqual([]);
    });

    test('finds the first and last start where a long sample surrounds short ones', async () => {
      const store = await open();
      await store.writeBatch([stepsRow(TEN, { end: TEN + 12 * HOUR }), stepsRow(TEN + HOUR), stepsRow(TEN + 2 * HOUR)]);
      expect(await store.extent('steps')).toEqual({ first: TEN, last: TEN + 2 * HOUR });
    });

    test.each([
      ['no value', glucoseRow(TEN, { mgdl: NaN })],
      ['no time', glucoseRow(NaN)],
      ['an end before its start', workoutRow(TEN, { end: TEN - 1 })],
      ['negative energy', workoutRow(TEN, { energyKcal: -1 })],
      ['no steps', stepsRow(TEN, { count: 0 })],
      ['too many steps', stepsRow(TEN, { count: 1_000_001 })],
    ])('writes nothing of a batch with a record that has %s', async (_, bad) => {
      const store = await open();
      await expect(store.writeBatch([glucoseRow(TEN - HOUR), bad])).rejects.toThrow('cannot hold');
      expect(await store.extent('glucose')).toBeNull();
    });

    test('puts carbs at the meal time however that is written, and refuses bad ones', async () => {
      const store = await open();
      await store.writeCarbs('2024-01-22T13:00:00+01:00', 0, LUNCH);
      expect(await store.findCarbs(NOON, 'lunch')).toMatchObject([{ time: Date.parse(NOON), grams: 0 }]);
      await expect(store.writeCarbs('noon', 45, LUNCH)).rejects.toBeInstanceOf(HealthFailure);
      await expect(store.writeCarbs(NOON, -1, LUNCH)).rejects.toBeInstanceOf(HealthFailure);
    });

    test('never holds two carb samples for one meal', async () => {
      const store = await open();
      await store.writeCarbs(NOON, 45, LUNCH);
      const id = await store.writeCarbs(NOON, 60, { ...LUNCH, version: 2 });
      expect(await store.findCarbs(NOON, 'lunch')).toMatchObject([{ id, grams: 60 }]);
    });

    test('treats an id from elsewhere as already gone', async () => {
      await expect((await open()).deleteSample('17')).resolves.toBeUndefined();
    });

    test('throws PermissionDenied for each refused write', async () => {
      const store = await open((permission) => permission.startsWith('write'));
      for (const row of [glucoseRow(TEN), stepsRow(TEN), workoutRow(TEN)]) {
        await expect(store.writeBatch([row])).rejects.toBeInstanceOf(PermissionDenied);
      }
      await expect(store.writeCarbs(NOON, 45, LUNCH)).rejects.toBeInstanceOf(PermissionDenied);
    });

    test('reports write access type by type, and how much of a batch was written', async () => {
      const store = await open((permission) => permission.startsWith('write Step'));
      expect((await store.access()).write).toEqual({
        glucose: 'granted',
        steps: 'denied',
        workout: 'granted',
        carbs: 'granted',
      });
      const rows = [glucoseRow(TEN), stepsRow(TEN), glucoseRow(TEN + HOUR)];
      await expect(store.writeBatch(rows)).rejects.toMatchObject({ written: 2 });
      expect(await everything(store, 'glucose')).toHaveLength(2);
    });
  });
};
