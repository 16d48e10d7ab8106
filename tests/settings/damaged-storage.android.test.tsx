import { pressButton, rest } from '../phone/support/app';
import { render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { findPersonalCloud } from '@/features/sync/cloud/cloud.platform';
import { GlucoseApp } from '../../app/GlucoseApp';
import { answerAlert } from '../support/alerts';
import { openEngine } from '../support/sqlite';
import { openSyncedDevice } from '../sync/support/device';
import { createMemoryCloud } from '../sync/support/memory-cloud';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), defaultDatabaseDirectory: '/app/SQLite' }));
jest.mock('@/features/sync/cloud/cloud.platform', () => ({ findPersonalCloud: jest.fn() }));

const PAGE = 4096;
const folder = (...path) => new Directory('file:///app/SQLite', ...path);
const databaseFile = () => new File(folder(), 'glucose-timeline.db');

let earlier, running;

beforeEach(async () => {
  const cloud = createMemoryCloud();
  const signIn = { connect: jest.fn(), disconnect: jest.fn() };
  findPersonalCloud.mockReturnValue({ name: 'the cloud', folder: cloud.folder, signIn });
  earlier = await openSyncedDevice(cloud.folder);
  await earlier.preferences.set('onboardingDone', true);
  await earlier.write('lunch', 'Soup');
  await earlier.sync();
  if (folder().exists) folder().delete();
  folder().create({ intermediates: true });
  openDatabaseAsync.mockImplementation(async () => {
    running = await openEngine(databaseFile().exists ? await databaseFile().bytes() : undefined);
    return { ...running, closeAsync: async () => {} };
  });
});

const launchOn = async (bytes) => {
  databaseFile().write(bytes);
  render(<GlucoseApp />);
  for (let second = 0; second < 3; second++) await rest();
};

const expectFreshStart = async (damaged) => {
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  const [kept] = folder('damaged').list()[0].list();
  expect(Buffer.compare(await kept.bytes(), damaged)).toBe(0);
  screen.unmount();
  await launchOn(running.export());
  await pressButton('Settings');
  expect(screen.getByTestId('delete-all-notes')).toHaveTextContent(/1 meal and the damaged data file/);
};

test('unreadable preferences give their defaults', async () => {
  await earlier.database.run(
    `INSERT OR REPLACE INTO preferences VALUES ('glucoseUnit', '"mmol'), ('lastSyncAt', '{}'), ('syncedFile', '7')`,
  );
  await launchOn(earlier.engine.export());
  await pressButton('Settings');
  expect(screen.getByTestId('unit-mgdl')).toBeChecked();
  expect(screen.getByTestId('delete-all-notes')).toHaveTextContent(/1 meal/);
});

test('a truncated database is kept until "Delete all", and a fresh one pulls the meals from the cloud', async () => {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const damaged = earlier.engine.export().slice(0, 3 * PAGE);
  await launchOn(damaged);
  expect(screen.getByTestId('app-error')).toHaveTextContent(/keeps the damaged file.*come back from the cloud/);
  await pressButton('Start afresh');
  await expectFreshStart(damaged);
  await pressButton(/Delete all app notes/);
  await answerAlert('Delete all');
  await rest();
  expect(folder('damaged').exists).toBe(false);
});

test('damage that shows only after launch gets the same offer', async () => {
  const [{ rootpage }] = await earlier.database.all("SELECT rootpage FROM sqlite_schema WHERE name = 'meals_by_time'");
  const damaged = earlier.engine.export().fill(0, (rootpage - 1) * PAGE, rootpage * PAGE);
  await launchOn(damaged);
  await pressButton('Start afresh');
  await answerAlert('Start afresh');
  await rest();
  await expectFreshStart(damaged);
});
