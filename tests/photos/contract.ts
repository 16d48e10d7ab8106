import { locatePhoto } from '@/features/photos/locate';

const NOON = Date.parse('2024-01-22T12:00Z');

/** `open(times)` gives a library that holds a photo for each capture time, and their ids. */
export const describePhotoLibrary = (name, open) =>
  describe(`${name} keeps the photo library's contract`, () => {
    test('lists a span from its start up to, not including, its end, oldest first', async () => {
      const { library, ids } = await open([NOON + 9, NOON - 1, null, NOON + 10, NOON]);
      expect(await library.access()).toBe('full');
      expect(await library.takenBetween({ from: NOON, to: NOON + 10 })).toEqual([
        { id: ids[4], takenAt: NOON },
        { id: ids[0], takenAt: NOON + 9 },
      ]);
    });

    test('pages through every photo, newest first', async () => {
      const { library } = await open([NOON, null, NOON + 2, NOON + 1, NOON - 1]);
      const pages = await Promise.all([0, 2, 4, 6].map((offset) => library.newest(offset, 2)));
      expect(pages.map((page) => page.map(({ takenAt }) => takenAt))).toEqual([
        [NOON + 2, NOON + 1],
        [NOON, NOON - 1],
        [null],
        [],
      ]);
    });

    test('tells an undated photo from a missing one, and shows it from the device', async () => {
      const { library, ids } = await open([null]);
      expect(await library.find(ids[0])).toEqual({ id: ids[0], takenAt: null });
      expect(await library.find(`${ids[0]}9`)).toBeNull();
      expect(await library.uriOf({ id: ids[0], takenAt: null })).toMatch(/^(ph|content|data):/);
    });

    test('a reference shows its id only if the time matches, else the one photo with that time, else none', async () => {
      const { library, ids } = await open([NOON, NOON + 1, NOON + 2, NOON + 2]);
      const locate = async (id, takenAt) => (await locatePhoto(library, { id, takenAt }, false))?.id;
      expect(await locate(ids[3], NOON + 2)).toBe(ids[3]);
      expect(await locate(ids[0], NOON + 1)).toBe(ids[1]);
      expect(await locate('elsewhere', NOON)).toBe(ids[0]);
      expect(await locate(ids[0], NOON + 2)).toBeUndefined();
      expect(await locate(ids[0], NOON + 3)).toBeUndefined();
    });

    test('an undated photo shows only on the device that added it', async () => {
      const { library, ids } = await open([null]);
      const photo = { id: ids[0], takenAt: null };
      expect(await locatePhoto(library, photo, true)).toEqual(photo);
      expect(await locatePhoto(library, photo, false)).toBeNull();
    });
  });
