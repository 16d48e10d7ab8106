import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { locatePhoto } from '@/features/photos/locate';
import { openPhotoLibrary } from '@/features/photos/photos.platform';
import { describePhotoLibrary } from './contract';
import { phone } from './fake-media-library';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const NOON = Date.parse('2024-01-22T12:00Z');

let library;
beforeEach(async () => {
  jest.clearAllMocks();
  phone.reset();
  library = await openPhotoLibrary();
});

describePhotoLibrary(Platform.OS, async (times) => {
  const ids = times.map((time) => phone.add(time));
  phone.add(NOON, { mediaType: 'video' });
  return { library, ids };
});

test('a capture time of 0 is no time', async () => {
  const id = phone.add(0);
  expect([await library.find(id), ...(await library.newest(0, 1))]).toEqual(Array(2).fill({ id, takenAt: null }));
});

test.each([
  ['undetermined', 'unasked'],
  ['denied', 'denied'],
])('while permission is %s, nothing is read', async (access, reported) => {
  const id = phone.add(NOON);
  phone.access = access;
  expect(await library.access()).toBe(reported);
  expect(await library.takenBetween({ from: 0, to: NOON + 1 })).toEqual([]);
  expect(await library.newest(0, 10)).toEqual([]);
  expect(await library.find(id)).toBeNull();
});

test('widening access asks while it can, then opens the settings', async () => {
  phone.reset({ access: 'undetermined', answer: 'limited' });
  await library.widenAccess();
  expect(await library.access()).toBe('limited');
  expect(openSettings).not.toHaveBeenCalled();
  phone.reset({ access: 'denied', canAskAgain: false });
  await library.widenAccess();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each(['https://example.com/a.jpg', 'file:///a.jpg', 'content://other.app/1'])('%s is no photo id', async (id) => {
  phone.assets.push({ id, creationTime: NOON, mediaType: 'image' });
  expect(await library.find(id)).toBeNull();
});

test("the system's picker is not used with limited access", async () => {
  phone.access = 'limited';
  expect(await library.pick(true)).toBeNull();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test("the picker gives the library's photos, never its copies", async () => {
    const id = phone.add(NOON);
    const assets = [id.replace('ph://', ''), null].map((assetId) => ({ assetId, uri: 'file:///cache/copy.heic' }));
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
    expect(await library.pick(true)).toEqual({ photos: [{ id, takenAt: NOON }], unreadable: 1 });
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await library.pick(false)).toEqual({ photos: [], unreadable: 0 });
  });

  test.each([-0.4, 0.4])('a photo is found by its time, though iOS rounded %s ms away', async (fraction) => {
    const id = phone.add(NOON + fraction);
    expect(await locatePhoto(library, { id: 'ph://elsewhere', takenAt: NOON }, false)).toEqual({ id, takenAt: NOON });
  });
} else {
  test("Android's picker, which gives no ids, is never used", async () => {
    expect(await library.pick(true)).toBeNull();
  });
}
