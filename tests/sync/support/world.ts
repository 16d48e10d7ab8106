import { readAllMeals, readMealsById } from '@/features/meals/meals.repository';
import { content, NOON } from '../../meals/support';
import { createMemoryHealthStore } from '../../support/memory-health-store';
import { openEngine } from '../../support/sqlite';
import { createMemoryCloud } from './memory-cloud';
import { CALM, launchTroubledApp, outwait } from './troubled-app';

const SPOILT = 'spoilt';

/** More than a meal may hold, so that its entry is a bad one. */
export const BAD_CARBS = 900;

// Opening an engine costs more than a history, so each history empties these and uses them again.
let engines;
const emptyEngines = async () => {
  engines ??= await Promise.all([openEngine(), openEngine(), openEngine()]);
  for (const engine of engines) {
    const tables = await engine.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
    for (const { name } of tables) if (name !== 'sqlite_sequence') await engine.execAsync(`DROP TABLE ${name}`);
  }
  return engines;
};

/** Three devices on one cloud, and a record of what their owner did on them. */
export const createWorld = async (clockSkews) => {
  const skews = [...clockSkews];
  const cloud = createMemoryCloud();
  const phones = (await emptyEngines()).map((engine) => ({ engine, health: createMemoryHealthStore() }));
  let time = NOON;
  const start = (index) => launchTroubledApp(phones[index], cloud.folder, () => time + skews[index]);
  const apps = await Promise.all([0, 1, 2].map(start));
  const rowOf = async (device, meal) => (await readMealsById(apps[device].database, [meal])).at(0);

  const record = async (device, meal, action) => {
    const before = await rowOf(device, meal);
    const refusal = await action(apps[device]).catch((error) => error);
    if (refusal) {
      expect(refusal.message).toContain('storage is full');
      expect((await rowOf(device, meal))?.updatedAt).toBe(before?.updatedAt);
      return;
    }
    const { note, carbsG, deleted, updatedAt } = await rowOf(device, meal);
    if (before) world.replacedInSight.add(before.note);
    const enteredCarbs = carbsG !== null && carbsG !== before?.carbsG;
    world.edits.push({ device, enteredCarbs, meal, text: deleted ? undefined : note, stamp: updatedAt });
  };

  const world = {
    edits: [],
    replacedInSight: new Set(),
    hasDoubledSample: () =>
      phones.some(({ health: { carbs } }) => new Set(carbs.map(({ mealId }) => mealId)).size < carbs.length),
    cloudFiles: () => [...cloud.files.keys()].filter((id) => id !== SPOILT).length,

    async edit({ device, meal, carbsG }) {
      // A meal is created once; after that, only a device that shows it can edit it.
      const row = await rowOf(device, meal);
      if (row ? row.deleted : world.edits.some((edit) => edit.meal === meal)) return;
      const note = `Text ${world.edits.length}`;
      await record(device, meal, ({ meals }) => meals.save(meal, content({ note, carbsG })));
    },
    async remove({ device, meal }) {
      if ((await rowOf(device, meal))?.deleted === false) await record(device, meal, ({ meals }) => meals.remove(meal));
    },
    async restore({ device }) {
      const [conflict] = await apps[device].service.conflicts.list();
      // With its tombstone expired, the stamp is settled only at the next sync.
      if (!conflict || !(await rowOf(device, conflict.entry.id))) return;
      await record(device, conflict.entry.id, ({ service }) => service.conflicts.restore(conflict));
    },
    async sync({ device, trouble }) {
      if (await apps[device].syncThrough(trouble)) return;
      // SQLite undoes an unfinished transaction when it next opens the file.
      await phones[device].engine.execAsync('ROLLBACK').catch(() => {});
      apps[device] = await start(device);
    },
    syncTogether: ({ device, trouble }) =>
      Promise.all([world.sync({ device, trouble }), world.sync({ device: (device + 1) % 3, trouble: CALM })]),
    async wait(step) {
      time += step.time;
      jest.advanceTimersByTime(step.time);
      await new Promise(setImmediate);
    },
    setClock: ({ device, skew }) => (skews[device] = skew),
    wipeCloud: () => cloud.files.clear(),
    /** Gives a cloud file a bad entry, so that its good ones may be nowhere else. */
    spoilCloud() {
      const [[id, text] = []] = cloud.files;
      if (!text || cloud.files.has(SPOILT)) return;
      cloud.files.delete(id);
      cloud.files.set(SPOILT, text.replace('"entries":[', '"entries":[{"id":"lunch"},'));
    },
    hangHealth: ({ device, hang }) => (phones[device].healthHang = { ...hang }),
    setStorage: ({ device, ...storage }) => Object.assign(phones[device], storage),

    /** Ends all trouble, corrects each meal that was set aside, syncs, and gives what each device then holds. */
    async settle() {
      const syncAll = async () => {
        for (const device of [0, 1, 2, 0, 1]) await world.sync({ device, trouble: CALM });
      };
      for (const phone of phones) Object.assign(phone, { isFull: false, healthHang: null });
      await syncAll();
      const editCount = world.edits.length;
      for (const [device, { service }] of apps.entries()) {
        for (const { id } of service.progress.getState().outcome.setAside.here) {
          await world.edit({ device, meal: id, carbsG: 90 });
        }
      }
      if (world.edits.length > editCount) await syncAll();
      await outwait(Promise.all(apps.map(({ meals }) => meals.carbs.settle())));
      return Promise.all(
        apps.map(async ({ database, service, meals }, device) => {
          const rows = await readAllMeals(database);
          return {
            notes: Object.fromEntries(rows.filter((row) => !row.deleted).map(({ id, note }) => [id, note])),
            carbs: Object.fromEntries(rows.map(({ id, carbsG }) => [id, carbsG])),
            samples: phones[device].health.carbs,
            carbFailures: await meals.carbs.failures(),
            pending: rows.filter((row) => row.syncState === 'pending').length,
            kept: (await service.conflicts.list()).map(({ entry }) => entry.note),
          };
        }),
      );
    },
  };
  return world;
};
