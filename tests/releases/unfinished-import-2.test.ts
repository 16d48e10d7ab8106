import { readFileSync } from 'node:fs';
import { createImporter } from '@/features/exchange/import.store';
import { notesIn, unfinishedImportsIn } from '@/features/exchange/unfinished-import';
import { openEmbeddedStore } from '@/features/health/browser/embedded-store';
import { createDatabase } from '@/lib/database/database';
import { pickFile } from '@/lib/files/pick-file';
import { openPreferences } from '@/lib/preferences';
import { fileOf } from '../exchange/support';
import { openEngine } from '../support/sqlite';

jest.mock('@/lib/files/pick-file', () => ({ pickFile: jest.fn() }));

const STOPPED_FILE = `type,start,end,value,unit,workout_type,source
glucose,2024-01-22T12:00Z,,100,mg/dL,,Libre test strip
glucose,2024-01-22T12:01Z,,100,mg/dL,,Libre test strip
`;

test('an import that stopped under version 2 is known by its content, and finishes', async () => {
  const database = createDatabase(await openEngine());
  await database.exec(readFileSync('tests/releases/unfinished-import-2.sql', 'utf8'));
  const [health, preferences] = [await openEmbeddedStore(database), await openPreferences(database)];
  expect(notesIn(preferences.values.getState())).toMatchObject([{ title: 'strips.csv', rowsWritten: 1, rowsNew: 2 }]);

  const importer = createImporter({ health, unfinished: unfinishedImportsIn(preferences), onWritten: jest.fn() });
  pickFile.mockResolvedValue(fileOf(STOPPED_FILE));
  await importer.pick();
  await importer.retry();
  await importer.confirm();
  expect(await health.query('glucose', 0, Date.now())).toMatchObject(Array(2).fill({ mgdl: 100, kindHint: 'meter' }));
  expect(notesIn(preferences.values.getState())).toEqual([]);
});
