import { readFileSync } from 'node:fs';
import { createICloudFolder } from '@/features/sync/cloud/icloud-folder';
import { startFakeDrive } from './support/fake-drive';
import { createFakeICloud } from './support/fake-icloud';
import { createMemoryCloud } from './support/memory-cloud';

const CLOUDS = {
  'The stand-in': async () => {
    const { folder } = createMemoryCloud();
    return { here: folder, there: folder };
  },
  'Google Drive': async () => {
    const drive = await startFakeDrive();
    return { here: drive.connect(), there: drive.connect(), close: drive.close };
  },
  iCloud: async () => {
    const { addDevice, settle } = createFakeICloud();
    return { here: createICloudFolder(addDevice()), there: createICloudFolder(addDevice()), settle };
  },
};

describe.each(Object.keys(CLOUDS))('%s as a cloud folder', (name) => {
  let cloud;
  beforeEach(async () => {
    cloud = await CLOUDS[name]();
  });
  afterEach(() => cloud.close?.());

  const readThere = async (id) => {
    cloud.settle?.();
    await cloud.there.read(id);
    cloud.settle?.();
    return cloud.there.read(id);
  };

  test('starts signed in and empty', async () => {
    expect(await cloud.here.status()).toEqual({ account: expect.any(String) });
    expect(await cloud.here.list()).toEqual([]);
  });

  test('carries any text to another device', async () => {
    const text = '{"note":"Crème brûlée 🍮\r\n寿司"}';
    const { id } = await cloud.here.create('a.json', text);
    expect(await cloud.here.read(id)).toBe(text);
    expect(await readThere(id)).toBe(text);
    expect(await cloud.there.list()).toEqual([{ id, bytes: Buffer.byteLength(text) }]);
  });

  test('carries a file over 5 MB', async () => {
    const text = '寿'.repeat(2_000_000);
    const { id } = await cloud.here.create('a.json', text);
    expect((await readThere(id)) === text).toBe(true);
  });

  test('lists every file, and removes only the one named', async () => {
    const ids = [];
    for (const letter of 'abcdefg') ids.push((await cloud.here.create(`${letter}.json`, letter)).id);
    cloud.settle?.();
    await cloud.there.remove(ids[2]);
    expect((await cloud.here.list()).map(({ id }) => id).sort()).toEqual(ids.toSpliced(2, 1).sort());
  });

  test('a file that is gone reads as null, and can be removed again', async () => {
    const { id } = await cloud.here.create('a.json', 'text');
    await cloud.here.remove(id);
    await cloud.here.remove(id);
    expect(await readThere(id)).toBeNull();
  });
});

test('the fake of the iCloud module has the functions of the Swift one', () => {
  const swift = readFileSync('modules/icloud-notes/ios/ICloudNotesModule.swift', 'utf8');
  const declared = [...swift.matchAll(/AsyncFunction\("(\w+)"\) \{ \((.*?)\)/g)].map(([, name, parameters]) => [
    name,
    parameters.split(':').length - 1,
  ]);
  const faked = Object.entries(createFakeICloud().addDevice()).map(([name, call]) => [name, call.length]);
  expect(faked).toEqual(declared);
});
