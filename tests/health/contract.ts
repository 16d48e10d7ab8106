import { DAY, HOUR } from '@/lib/time/span';

const at = (clock) => Date.parse(`2024-01-22T${clock}:00Z`);
const glucose = (time, mgdl = 100) => ({ type: 'glucose', time, mgdl, source: 'Sensor' });
const NOON = '2024-01-22T12:00:00.000Z';

/** What every HealthStore does. `open` gives an empty store with full access. */
export const describeHealthStore = (name, open) =>
  describe(`${name} as a HealthStore`, () => {
    let store;
    beforeEach(async () => {
      store = await open();
    });

    test('starts empty', async () => {
      expect(await store.query('glucose', 0, Date.now())).toEqual([]);
      expect(await store.extent('glucose')).toBeNull();
      expect(await store.access()).toMatchObject({ availability: 'ready', write: { carbs: 'granted' } });
    });

    test('reads from the start of a range up to, not including, its end, oldest first', async () => {
      await store.writeBatch(['11:00', '10:30', '09:59', '10:00'].map((clock) => glucose(at(clock), 70.26)));
      const found = await store.query('glucose', at('10:00'), at('11:00'));
      expect(found.map(({ time }) => time)).toEqual([at('10:00'), at('10:30')]);
      expect(found[0]).toMatchObject({ mgdl: expect.closeTo(70.26, 1), source: 'Sensor' });
      expect(found[0].id).not.toBe(found[1].id);
      expect(await store.extent('glucose')).toEqual({ first: at('09:59'), last: at('11:00') });
    });

    test('takes a batch of mixed types', async () => {
      const span = { start: at('10:00'), end: at('10:30') };
      await store.writeBatch([
        { type: 'steps', ...span, count: 1200, source: 'Watch' },
        glucose(at('10:05')),
        { type: 'workout', workoutType: 'walking', ...span, energyKcal: 150, source: 'Watch' },
        {
          type: 'workout',
          workoutType: 'other',
          start: at('18:00'),
          end: at('18:10'),
          energyKcal: null,
          source: 'Watch',
        },
      ]);
      expect(await store.query('steps', at('00:00'), at('23:00'))).toMatchObject([{ ...span, count: 1200 }]);
      expect(await store.query('workout', at('00:00'), at('23:00'))).toMatchObject([
        { ...span, type: 'walking', energyKcal: 150 },
        { type: 'other', energyKcal: null },
      ]);
      expect(await store.query('steps', at('10:01'), at('23:00'))).toEqual([]);
    });

    test("keeps a reading's kind where one is given", async () => {
      const kinds = ['meter', 'cgm', null, undefined];
      await store.writeBatch(kinds.map((kindHint, hour) => ({ ...glucose(at(`1${hour}:00`)), kindHint })));
      const found = await store.query('glucose', at('00:00'), at('23:00'));
      expect(found.map(({ kindHint }) => kindHint)).toEqual(['meter', 'cgm', null, null]);
    });

    test.each([
      ['last seven days', () => ({ start: at('10:00'), end: at('10:00') + 7 * DAY })],
      ['end in the future', () => ({ start: Date.now() - HOUR, end: Date.now() + 9 * HOUR })],
    ])('keeps steps and workouts that %s', async (_, times) => {
      const span = { ...times(), source: 'Watch' };
      await store.writeBatch([
        { type: 'steps', ...span, count: 7001 },
        { type: 'workout', ...span, workoutType: 'hiking', energyKcal: null },
      ]);
      expect(await store.query('steps', span.start, span.end)).toMatchObject([{ ...span, count: 7001 }]);
      expect(await store.query('steps', span.start + 1, span.end)).toEqual([]);
      expect(await store.extent('steps')).toEqual({ first: span.start, last: span.start });
      expect(await store.query('workout', span.start, span.end)).toMatchObject([span]);
    });

    test('returns every record of a long range once', async () => {
      const times = Array.from({ length: 6000 }, (_, index) => at('00:00') + index * 60_000);
      for (let first = 0; first < times.length; first += 500) {
        await store.writeBatch(times.slice(first, first + 500).map((time) => glucose(time)));
      }
      expect((await store.query('glucose', 0, Date.now())).map(({ time }) => time)).toEqual(times);
    });

    test('accepts an empty batch and refuses one over 500', async () => {
      await store.writeBatch([]);
      const tooMany = Array.from({ length: 501 }, (_, index) => glucose(at('00:00') + index * 60_000));
      await expect(store.writeBatch(tooMany)).rejects.toThrow('500');
      expect(await store.extent('glucose')).toBeNull();
    });

    test("finds and deletes one meal's carbs, leaving another's", async () => {
      const id = await store.writeCarbs(NOON, 45, { mealId: 'lunch', version: 1 });
      await store.writeCarbs(NOON, 12.5, { mealId: 'pudding', version: 1 });
      expect(await store.findCarbs(NOON, 'lunch')).toEqual([{ id, mealId: 'lunch', time: at('12:00'), grams: 45 }]);
      await store.deleteSample(id);
      await store.deleteSample(id);
      expect(await store.findCarbs(NOON, 'lunch')).toEqual([]);
      expect(await store.findCarbs(NOON, 'pudding')).toMatchObject([{ grams: 12.5 }]);
    });

    test('lists the carbs of a span, and deletes many at once though one is already gone', async () => {
      const ids = [];
      for (const clock of ['07:59', '08:00', '12:00', '17:59', '18:00']) {
        ids.push(await store.writeCarbs(new Date(at(clock)).toISOString(), 20, { mealId: clock, version: 1 }));
      }
      const mealsIn = async (from, to) =>
        (await store.listCarbs({ from: at(from), to: at(to) })).map(({ mealId }) => mealId).sort();
      expect(await mealsIn('08:00', '18:00')).toEqual(['08:00', '12:00', '17:59']);
      await store.deleteSample(ids[1]);
      await store.deleteSample(ids[0], ids[1], ids[3]);
      expect(await mealsIn('00:00', '23:00')).toEqual(['12:00', '18:00']);
    });
  });
