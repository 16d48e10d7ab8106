import { findCarbsIn } from '@/features/health/find-carbs';
import { PermissionDenied } from '@/features/health/health.errors';
import { forEveryType } from '@/features/health/permissions';
import { startOf } from '@/features/health/time-range';
import { checkBatchSize } from '@/features/health/write.validation';

const PAGE_SIZE = 1000;

/** The in-memory HealthStore. Tests flip its switches and read its `records` and `carbs`. */
export const createMemoryHealthStore = () => {
  let lastId = 0;
  const newId = () => `memory-${++lastId}`;
  const checkWrite = () => {
    if (store.refuseWrites) throw new PermissionDenied();
  };
  const readable = (type) => {
    if (store.failingReads.includes(type)) throw new Error('The health store is locked.');
    return store.refuseReads ? [] : store.records[type].toSorted((a, b) => startOf(a) - startOf(b));
  };
  const listCarbs = async ({ from, to }) => store.carbs.filter(({ time }) => time >= from && time < to);

  const store = {
    refuseReads: false,
    refuseWrites: false,
    /** The record types whose reads throw. */
    failingReads: [],
    /** How long each page of a read takes. */
    pageDelayMs: 0,
    records: { glucose: [], steps: [], workout: [] },
    carbs: [],

    access: async () => ({
      availability: 'ready',
      read: forEveryType(store.refuseReads ? 'denied' : 'granted'),
      write: forEveryType(store.refuseWrites ? 'denied' : 'granted'),
      history: 'granted',
    }),
    requestAccess: () => store.access(),
    openSettings: async () => {},
    readableSince: async () => -Infinity,

    async query(type, from, to) {
      const found = readable(type).filter((record) => startOf(record) >= from && startOf(record) < to);
      const delay = store.pageDelayMs * Math.max(1, Math.ceil(found.length / PAGE_SIZE));
      if (delay) await new Promise((resolve) => setTimeout(resolve, delay));
      return found;
    },
    async extent(type) {
      const all = readable(type);
      return all.length ? { first: startOf(all[0]), last: startOf(all.at(-1)) } : null;
    },
    async writeBatch(records) {
      checkBatchSize(records);
      checkWrite();
      for (const { type, workoutType, kindHint = null, ...fields } of records) {
        const added = { glucose: { id: newId(), kindHint }, workout: { id: newId(), type: workoutType } }[type];
        store.records[type].push({ ...added, ...fields });
      }
    },
    async writeCarbs(timeISO, grams, { mealId }) {
      checkWrite();
      const id = newId();
      store.carbs.push({ id, time: Date.parse(timeISO), grams, mealId });
      return id;
    },
    listCarbs,
    findCarbs: findCarbsIn(listCarbs),
    async deleteSample(...ids) {
      checkWrite();
      store.carbs = store.carbs.filter((sample) => !ids.includes(sample.id));
    },
  };
  return store;
};
