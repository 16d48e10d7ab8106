import { readCaptureTime } from '@/features/photos/browser/capture-time';
import { openEmbeddedLibrary } from '@/features/photos/browser/embedded-library';
import { createDatabase } from '@/lib/database/database';
import { withExif } from '../../e2e/support/exif';
import { openEngine } from '../support/sqlite';
import { describePhotoLibrary } from './contract';

const openWith = async (copies) =>
  openEmbeddedLibrary(createDatabase(await openEngine()), async function* () {
    yield* copies;
  });

const copy = (id, takenAt) => ({ id, takenAt, dataUri: 'data:image/jpeg;base64,' });

describePhotoLibrary('the browser', async (times) => {
  const library = await openWith(times.map((time, index) => copy(`photo-${index}`, time)));
  return { library, ids: (await library.pick(true)).photos.map(({ id }) => id) };
});

test('a file picked again keeps its first time, and an unreadable one is counted', async () => {
  const library = await openWith([copy('a', 1000), null, copy('a', 2000)]);
  const first = { id: 'a', takenAt: 1000 };
  expect(await library.pick(true)).toEqual({ photos: [first, first], unreadable: 1 });
});

describe('the capture time of a file', () => {
  const EMPTY_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
  beforeAll(() => setTimeZone('America/New_York'));

  test.each([
    [{ taken: '2024:01:22 12:05:30', offset: '+01:00' }, Date.parse('2024-01-22T11:05:30Z')],
    [{ taken: '2024:07:22 12:05:30' }, Date.parse('2024-07-22T16:05:30Z')],
    [{ taken: '2024:01:22 12:05:30', offset: '   :  ' }, Date.parse('2024-01-22T17:05:30Z')],
    [{ taken: '0000:00:00 00:00:00' }, null],
    [{ taken: '1970:01:01 00:00:00', offset: '+00:00' }, null],
    [{ taken: '2024:02:30 12:00:00' }, null],
    [{ modified: '2024:01:22 12:05:30' }, null],
  ])('with %j is %s', async (tags, expected) => {
    expect(await readCaptureTime(new Uint8Array(withExif(EMPTY_JPEG, tags)))).toBe(expected);
  });

  test('of an unknown kind is null', async () => {
    expect(await readCaptureTime(new Uint8Array(100))).toBeNull();
  });
});
