import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HEALTH_QUERIES, HealthContext } from '@/features/health/health.context';
import { QuotaReached, stoppedAfter } from '@/features/health/health.errors';
import { forEveryType } from '@/features/health/records';
import { useSampleData } from '@/features/health/sample.vm';
import { useTimelineStore } from '@/features/timeline/timeline.store';
import { createDatabase } from '@/lib/database/database';
import { createDraftFile } from '@/lib/files/draft-file';
import { pickFile } from '@/lib/files/pick-file';
import { openPreferences, PreferencesContext } from '@/lib/preferences';
import { ExchangePage } from '../../app/exchange/ExchangePage';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { openEngine } from '../support/sqlite';
import { csv, fileOf, glucose, sensorRows, storeHolding, withAccess } from './support';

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

const open = async (store, sampleReader = null) => {
  const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const sample = { reader: sampleReader, remove: jest.fn(async () => {}) };
  const share = jest.fn(async () => {});
  useSampleData.mockReturnValue(sample);
  createDraftFile.mockReturnValue({ append() {}, discard() {}, finish: (name) => ({ name, share }) });
  render(
    <QueryClientProvider client={cache}>
      <PreferencesContext value={await openPreferences(createDatabase(await openEngine()))}>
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
  return { cache, sample, share };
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

test('a quota part-way says how far it got, refreshes the timeline, and Retry finishes', async () => {
  const store = createMemoryHealthStore();
  const { writeBatch } = store;
  jest
    .spyOn(store, 'writeBatch')
    .mockImplementationOnce(writeBatch)
    .mockImplementationOnce(async (batch) => {
      await writeBatch(batch.slice(0, 20));
      throw stoppedAfter(20, new QuotaReached());
    });
  const { cache } = await open(store);
  cache.setQueryData([HEALTH_QUERIES, 'day'], 'stale');
  await pick(csv(...sensorRows(1200)));
  await press('import-confirm');
  expect(await find('import-error')).toHaveTextContent(/Try again in 15 minutes. Written so far: 520 of 1,200 rows/);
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
  expect(store.openSettings).toHaveBeenCalled();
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
  expect(await find('export-error')).toHaveTextContent(/No file was written.*locked/);
  expect(share).not.toHaveBeenCalled();
});

test('a share sheet that fails is reported, and the file can be shared again', async () => {
  const { share } = await open(await storeHolding(glucose(0, 100)));
  share.mockRejectedValueOnce(new Error('No app can take it.'));
  await press('export-run');
  await screen.findByText('The file was not shared. No app can take it.', {}, PATIENCE);
  await act(async () => void fireEvent.press(screen.getByText('Share again')));
  expect(share).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/was not shared/)).toBeNull();
});
