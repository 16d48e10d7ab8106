import * as fc from 'fast-check';
import moment from 'moment';
import { createTimeWriter } from '@/features/exchange/csv/write-time';
import { validateExport } from '@/features/exchange/export.validation';
import { PermissionDenied } from '@/features/health/health.errors';
import { createMemoryHealthStore } from '../support/memory-health-store';
import {
  entriesIn,
  exportFrom,
  glucose,
  HEADER,
  importInto,
  memoryFiles,
  sensorRows,
  steps,
  storeHolding,
  TEN,
  workout,
} from './support';

const TYPES = { glucose: true, steps: true, workout: true };
const DAY_SECONDS = 86_400;

afterEach(() => setTimeZone('UTC'));

test('the file has the header, local times with their offset, and each type in its unit', async () => {
  setTimeZone('Europe/Berlin');
  const store = await storeHolding(
    workout(0, 150),
    workout(DAY_SECONDS, ''),
    steps(0, 1200),
    glucose(0, 5.5, 'mmol/L'),
  );
  expect(await exportFrom(store)).toEqual({
    files: [
      {
        name: 'glucose-timeline-2024-01-22-to-2024-01-23.csv',
        text: `${HEADER}
glucose,2024-01-22T11:00:00+01:00,2024-01-22T11:00:00+01:00,99.088,mg/dL,,Sensor
steps,2024-01-22T11:00:00+01:00,2024-01-22T11:10:00+01:00,1200,count,,Watch
workout,2024-01-22T11:00:00+01:00,2024-01-22T11:30:00+01:00,150,kcal,walking,Watch
workout,2024-01-23T11:00:00+01:00,2024-01-23T11:30:00+01:00,,kcal,walking,Watch
`,
      },
    ],
    findings: [
      { type: 'glucose', count: 1, first: TEN },
      { type: 'steps', count: 1, first: TEN },
      { type: 'workout', count: 2, first: TEN },
    ],
    rowsRefused: 0,
    first: TEN,
    last: TEN + DAY_SECONDS * 1000,
  });
});

test.each(['Europe/London', 'America/St_Johns', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'times in %s are as moment writes them, through a year of clock changes',
  (zone) => {
    setTimeZone(zone);
    const write = createTimeWriter();
    const times = Array.from({ length: 19_000 }, (_, index) => TEN + index * 1_723_000);
    expect(times.map((time) => write(time))).toEqual(times.map((time) => moment(time).format('YYYY-MM-DDTHH:mm:ssZ')));
    fc.assert(fc.property(fc.integer({ min: 0, max: TEN }), (time) => Date.parse(write(time)) === time));
  },
);

test('a range holds its local days whole, the 25-hour one too', async () => {
  setTimeZone('Europe/London');
  const store = createMemoryHealthStore();
  const from = Date.parse('2024-10-26T00:00Z');
  store.records.glucose = Array.from({ length: 3 * 288 }, (_, index) => ({
    time: from + index * 300_000,
    mgdl: 99,
    source: '',
  }));
  const { request } = validateExport({ dates: 'range', from: '2024-10-27', to: '2024-10-27', types: TYPES });
  expect((await exportFrom(store, request)).findings[0].count).toBe(300);
});

test('the form needs a kind, and a range in order', () => {
  const form = { dates: 'range', from: '2024-01-23', to: '2024-01-22', types: { ...TYPES, steps: false } };
  expect(validateExport(form)).toEqual({ request: null, errors: { to: expect.any(String) } });
  expect(validateExport({ ...form, dates: 'all' }).request).toEqual({ types: ['glucose', 'workout'], span: null });
  expect(validateExport({ ...form, dates: 'all', types: {} })).toEqual({
    request: null,
    errors: { types: expect.any(String) },
  });
});

test('a range with nothing in it begins no file', async () => {
  const store = await storeHolding(glucose(0, 100), glucose(9000, 100));
  const { drafts, createDraft } = memoryFiles();
  expect(await exportFrom(store, { span: { from: TEN + 1, to: TEN + 1000 }, createDraft })).toBeNull();
  expect(await exportFrom(store, { span: { from: 0, to: TEN }, createDraft })).toBeNull();
  expect(await exportFrom(store, { types: ['steps'], createDraft })).toBeNull();
  expect(drafts).toEqual([]);
});

test('a denied read is an error, not an empty export', async () => {
  const store = Object.assign(await storeHolding(glucose(0, 100)), { refuseReads: true });
  await expect(exportFrom(store)).rejects.toBeInstanceOf(PermissionDenied);
});

test.each([
  ['a read fails', (store) => (store.failingReads = ['steps']), 'locked'],
  ['access is withdrawn', (store) => (store.refuseReads = true), 'not allowed to read'],
  ['it is cancelled', () => Promise.reject(new Error('cancelled')), 'cancelled'],
])('no shorter file is left when %s part-way', async (_, mishap, message) => {
  const store = await storeHolding(glucose(0, 100), steps(0, 50));
  const { drafts, createDraft } = memoryFiles();
  const checkpoint = async () => drafts.length && mishap(store);
  await expect(exportFrom(store, { createDraft, checkpoint })).rejects.toThrow(message);
  expect(drafts).toMatchObject([{ discarded: true }]);
});

test('an export past the limit is numbered files that each import, in any order, with nothing lost', async () => {
  // Every reading has an equal one 20 s later, so a careless split would lose a row.
  const mirrored = sensorRows(9000).flatMap((row, index) => [row, glucose(index * 300 + 20, 70 + (index % 120))]);
  const store = await storeHolding(
    glucose(-300, 50),
    ...mirrored.map((row) => row.replace('Sensor', '血糖センサー')),
    steps(0, 5),
  );
  const { files } = await exportFrom(store, { maxBytes: 400_000 });
  expect(files.map(({ name }) => name.replace(/.*2024-02-22-/, ''))).toEqual(
    [1, 2, 3, 4, 5].map((part) => `part-${part}-of-5.csv`),
  );
  const second = createMemoryHealthStore();
  for (const { text } of files.reverse()) {
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(400_000);
    expect(await importInto(second, text)).toMatchObject({ rowsSkipped: 0, rowsInvalid: 0 });
  }
  expect(await entriesIn(second)).toEqual(await entriesIn(store));
});

test('files part no two rows within 60 s, even in runs of a thousand', async () => {
  const seconds = Array.from({ length: 9000 }, (_, index) => index * 60 + Math.floor(index / 1000));
  const store = await storeHolding(...seconds.map((second, index) => glucose(second, 70 + (index % 120))));
  const { files } = await exportFrom(store, { maxBytes: 200_000 });
  expect(files.map(({ text }) => text.split('\n').length - 2)).toEqual([2000, 2000, 2000, 2000, 1000]);
});

test('a sensor that reads every minute without a gap is still split, with nothing lost', async () => {
  const rows = Array.from({ length: 25_000 }, (_, index) => glucose(index * 60, 70 + (Math.floor(index / 7) % 120)));
  const { files } = await exportFrom(await storeHolding(...rows), { maxBytes: 1_000_000 });
  const second = createMemoryHealthStore();
  for (const { text } of files) await importInto(second, text);
  expect([files.length, second.records.glucose.length]).toEqual([3, 25_000]);
});

test.each([
  ['=HYPERLINK("x")', `"'=HYPERLINK(""x"")"`],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@sum', "'@sum"],
  ["'=1", "''=1"],
  ['a;=1', `"a;'=1"`],
  ["'Tis G7 - left", "'Tis G7 - left"],
])('the source %s is exported as text and imports back unchanged', async (source, cell) => {
  const store = createMemoryHealthStore();
  await store.writeBatch([{ type: 'glucose', time: TEN, mgdl: 100, source }]);
  const [{ text }] = (await exportFrom(store)).files;
  expect(text.split(',,')[1]).toBe(`${cell}\n`);
  const second = createMemoryHealthStore();
  await importInto(second, text);
  expect(second.records.glucose).toMatchObject([{ source }]);
});
