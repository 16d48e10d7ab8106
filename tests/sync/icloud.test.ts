import { createICloudFolder } from '@/features/sync/cloud/icloud-folder';
import { openSyncedDevice } from './support/device';
import { createFakeICloud } from './support/fake-icloud';

let icloud, native, phone;
beforeEach(async () => {
  icloud = createFakeICloud();
  native = icloud.addDevice();
  phone = await openSyncedDevice(createICloudFolder(native));
  await phone.write('lunch', 'Soup');
  await phone.sync();
  icloud.settle();
  await phone.sync();
});

test('the older file goes, and the edit counts as synced, only once the new file is uploaded', async () => {
  const [older] = icloud.uploaded.keys();
  for (const note of ['One', 'Two', 'Three']) {
    await phone.write('lunch', note);
    expect(await phone.sync()).toEqual({ result: 'uploading' });
  }
  expect([...icloud.uploaded.keys()]).toEqual([older]);
  expect(await native.list()).toHaveLength(2);
  expect(await phone.entries()).toMatchObject([{ syncState: 'pending' }]);

  icloud.settle();
  expect(await phone.sync()).toMatchObject({ result: 'synced' });
  expect([...icloud.uploaded.values()]).toEqual([expect.stringContaining('Three')]);
  expect(await phone.entries()).toMatchObject([{ syncState: 'synced' }]);
});

test('a file that is not downloaded is left alone, and read later', async () => {
  const tablet = await openSyncedDevice(createICloudFolder(icloud.addDevice()));
  expect(await tablet.sync()).toMatchObject({ skipped: ['not-downloaded'] });
  icloud.settle();
  expect(await tablet.sync()).toMatchObject({ skipped: [] });
  expect(await tablet.notes()).toEqual({ lunch: 'Soup' });
});

test('a file that goes before it is downloaded is no longer waited for', async () => {
  icloud.uploaded.set('other.json', '');
  expect(await phone.sync()).toMatchObject({ skipped: ['not-downloaded'] });
  icloud.uploaded.delete('other.json');
  expect(await phone.sync()).toMatchObject({ skipped: [] });
});

test('full storage is named', async () => {
  icloud.full = true;
  await phone.write('tea', 'Tea');
  await phone.sync();
  expect(await phone.sync()).toEqual({ result: 'storage-full' });
});
