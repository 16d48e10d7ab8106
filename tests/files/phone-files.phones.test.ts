import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createDraftFile } from '@/lib/files/draft-file';
import { pickFile } from '@/lib/files/pick-file';
import { PIECE_BYTES, readText } from '@/lib/files/read-text';
import { sharePicture } from '@/lib/files/share-picture';
import { sweepCachedFiles } from '@/lib/files/sweep';
import { TextDecoder as PhoneTextDecoder } from '../../node_modules/expo/src/winter/TextDecoder';

// The file system is expo-file-system's own in-memory one, and the decoder is the one that Expo gives phones.
globalThis.TextDecoder = PhoneTextDecoder;
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const cached = (folder, content) => {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const file = new File(Paths.cache, folder, 'copy');
  file.write(content);
  return file;
};

const readPicked = async (bytes) => {
  const { uri } = cached('DocumentPicker', new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'mine.csv' }] });
  let text = '';
  await readText(await pickFile(), async (piece) => void (text += piece));
  return text;
};

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

test('a picked file reads whole, without its byte-order mark, with a character across two pieces', async () => {
  const text = `${'a'.repeat(PIECE_BYTES - 5)}😀 end`;
  expect(await readPicked(Buffer.from(`\ufeff${text}`))).toBe(text);
});

test.each([
  ['Latin-1', [0x5a, 0x6f, 0xeb, 0x2c, 0x31]],
  ['an overlong form', [0xc0, 0xac]],
  ['half a surrogate pair', [0xed, 0xa0, 0x80]],
  ['a character cut short', [0x61, 0xe2, 0x82]],
])('%s is refused', (_, bytes) => expect(readPicked(bytes)).rejects.toThrow('not UTF-8'));

test('closing the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('a draft is shared under its final name, and a later one of that name leaves it intact', async () => {
  const write = (...pieces) => {
    const draft = createDraftFile();
    pieces.forEach(draft.append);
    return draft.finish('export.csv');
  };
  const first = write('a,b\n', 'Zoë,2\n');
  write('later');
  await first.share();
  expect([lastShared().name, lastShared().textSync()]).toEqual(['export.csv', 'a,b\nZoë,2\n']);
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'text/csv' });
});

test('a discarded draft leaves no file', () => {
  sweepCachedFiles();
  const draft = createDraftFile();
  draft.append('half');
  draft.discard();
  expect(new Directory(Paths.cache, 'Outgoing').list().flatMap((folder) => folder.list())).toEqual([]);
});

test('a picture is shared as a PNG, and stays until the sweep, which takes picks too and nothing else', async () => {
  captureRef.mockResolvedValue(Buffer.from('pixels').toString('base64'));
  await sharePicture({ current: {} }, 'week.png');
  expect([lastShared().name, lastShared().textSync()]).toEqual(['week.png', 'pixels']);
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'image/png' });

  const files = [lastShared(), cached('DocumentPicker', 'x'), cached('ImagePicker', 'x'), cached('Fonts', 'x')];
  sweepCachedFiles();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, false, true]);
});

if (Platform.OS === 'ios') {
  test("the sweep takes the system's own copy of a picked file, and no other temporary file", () => {
    const files = ['org.test.glucose-Inbox', 'ReactNative'].map((folder) => {
      const file = new File(Paths.document.parentDirectory, 'tmp', folder, 'readings.csv');
      file.create({ intermediates: true });
      return file;
    });
    sweepCachedFiles();
    expect(files.map(({ exists }) => exists)).toEqual([false, true]);
  });
}
