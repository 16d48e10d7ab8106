import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { HEALTH_QUERIES, HealthContext } from '@/features/health/health.context';
import { HealthFailure, stoppedAfter } from '@/features/health/health.errors';
import { forEveryType } from '@/features/health/permissions';
import { useSampleData } from '@/features/health/sample.vm';
import { useTimelineStore } from '@/features/timeline/timeline.store';
import { createDatabase } from '@/lib/database/database';
import { createDraftFile } from '@/lib/files/draft-file';
import { pickFile } from '@/lib/files/pick-file';
import { openPreferences, PreferencesContext } from '@/lib/preferences';
import { ExchangePage } from '../../app/exchange/ExchangePage';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { openEngine } from '../support/sqlite';
import { csv, fileOf, glucose, sensorRows, steps, storeHolding, withAccess } from './support';
import { clarity, CLARITY_DAY, historic, libre } from './vendor-files';

jest.mock('@/lib/files/pick-file', () => ({ pickFile: jest.fn() }));
jest.mock('@/lib/files/draft-file', () => ({ createDraftFile: jest.fn() }));
jest.mock('@/features/health/sample.vm', () => ({ useSampleData: jest.fn() }));

const Stack = createNativeStackNavigator();
const PATIENCE = { timeout: 20_000 };
const find = (testID) => screen.findByTestId(testID, {}, PATIENCE);
const press = async (testID) => {
  const button = await find(testID);
  await act(async () => void fireEvent.press(button));
};

const open = async (store, sampleReader = null, stored = {}) => {
  const preferences = await openPreferences(createDatabase(await openEngine()));
  for (const [name, value] of Object.entries(stored)) await preferences.set(name, value);
  const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const sample = { reader: sampleReader, remove: jest.fn(async () => {}) };
  const share = jest.fn(async () => {});
  useSampleData.mockReturnValue(sample);
  createDraftFile.mockReturnValue({ append() {}, discard() {}, finish: (name) => ({ name, share }) });
  render(
    <QueryClientProvider client={cache}>
      <PreferencesContext value={preferences}>
        <HealthContext value={store}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Exchange" component={ExchangePage} />
            </Stack.Navigator>
          </NavigationContainer>
        </HealthContext>
      </PreferencesContext>
    </QueryClientProvider>,
  );
  return { cache, sample, share, preferences };
};

const pick = (content) => {
  pickFile.mockResolvedValueOnce(content && fileOf(content));
  return press('import-pick');
};

test('two taps on Import write the rows once, and the sample goes', async () => {
  const store = createMemoryHealthStore();
  const { sample } = await open(store, {});
  expect(screen.getByText('Sample data is not exported.')).toBeOnTheScreen();
  await pick(csv(...sensorRows(3)));
  const confirm = await find('import-confirm');
  expect(sample.remove).not.toHaveBeenCalled();
  await act(async () => {
    fireEvent.press(confirm);
    fireEvent.press(confirm);
  });
  expect(await find('import-result')).toHaveTextContent(/3 rows added/);
  expect(store.records.glucose).toHaveLength(3);
  expect(sample.remove).toHaveBeenCalled();
});

test('a failure part-way says how far it got, refreshes the timeline, and Retry finishes', async () => {
  const store = createMemoryHealthStore();
  const { writeBatch } = store;
  jest
    .spyOn(store, 'writeBatch')
    .mockImplementationOnce(writeBatch)
    .mockImplementationOnce(async (batch) => {
      await writeBatch(batch.slice(0, 20));
      throw stoppedAfter(20, new HealthFailure('The phone is full.'));
    });
  const { cache } = await open(store);
  cache.setQueryData([HEALTH_QUERIES, 'day'], 'stale');
  await pick(csv(...sensorRows(1200)));
  await press('import-confirm');
  expect(await find('import-error')).toHaveTextContent(/The phone is full. Written so far: 520 of 1,200 rows/);
  expect(cache.getQueryData([HEALTH_QUERIES, 'day'])).toBeUndefined();
  expect(useTimelineStore.getState().date).toBe('2024-01-24');

  await act(async () => void fireEvent.press(screen.getByText('Retry')));
  expect(await find('import-new')).toHaveTextContent('680');
  await press('import-confirm');
  await find('import-done');
  expect(store.records.glucose).toHaveLength(1200);
  expect(useTimelineStore.getState().date).toBe('2024-01-26');
});

test('a refused write says so, and leads to the settings', async () => {
  const store = Object.assign(createMemoryHealthStore(), { refuseWrites: true, openSettings: jest.fn() });
  await open(store);
  await pick(csv(glucose(0, 100)));
  await press('import-confirm');
  expect(await find('import-error')).toHaveTextContent(/Nothing was imported.*not allowed to write glucose/);
  fireEvent.press(screen.getByText('Change health access'));
  await waitFor(() => expect(store.openSettings).toHaveBeenCalled());
});

test('where read access is unknown, the preview shows what was found', async () => {
  await open(withAccess(await storeHolding(glucose(0, 100)), { read: forEveryType('unknown') }));
  await pick(csv(...sensorRows(3)));
  await find('import-confirm');
  expect(screen.getByText('Glucose: 1 record from Mon 22 Jan 2024')).toBeOnTheScreen();
});

test('closing the picker keeps the preview, and Cancel drops it unwritten', async () => {
  const store = createMemoryHealthStore();
  await open(store);
  await pick(csv(glucose(0, 100)));
  await find('import-confirm');
  await pick(null);
  await press('import-cancel');
  expect(screen.queryByTestId('import-confirm')).toBeNull();
  expect(store.records.glucose).toEqual([]);
});

test.each([
  ['import', () => pick(csv(glucose(0, 100)))],
  ['export', () => press('export-run')],
])('an %s cancelled during a slow read comes to nothing', async (job, begin) => {
  const store = await storeHolding(glucose(0, 90));
  let resolve;
  jest.spyOn(store, 'query').mockReturnValue(new Promise((given) => (resolve = given)));
  const { share } = await open(store);
  await begin();
  expect(screen.getByTestId(job === 'import' ? 'export-run' : 'import-pick')).toBeDisabled();
  await press(`${job}-cancel`);
  await act(async () => resolve(store.records.glucose));
  expect(screen.queryByTestId(/import-confirm|export-result|error/)).toBeNull();
  expect(share).not.toHaveBeenCalled();
});

test('a failed read is an export error, and nothing is shared', async () => {
  const { share } = await open(Object.assign(await storeHolding(glucose(0, 100)), { failingReads: ['steps'] }));
  await press('export-run');
  expect(await find('export-error')).toHaveTextContent(/No file was written/);
  expect(share).not.toHaveBeenCalled();
});

test('a share sheet that fails is reported, and the file can be shared again', async () => {
  const { share } = await open(await storeHolding(glucose(0, 100)));
  share.mockRejectedValueOnce(new Error('ERR_SHARING'));
  await press('export-run');
  expect(await screen.findByText(/The file was not shared/, {}, PATIENCE)).not.toHaveTextContent(/ERR_SHARING/);
  await act(async () => void fireEvent.press(screen.getByText('Share again')));
  expect(share).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/was not shared/)).toBeNull();
});

test("a vendor's file is named with its dates and zone, and the summary leads to its last day", async () => {
  await open(createMemoryHealthStore());
  await pick(CLARITY_DAY);
  expect(await find('import-format')).toHaveTextContent('Dexcom Clarity file, Mon 22 Jan 2024. Times are read in UTC.');
  expect(await find('import-not-glucose')).toHaveTextContent('4');
  expect(await find('import-invalid')).toHaveTextContent('0');
  await press('import-confirm');
  expect(await find('import-done')).toHaveTextContent('Show Mon 22 Jan 2024');
  expect(useTimelineStore.getState().date).toBe('2024-01-22');
});

test('where day and month cannot be told apart it shows both readings, and imports the chosen one', async () => {
  const store = createMemoryHealthStore();
  await open(store);
  await pick(libre([historic('05-06-2024 08:00', 100), historic('05-07-2024 08:00', 110)]));
  expect(await find('import-day-first')).toHaveTextContent('Day first: 5 Jun – 5 Jul 2024');
  expect(await find('import-month-first')).toHaveTextContent('Month first: 6–7 May 2024');
  expect(screen.queryByTestId('import-confirm')).toBeNull();
  await press('import-month-first');
  await press('import-confirm');
  await find('import-done');
  expect(store.records.glucose[0].time).toBe(Date.parse('2024-05-06T08:00Z'));
});

test.each([
  [csv(glucose(0, 900)), /no valid row/, '1'],
  [clarity([]), /no glucose readings/, '0'],
])('a file with no valid row is an error, and the sample stays (%#)', async (file, message, invalid) => {
  const { sample } = await open(createMemoryHealthStore(), {});
  await pick(file);
  expect(await find('import-error')).toHaveTextContent(message);
  expect(await find('import-invalid')).toHaveTextContent(invalid);
  expect(screen.queryByTestId('import-confirm')).toBeNull();
  expect(sample.remove).not.toHaveBeenCalled();
});

test("a file's own repeats are not called existing", async () => {
  await open(createMemoryHealthStore());
  await pick(csv(...sensorRows(3), ...sensorRows(2)));
  expect(await find('import-repeats')).toHaveTextContent('2');
  expect(await find('import-skipped')).toHaveTextContent('2');
  expect(screen.queryByText(/existing/i)).toBeNull();
});

describe('an import that stopped', () => {
  const stopAfterOneRow = async (store, content) => {
    const { writeBatch } = store;
    jest.spyOn(store, 'writeBatch').mockImplementationOnce(async (batch) => {
      await writeBatch(batch.slice(0, 1));
      throw stoppedAfter(1, new HealthFailure('The phone is full.'));
    });
    await pick(content);
    await press('import-confirm');
    await find('import-error');
  };
  const finishAndClear = async (content) => {
    await pick(content);
    await press('import-confirm');
    await find('import-done');
    await pick(content);
    await find('import-confirm');
    await press('import-cancel');
  };

  test('stays unfinished while another file of the same name is imported, until it is picked again', async () => {
    const store = createMemoryHealthStore();
    await open(store);
    await stopAfterOneRow(store, csv(...sensorRows(3)));
    await finishAndClear(csv(steps(0, 50)));
    expect(await find('import-unfinished')).toHaveTextContent(/records.csv stopped after at least 1 of 3 rows/);
    await finishAndClear(csv(...sensorRows(3)));
    expect(screen.queryByTestId('import-unfinished')).toBeNull();
  });

  test("is remembered without a vendor file's name, and shows beside another file's preview until dismissed", async () => {
    const store = createMemoryHealthStore();
    const { preferences } = await open(store);
    await stopAfterOneRow(store, CLARITY_DAY);
    expect(JSON.stringify(preferences.values.getState())).not.toMatch(/records.csv|PERSONAL/);
    await pick(csv(steps(0, 50)));
    await find('import-confirm');
    expect(await find('import-unfinished')).toHaveTextContent(/a Dexcom Clarity file stopped.*covers Mon 22 Jan 2024/);
    await act(async () => void fireEvent.press(screen.getByText('Dismiss')));
    expect(screen.queryByTestId('import-unfinished')).toBeNull();
  });

  test("is not finished in another zone, where a vendor's rows would land at other times", async () => {
    const store = createMemoryHealthStore();
    await open(store);
    setTimeZone('Europe/Berlin');
    await stopAfterOneRow(store, CLARITY_DAY);
    setTimeZone('UTC');
    await pick(CLARITY_DAY);
    expect(await find('import-error')).toHaveTextContent(/partly imported in another time zone/);
    expect(screen.getByText('Dismiss')).toBeOnTheScreen();
  });

  test('under release 1.0.0 is still reported, until a file of that name is imported', async () => {
    const note = JSON.stringify({ fileName: 'records.csv', rowsWritten: 500, rowsNew: 1200 });
    await open(createMemoryHealthStore(), null, { 'unfinishedImport.v1': note });
    expect(await find('import-unfinished')).toHaveTextContent(/records.csv stopped after at least 500 of 1,200 rows/);
    await finishAndClear(csv(...sensorRows(3)));
    expect(screen.queryByTestId('import-unfinished')).toBeNull();
  });

  test('with a damaged note keeps nothing from being imported', async () => {
    const store = createMemoryHealthStore();
    await open(store, null, { 'unfinishedImports.v2': '[{', 'unfinishedImportLines.v1': '7' });
    await finishAndClear(csv(...sensorRows(3)));
    expect(store.records.glucose).toHaveLength(3);
  });
});

test('an export says that meals are not in it, and how many rows an import will refuse', async () => {
  const store = await storeHolding(glucose(0, 100), glucose(300, 110));
  store.records.glucose[1].mgdl = 2800;
  await open(store);
  await press('export-run');
  expect(await find('export-result')).toHaveTextContent(/Meals are not in it. An import will refuse 1 row,/);
});
