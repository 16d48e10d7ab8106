import { openMealService } from '@/features/meals/meals.service';
import { openSyncService } from '@/features/sync/sync.service';
import { createDatabase } from '@/lib/database/database';
import { openPreferences } from '@/lib/preferences';

export const CALM = { unlisted: 0, unread: 0, killAt: null, cloudHang: null };

const never = () => new Promise(() => {});

const wrap = (calls, around) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, (...given) => around(() => call(...given), name, ...given)]),
  );

/** Call number `at` never answers, though it takes effect if `lands`. */
const hanging = (calls, currentHang) =>
  wrap(calls, (call) => {
    const hang = currentHang();
    if (!hang || hang.at-- !== 0) return call();
    return hang.lands ? call().then(never) : never();
  });

/** Waits for work whose calls may hang, by letting their deadlines pass. It needs fake timers, but a real `setImmediate`. */
export const outwait = async (work) => {
  let ended = false;
  const ending = work.finally(() => (ended = true));
  for (await new Promise(setImmediate); !ended; await new Promise(setImmediate)) {
    expect(jest.getTimerCount()).toBeGreaterThan(0);
    jest.advanceTimersToNextTimer();
  }
  return ending;
};

/** One launch of the app on a phone. Once it is killed, each of its calls fails. */
export const launchTroubledApp = async (phone, folder, now) => {
  let trouble = CALM;
  let moments = 0;
  let reads = 0;
  const isDead = () => trouble.killAt !== null && moments > trouble.killAt;
  const pass = () => {
    moments++;
    if (isDead()) throw new Error('Killed');
  };
  const mortal = (calls) =>
    wrap(calls, async (call) => {
      pass();
      const result = await call();
      pass();
      return result;
    });
  const engine = wrap(phone.engine, (call, name, statement) => {
    if (phone.isFull && (name === 'runAsync' || statement === 'COMMIT') && phone.writesLeft-- <= 0) {
      throw new Error('database or disk is full');
    }
    return call();
  });
  const patchyFolder = {
    ...folder,
    list: async () => (await folder.list()).filter((_, index) => !(trouble.unlisted & (1 << index))),
    read: async (id) => (trouble.unread & (1 << reads++) ? null : folder.read(id)),
  };

  phone.isFull = false;
  const database = createDatabase(mortal(engine));
  const meals = await openMealService({ database, health: mortal(hanging(phone.health, () => phone.healthHang)), now });
  const preferences = await openPreferences(database);
  const cloud = { name: 'the cloud', folder: mortal(hanging(patchyFolder, () => trouble.cloudHang)) };
  const service = await openSyncService({ database, preferences, meals, cloud, isOnline: async () => true, now });
  return {
    database,
    meals,
    service,
    /** False if the app was killed. */
    async syncThrough(given) {
      [trouble, moments, reads] = [structuredClone(given), 0, 0];
      await (trouble.cloudHang ? outwait(service.syncNow()) : service.syncNow());
      if (isDead()) return false;
      const { result, message } = service.progress.getState().outcome;
      if (phone.isFull && result === 'failed') expect(message).toContain('storage is full');
      else expect(result).toBe(trouble.cloudHang?.at < 0 ? 'unreachable' : 'synced');
      trouble = CALM;
      return true;
    },
  };
};
