import { readAllMeals, readMealsById } from '@/features/meals/meals.repository';
import { openMealService } from '@/features/meals/meals.service';
import { createSyncService } from '@/features/sync/sync.service';
import { createDatabase } from '@/lib/database/database';
import { openPreferences } from '@/lib/preferences';
import { content, NOON } from '../../meals/support';
import { createMemoryHealthStore } from '../../support/memory-health-store';
import { openEngine } from '../../support/sqlite';
import { createMemoryCloud } from './memory-cloud';

const CALM = { unlisted: 0, unread: 0, killAt: null };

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

/** One launch of the app. Once it is killed, each of its calls to the database or the cloud fails. */
const launch = async (engine, folder, now) => {
  let trouble = CALM;
  let moments = 0;
  const isDead = () => trouble.killAt !== null && moments > trouble.killAt;
  const pass = () => {
    moments++;
    if (isDead()) throw new Error('Killed');
  };
  const mortal = (calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        async (...given) => {
          pass();
          const result = await call(...given);
          pass();
          return result;
        },
      ]),
    );
  let reads = 0;
  const troubledFolder = {
    ...folder,
    list: async () => (await folder.list()).filter((_, index) => !(trouble.unlisted & (1 << index))),
    read: async (id) => (trouble.unread & (1 << reads++) ? null : folder.read(id)),
  };

  const database = createDatabase(mortal(engine));
  const meals = await openMealService({ database, health: createMemoryHealthStore(), now });
  const preferences = await openPreferences(database);
  const cloud = { name: 'the cloud', folder: mortal(troubledFolder) };
  const service = createSyncService({ database, preferences, meals, cloud, isOnline: async () => true, now });
  return {
    database,
    meals,
    service,
    /** False if the app was killed. */
    async syncThrough(given) {
      [trouble, moments, reads] = [given, 0, 0];
      await service.syncNow();
      if (isDead()) return false;
      expect(service.progress.getState().outcome).toMatchObject({ result: 'synced' });
      trouble = CALM;
      return true;
    },
  };
};

/** Three devices on one cloud, and a record of what their owner did on them. */
export const createWorld = async (clockSkews) => {
  const skews = [...clockSkews];
  const cloud = createMemoryCloud();
  const files = await emptyEngines();
  let time = NOON;
  const start = (index) => launch(files[index], cloud.folder, () => time + skews[index]);
  const apps = await Promise.all([0, 1, 2].map(start));
  const rowOf = async (device, meal) => (await readMealsById(apps[device].database, [meal])).at(0);

  const record = async (device, meal, action) => {
    const before = await rowOf(device, meal);
    await action(apps[device]);
    const { note, deleted, updatedAt } = await rowOf(device, meal);
    if (before) world.replacedInSight.add(before.note);
    world.edits.push({ meal, text: deleted ? undefined : note, stamp: updatedAt });
  };

  const world = {
    edits: [],
    replacedInSight: new Set(),
    cloudFiles: () => cloud.files.size,

    async edit({ device, meal }) {
      // A meal is created once; after that, only a device that shows it can edit it.
      const row = await rowOf(device, meal);
      if (row ? row.deleted : world.edits.some((edit) => edit.meal === meal)) return;
      const note = `Text ${world.edits.length}`;
      await record(device, meal, ({ meals }) => meals.save(meal, content({ note, carbsG: null })));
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
      await files[device].execAsync('ROLLBACK').catch(() => {});
      apps[device] = await start(device);
    },
    syncTogether: ({ device, trouble }) =>
      Promise.all([world.sync({ device, trouble }), world.sync({ device: (device + 1) % 3, trouble: CALM })]),
    wait: (step) => (time += step.time),
    setClock: ({ device, skew }) => (skews[device] = skew),
    wipeCloud: () => cloud.files.clear(),

    /** Syncs each device twice, untroubled, and gives what each then holds. */
    async settle() {
      for (const device of [0, 1, 2, 0, 1, 2]) await world.sync({ device, trouble: CALM });
      return Promise.all(
        apps.map(async ({ database, service }) => {
          const rows = await readAllMeals(database);
          return {
            notes: Object.fromEntries(rows.filter((row) => !row.deleted).map(({ id, note }) => [id, note])),
            pending: rows.filter((row) => row.syncState === 'pending').length,
            kept: (await service.conflicts.list()).map(({ entry }) => entry.note),
          };
        }),
      );
    },
  };
  return world;
};
