import { openEmbeddedStore } from '@/features/health/browser/embedded-store';
import { PermissionDenied } from '@/features/health/health.errors';
import { createDatabase } from '@/lib/database/database';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { openEngine } from '../support/sqlite';
import { describeHealthStore } from './contract';

const READING = { type: 'glucose', time: 1000, mgdl: 99, source: "O'Brien; DROP TABLE health_records" };

describeHealthStore('The in-memory store', createMemoryHealthStore);
describeHealthStore('The browser store', async () => openEmbeddedStore(createDatabase(await openEngine())));

test('the browser store keeps its records when reopened', async () => {
  const engine = await openEngine();
  await (await openEmbeddedStore(createDatabase(engine))).writeBatch([READING]);
  const reopened = await openEmbeddedStore(createDatabase(await openEngine(engine.export())));
  expect(await reopened.query('glucose', 0, 2000)).toMatchObject([{ mgdl: 99, source: READING.source }]);
});

test('the in-memory store can refuse writes', async () => {
  const store = Object.assign(createMemoryHealthStore(), { refuseWrites: true });
  await expect(store.writeBatch([READING])).rejects.toBeInstanceOf(PermissionDenied);
  expect(store.records.glucose).toEqual([]);
});
