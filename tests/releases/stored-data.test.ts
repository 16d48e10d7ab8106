import { readFileSync } from 'node:fs';
import { openEmbeddedStore } from '@/features/health/browser/embedded-store';
import { readAllMeals } from '@/features/meals/meals.repository';
import { migrateMeals } from '@/features/meals/meals.schema';
import { openEmbeddedLibrary } from '@/features/photos/browser/embedded-library';
import { decodeCloudFile } from '@/features/sync/cloud-file';
import { readKeptEdits } from '@/features/sync/conflicts.repository';
import { migrateSync } from '@/features/sync/sync.schema';
import { createDatabase } from '@/lib/database/database';
import { openPreferences } from '@/lib/preferences';
import { openEngine } from '../support/sqlite';

const NOON = 1705924800000;
const LUNCH = {
  createdAt: 1705925100000,
  time: NOON,
  readingId: '1',
  photoAssetId: '7',
  photoTakenAt: 1705924860000,
  note: 'Lentil soup',
  carbsG: 45,
};

test('a database from 1.0.0 opens whole', async () => {
  const database = createDatabase(await openEngine());
  await database.exec(readFileSync('tests/releases/1.0.0.sql', 'utf8'));
  await migrateMeals(database);
  await migrateSync(database);
  const health = await openEmbeddedStore(database);
  const library = await openEmbeddedLibrary(database, jest.fn());

  expect((await openPreferences(database)).values.getState()).toEqual({ onboardingDone: true, glucoseUnit: 'mmol/L' });
  expect(await readAllMeals(database)).toMatchObject([
    { ...LUNCH, id: 'lunch', healthCarbSampleId: '1', deleted: false },
  ]);
  expect(await readKeptEdits(database)).toMatchObject([{ entry: { note: 'Soup and bread' } }]);
  expect(await health.query('glucose', NOON, NOON + 1)).toMatchObject([{ mgdl: 117, source: 'Sensor' }]);
  expect(await health.findCarbs(new Date(NOON).toISOString(), 'lunch')).toMatchObject([{ grams: 45 }]);
  expect(await library.find('7')).toEqual({ id: '7', takenAt: LUNCH.photoTakenAt });
});

test('a cloud file from 1.0.0 reads whole', () => {
  const entries = [
    { id: 'lunch', updatedAt: 1705926000000, history: ['9c41d7e2'], meal: LUNCH },
    { id: 'deleted', updatedAt: 1705927000000, history: ['5b0a33f8'], meal: null },
  ];
  expect(decodeCloudFile(JSON.stringify({ format: 1, entries }))).toEqual(entries);
});
