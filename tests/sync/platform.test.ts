import { execFileSync } from 'node:child_process';
import { findPersonalCloud } from '@/features/sync/cloud/cloud.platform';
import { createFakeICloud } from './support/fake-icloud';

afterEach(() => {
  delete globalThis.expo.modules.ICloudNotes;
  delete process.env.EXPO_PUBLIC_ICLOUD;
});

test('an iPhone syncs through the iCloud module', async () => {
  globalThis.expo.modules.ICloudNotes = createFakeICloud().addDevice();
  const { name, folder } = findPersonalCloud();
  expect([name, await folder.list()]).toEqual(['iCloud', []]);
});

test('EXPO_PUBLIC_ICLOUD=off leaves iCloud out', () => {
  globalThis.expo.modules.ICloudNotes = createFakeICloud().addDevice();
  process.env.EXPO_PUBLIC_ICLOUD = 'off';
  expect(findPersonalCloud()).toBeNull();
});

test("autolinking finds the app's Swift modules", () => {
  const cli = require.resolve('expo-modules-autolinking/bin/expo-modules-autolinking.js');
  const { modules } = JSON.parse(execFileSync(process.execPath, [cli, 'resolve', '--platform', 'apple', '--json']));
  for (const [folder, name] of Object.entries({ 'icloud-notes': 'ICloudNotes', 'device-backup': 'DeviceBackup' })) {
    expect(modules.find(({ packageName }) => packageName === folder)).toMatchObject({
      pods: [{ podName: name }],
      modules: [{ class: `${name}Module` }],
    });
  }
});
