import { readAllMeals } from '@/features/meals/meals.repository';
import { openSyncService } from '@/features/sync/sync.service';
import { openPreferences } from '@/lib/preferences';
import { content, openDevice } from '../../meals/support';

/** A phone's meals and sync, on a real SQLite engine. `sync()` runs once and gives the outcome. */
export const openSyncedDevice = async (folder, { now = undefined, isOnline = async () => true } = {}) => {
  const { database, health, engine, service: meals } = await openDevice({ now });
  const preferences = await openPreferences(database);
  const cloud = folder && { name: 'the cloud', folder };
  const service = await openSyncService({ database, preferences, meals, cloud, isOnline, now });
  const entries = () => readAllMeals(database);
  return {
    database,
    engine,
    health,
    meals,
    service,
    preferences,
    entries,
    write: (id, note, fields = {}) => meals.save(id, content({ note, ...fields })),
    notes: async () =>
      Object.fromEntries((await entries()).filter((row) => !row.deleted).map((row) => [row.id, row.note])),
    kept: async () => (await service.conflicts.list()).map(({ entry }) => entry.note),
    async sync() {
      await service.syncNow();
      await meals.carbs.settle();
      return service.progress.getState().outcome;
    },
  };
};
