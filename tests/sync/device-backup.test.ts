import { readFileSync } from 'node:fs';
import { describeSync } from '@/features/sync/sync-words';
import { openSyncedDevice } from './support/device';
import { createMemoryCloud } from './support/memory-cloud';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/app/Documents/SQLite' }));

let cloud;
const setExcluded = jest.fn();
const isExcluded = () => setExcluded.mock.lastCall[1];

beforeEach(() => {
  cloud = createMemoryCloud();
  globalThis.expo.modules.DeviceBackup = { setExcluded: setExcluded.mockReset() };
});

test('the database is left out of the device backup while sync is off or signed out', async () => {
  const { sync, service } = await openSyncedDevice(cloud.folder);
  await sync();
  expect(setExcluded).toHaveBeenLastCalledWith('/app/Documents/SQLite', false);
  await service.turnOff();
  expect(isExcluded()).toBe(true);
  await service.turnOn();
  await sync();
  expect(isExcluded()).toBe(false);
  cloud.account = null;
  await sync();
  expect(isExcluded()).toBe(true);
});

test('a build without iCloud leaves it out too, and says so if it could not', async () => {
  const { sync, service } = await openSyncedDevice(null);
  const warnings = () => describeSync(null, service.progress.getState()).warnings;
  setExcluded.mockRejectedValueOnce(new Error('Operation not permitted'));
  await sync();
  expect(warnings()).toEqual([expect.stringContaining('could not be left out')]);
  await sync();
  expect([isExcluded(), warnings()]).toEqual([true, []]);
});

test('the Swift module has the function that the app calls', () => {
  expect(readFileSync('modules/device-backup/ios/DeviceBackupModule.swift', 'utf8')).toMatch(
    /Name\("DeviceBackup"\).*AsyncFunction\("setExcluded"\) \{ \(path: String, excluded: Bool\)/s,
  );
});
