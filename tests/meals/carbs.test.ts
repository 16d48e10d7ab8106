import * as fc from 'fast-check';
import { QuotaReached } from '@/features/health/health.errors';
import { purgeMeals, putMeals } from '@/features/meals/meals.repository';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { content, NOON, openDevice } from './support';

const withLunch = async () => {
  const device = await openDevice();
  await device.service.save('lunch', content());
  return device;
};

/** Stores another device's version of the lunch, as a pull does. */
const store = (device, fields) =>
  device.database.transaction((sql) =>
    putMeals(sql, [
      { ...content(), id: 'lunch', createdAt: 1, updatedAt: 2e12, deleted: false, syncState: 'synced', ...fields },
    ]),
  );

const pull = (device, fields) => store(device, fields).then(device.service.afterPull);

const TOMBSTONE = { deleted: true, note: '', carbsG: null };

test("carbs become one sample at the meal's time, however often Save is tapped", async () => {
  const { service, health, entries } = await openDevice();
  await Promise.all([service.save('lunch', content()), service.save('lunch', content()), service.retryCarbs()]);
  expect(health.carbs).toEqual([{ id: expect.any(String), mealId: 'lunch', time: NOON, grams: 45 }]);
  expect(await entries()).toMatchObject([{ healthCarbSampleId: health.carbs[0].id }]);
});

test('the sample is rewritten only when the carbs or their time change', async () => {
  const { service, health, entries } = await withLunch();
  const [first] = health.carbs;
  await service.save('lunch', content({ note: 'Soup' }));
  expect(health.carbs).toEqual([first]);
  await service.save('lunch', content({ carbsG: 0 }));
  expect(health.carbs).toMatchObject([{ grams: 0, time: NOON }]);
  await service.save('lunch', content({ carbsG: 0, time: NOON + 1000 }));
  expect(health.carbs).toMatchObject([{ grams: 0, time: NOON + 1000 }]);
  await service.save('lunch', content({ carbsG: null }));
  expect(health.carbs).toEqual([]);
  expect(await entries()).toMatchObject([{ healthCarbSampleId: null }]);
});

test('a refused write saves the meal, is shown, and is tried again after a restart', async () => {
  const { service, health, engine } = await openDevice();
  health.refuseWrites = true;
  await service.save('lunch', content());
  expect([await service.count(), await service.hasCarbFailure(), health.carbs]).toEqual([1, true, []]);
  const restarted = (await openDevice({ health, file: engine.export() })).service;
  expect(await restarted.hasCarbFailure()).toBe(true);
  health.refuseWrites = false;
  await restarted.retryCarbs();
  expect(health.carbs).toMatchObject([{ grams: 45 }]);
  expect(await restarted.hasCarbFailure()).toBe(false);
});

test('a dismissed failure stays dismissed and is still tried again, and a new one shows', async () => {
  const { service, health } = await openDevice();
  health.refuseWrites = true;
  await service.save('lunch', content());
  await service.dismissCarbFailure();
  await service.retryCarbs();
  expect(await service.hasCarbFailure()).toBe(false);
  await service.save('tea', content());
  expect(await service.hasCarbFailure()).toBe(true);
  await service.remove('tea');
  expect(await service.hasCarbFailure()).toBe(false);
  health.refuseWrites = false;
  await service.retryCarbs();
  expect(health.carbs).toMatchObject([{ mealId: 'lunch' }]);
});

test('if the old sample cannot be deleted, nothing is written and its id is kept', async () => {
  const { service, health, entries } = await withLunch();
  const [old] = health.carbs;
  jest.spyOn(health, 'deleteSample').mockRejectedValueOnce(new Error('The store is locked.'));
  await service.save('lunch', content({ carbsG: 60 }));
  expect(health.carbs).toEqual([old]);
  expect(await entries()).toMatchObject([{ carbsG: 60, healthCarbSampleId: old.id }]);
  expect(await service.hasCarbFailure()).toBe(true);
  await service.retryCarbs();
  expect(health.carbs).toMatchObject([{ grams: 60 }]);
});

test('a refused delete is remembered, even after its tombstone has gone', async () => {
  const { service, health, database } = await withLunch();
  health.refuseWrites = true;
  await service.remove('lunch');
  expect(await service.hasCarbFailure()).toBe(true);
  await purgeMeals(database, ['lunch']);
  health.refuseWrites = false;
  await service.retryCarbs();
  expect(health.carbs).toEqual([]);
});

describe('a replacement phone, which has the sample but not its id,', () => {
  const replacement = async () => {
    const device = await openDevice({ health: (await withLunch()).health });
    await pull(device, {});
    return device;
  };

  test('replaces it', async () => {
    const { service, health } = await replacement();
    await service.save('lunch', content({ carbsG: 60 }));
    expect(health.carbs).toMatchObject([{ grams: 60 }]);
  });

  test('shows a failure to delete it, and deletes it later', async () => {
    const { service, health } = await replacement();
    jest.spyOn(health, 'deleteSample').mockRejectedValueOnce(new Error('The store is locked.'));
    await service.remove('lunch');
    expect(await service.hasCarbFailure()).toBe(true);
    await service.retryCarbs();
    expect(health.carbs).toEqual([]);
  });

  test('does not take a refused search for "no sample"', async () => {
    const { service, health } = await replacement();
    health.refuseWrites = true;
    const search = jest.spyOn(health, 'findCarbs').mockResolvedValue([]);
    await service.remove('lunch');
    search.mockRestore();
    health.refuseWrites = false;
    await service.retryCarbs();
    expect(health.carbs).toEqual([]);
  });
});

describe('a pull', () => {
  test('of a new meal, or of an edit to it, writes no sample, and nor does a new note', async () => {
    const device = await openDevice();
    await pull(device, {});
    await pull(device, { carbsG: 60 });
    await device.service.save('lunch', content({ carbsG: 60, note: 'Soup' }));
    expect(device.health.carbs).toEqual([]);
  });

  test('of an edit or a delete corrects the sample that is there', async () => {
    const device = await withLunch();
    await pull(device, { carbsG: 60, time: NOON - 1000 });
    expect(device.health.carbs).toMatchObject([{ grams: 60, time: NOON - 1000 }]);
    await pull(device, TOMBSTONE);
    expect(device.health.carbs).toEqual([]);
  });

  test('does not bring back a sample that was deleted in the health app', async () => {
    const device = await withLunch();
    device.health.carbs = [];
    await pull(device, { carbsG: 60 });
    expect(device.health.carbs).toEqual([]);
  });

  test('is followed up after a kill, and after a failure between the delete and the write', async () => {
    const { health, ...device } = await withLunch();
    await store(device, { carbsG: 60 });
    const { service } = await openDevice({ health, file: device.engine.export() });
    jest.spyOn(health, 'writeCarbs').mockRejectedValueOnce(new Error('The store is locked.'));
    await service.retryCarbs();
    expect(health.carbs).toEqual([]);
    await service.retryCarbs();
    expect(health.carbs).toMatchObject([{ grams: 60 }]);
  });

  test('that lands while a sample is being written is not missed', async () => {
    const device = await openDevice();
    const { writeCarbs } = device.health;
    jest.spyOn(device.health, 'writeCarbs').mockImplementationOnce(async (...args) => {
      await store(device, { carbsG: 60 });
      return writeCarbs(...args);
    });
    await device.service.save('lunch', content());
    await device.service.afterPull();
    expect(device.health.carbs).toMatchObject([{ grams: 60 }]);
  });
});

test("deleting all meals takes their samples and no other's, and waits out a quota", async () => {
  const { service, health, entries } = await withLunch();
  await service.save('tea', content());
  await health.writeCarbs(new Date(NOON).toISOString(), 10, { mealId: 'unknown here' });
  const deleteSample = jest.spyOn(health, 'deleteSample').mockRejectedValueOnce(new QuotaReached());
  await service.removeAll();
  expect(deleteSample).toHaveBeenCalledTimes(1);
  expect(await entries()).toMatchObject(Array(2).fill({ ...TOMBSTONE, syncState: 'pending' }));
  await service.retryCarbs();
  expect(health.carbs).toMatchObject([{ mealId: 'unknown here' }]);
});

test('killed before or after any call to the store, a meal never has two samples and ends with the right one', () => {
  const edit = fc.record({
    deleted: fc.boolean(),
    carbsG: fc.constantFrom(null, 10, 20),
    time: fc.constantFrom(NOON, NOON + 1000),
    killAt: fc.nat(10),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 6 }), async (edits) => {
      const health = createMemoryHealthStore();
      let file;
      for (const { deleted, killAt, ...fields } of edits) {
        let steps = 0;
        let kill;
        const killed = new Promise((resolve) => (kill = resolve));
        const step = () => steps++ === killAt && new Promise(() => kill());
        const mortal = { ...health };
        for (const name of ['findCarbs', 'writeCarbs', 'deleteSample']) {
          mortal[name] = async (...args) => {
            await step();
            const result = await health[name](...args);
            await step();
            return result;
          };
        }
        const { service, engine } = await openDevice({ health: mortal, file });
        await Promise.race([killed, deleted ? service.remove('lunch') : service.save('lunch', content(fields))]);
        file = engine.export();
        expect(health.carbs.length).toBeLessThan(2);
      }
      const { service } = await openDevice({ health, file });
      await service.retryCarbs();
      const { deleted, carbsG, time } = edits.at(-1);
      expect(await service.count()).toBe(deleted ? 0 : 1);
      expect(health.carbs).toMatchObject(deleted || carbsG === null ? [] : [{ grams: carbsG, time }]);
    }),
  );
});
