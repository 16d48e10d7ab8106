import { DateOrderUnknown } from '@/features/exchange/csv/formats/date-order';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { importInto, preview } from './support';
import { calibration, clarity, CLARITY_DAY, egv, historic, libre, LIBRE_DAY, libreRow } from './vendor-files';

afterEach(() => setTimeZone('UTC'));

const listed = ({ groups }) =>
  groups.flat().map(({ start, value }) => `${new Date(start).toISOString().slice(5, 19)} ${value}`);
const readings = async (content, order?) => listed(await preview(content, undefined, order));
const reasons = async (content) => (await preview(content)).problems.map(({ reason }) => reason);
const eachCell = (text, change) => text.replace(/.+/g, (line) => line.split(',').map(change).join());

describe.each([
  {
    name: 'Dexcom Clarity',
    file: CLARITY_DAY,
    expected: ['01-22T10:00:07 39', '01-22T10:05:07 96', '01-22T10:08:30 39', '01-22T10:10:07 401'],
    counts: { rowsNotGlucose: 4, rowsSkipped: 0 },
    kinds: ['Dexcom Clarity cgm', 'Dexcom Clarity cgm', 'Clarity calibration meter', 'Dexcom Clarity cgm'],
  },
  {
    name: 'LibreView',
    file: LIBRE_DAY,
    expected: ['01-22T00:05:00 88', '01-22T09:30:00 101', '01-22T12:05:00 140', '01-22T13:10:00 152'],
    counts: { rowsNotGlucose: 2, rowsSkipped: 1 },
    kinds: ['FreeStyle Libre cgm', 'FreeStyle Libre cgm', 'FreeStyle Libre cgm', 'Libre test strip meter'],
  },
])('a $name file', ({ name, file, expected, counts, kinds }) => {
  test.each([
    ['nothing changed', file],
    ['a byte-order mark and Windows line ends', `\ufeff${file.replaceAll('\n', '\r\n')}\r\n`],
    ['semicolons', file.replaceAll(',', ';')],
    ['tabs', file.replaceAll(',', '\t')],
    ['every cell quoted', eachCell(file, (cell) => `"${cell}"`)],
    ['stray spaces', eachCell(file, (cell) => ` ${cell} `)],
    ['small letters', file.toLowerCase()],
    ['title and blank rows', `sep=,\nMy data\n${file.replaceAll('\n', '\n\n,,,\n')}`],
    ['no empty cells at the ends of rows', file.replace(/,+$/gm, '')],
    ['translated headers', file.replaceAll('Glucose', 'Glukos').replace('Timestamp', 'Tidsstämpel')],
    ['full-width digits', file.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])],
    ['its lines in reverse', file.split('\n').reverse().join('\n')],
  ])('reads the same with %s', async (_, content) => {
    const plan = await preview(content);
    expect(listed(plan)).toEqual(expected);
    expect(plan).toMatchObject({ ...counts, rowsInvalid: 0, format: { name } });
  });

  test('tells sensor from meter, and stores nothing personal', async () => {
    const store = createMemoryHealthStore();
    await importInto(store, file);
    expect(store.records.glucose.map(({ source, kindHint }) => `${source} ${kindHint}`)).toEqual(kinds);
    expect(JSON.stringify(store.records)).not.toContain('PERSONAL');
  });
});

describe('Clarity', () => {
  const TIME = '2024-01-22T10:00:00';

  test.each([
    ['"5,5"', 99.088],
    ['Basso', 39],
    ['Lågt'.normalize('NFD'), 39],
    ['Hoch', 401],
  ])('in mmol/L, %s is %s mg/dL', async (value, mgdl) => {
    expect(await readings(clarity([egv(TIME, value)], 'mmol/l'))).toEqual([`01-22T10:00:00 ${mgdl}`]);
  });

  test.each([
    [egv(TIME, 'Tief'), 'Value “Tief” is not a plain number'],
    [calibration(TIME, 'Low'), 'Value “Low” is not a plain number'],
    [egv(TIME, '12,5'), 'Value “12,5” is split in two by its comma. Put quotes around it'],
    [egv('', 100), 'Time is empty'],
    [egv('2024-02-30T10:00:00', 100), 'Time “2024-02-30T10:00:00” is not a real date and time'],
    [egv('2024-01-22T10:61:00', 100), 'Time “2024-01-22T10:61:00” is not a real date and time'],
    [egv('03/04/2024 10:00', 100), 'Time “03/04/2024 10:00” is not written like 2025-01-15T06:01:10'],
    [egv('2999-01-22T10:00:00', 100), 'The time is in the future'],
  ])('%s is invalid', async (row, reason) => expect(await reasons(clarity([row]))).toEqual([reason]));

  test('a time that spring skips moves on an hour, and one with an offset keeps it', async () => {
    setTimeZone('Europe/Berlin');
    const times = ['01:55:00', '02:30:00', '03:35:00', '12:00:00-05:00'];
    expect(await readings(clarity(times.map((time, index) => egv(`2024-03-31T${time}`, 100 + index))))).toEqual([
      '03-31T00:55:00 100',
      '03-31T01:30:00 101',
      '03-31T01:35:00 102',
      '03-31T17:00:00 103',
    ]);
  });

  test("autumn's repeated hour goes by the row's own transmitter, or else is the first pass", async () => {
    setTimeZone('Europe/Berlin');
    const rows = [
      egv('2024-10-27T02:10:00', 103, 54_000),
      egv('2024-10-27T02:10:00', 100, '"50,400"'),
      egv('2024-10-27T02:20:00', 101, 54_600, 'another'),
      egv('2024-10-27T02:30:00', 102, ''),
      egv('2024-10-27T03:00:00', 104, 57_000),
    ];
    expect(await readings(clarity(rows))).toEqual([
      '10-27T00:10:00 100',
      '10-27T00:20:00 101',
      '10-27T00:30:00 102',
      '10-27T01:10:00 103',
      '10-27T02:00:00 104',
    ]);
  });
});

describe('LibreView', () => {
  const at = (times, options?) =>
    libre(
      times.map((time, index) => historic(time, 100 + index)),
      options,
    );

  test.each([
    '04-15-2024 12:05 AM',
    '15-04-2024 00:05',
    '4/15/24 0:05',
    '15.04.2024 00:05:00',
    '2024/04/15 00:05',
    '15/4/2024\u00a012:05 a. m.',
  ])('%s is five past midnight on 15 April', async (time) => {
    expect(await readings(at([time]))).toEqual(['04-15T00:05:00 100']);
  });

  test.each([
    ['a later day over 12', ['03-04-2024 08:00', '13-04-2024 08:00'], '12-12-2024 12:00', '04-03'],
    ["the export's own day", ['03-04-2024 08:00'], '11-25-2024 12:00 PM', '03-04'],
    ['no row after the export', ['03-04-2024 08:00'], '03-05-2024 12:00', null],
    ['no row after the export', ['02-11-2024 08:00'], '03-03-2024 12:00', '02-11'],
    ['a crossed midnight', ['03-04-2024 23:50', '03-05-2024 00:10'], '12-12-2024 12:00', '03-04'],
    ['a crossed midnight', ['03-04-2024 23:50', '03-05-2024 00:11'], '12-12-2024 12:00', null],
    ['a date that reads alike', ['05-05-2024 08:00'], '12-12-2024 12:00', '05-05'],
  ])('day and month by %s: %j, exported %s, begins on %s', async (_, times, exported, first) => {
    const reading = readings(at(times, { exported }));
    if (first) expect((await reading)[0].slice(0, 5)).toBe(first);
    else await expect(reading).rejects.toBeInstanceOf(DateOrderUnknown);
  });

  test('one date in the other order is invalid, and a file that is half and half is refused', async () => {
    const times = ['13-04-2024 08:00', '04-14-2024 08:00', '15-04-2024 08:00'];
    expect(await reasons(at(times))).toEqual(['Time “04-14-2024 08:00” has the month first, unlike the rest']);
    await expect(preview(at(times.slice(0, 2)))).rejects.toThrow('mixes day-first and month-first');
  });

  test("in autumn's repeated hour, a historic row just after another of its serial is the second pass", async () => {
    setTimeZone('America/New_York');
    const rows = [
      historic('11-03-2024 01:06 AM', 75),
      historic('11-03-2024 01:06 AM', 75),
      historic('11-03-2024 01:07 AM', 90, 'another'),
      historic('11-03-2024 01:21 AM', 76),
      historic('11-03-2024 01:23 AM', 77),
      libreRow('11-03-2024 01:22 AM', 1, 80),
    ];
    expect(await readings(libre(rows), 'monthFirst')).toEqual([
      '11-03T05:06:00 75',
      '11-03T05:07:00 90',
      '11-03T05:21:00 76',
      '11-03T05:22:00 80',
      '11-03T06:06:00 75',
      '11-03T06:23:00 77',
    ]);
  });

  test('a note is not glucose, whatever its quotes and lines, and swallows no reading', async () => {
    const notes = ['"Soup,\n\nat 12:30"', '"6 inch roll', '12" pizza', '"a "big" one"'];
    const rows = notes.flatMap((note, index) => [
      libreRow('22-01-2024 09:00', 6, note),
      historic(`22-01-2024 1${index}:00`, 99),
    ]);
    expect(await preview(libre(rows))).toMatchObject({ rowsNew: 4, rowsNotGlucose: 4, rowsInvalid: 0 });
  });

  test.each([
    [historic('22-01-2024 10:00', '4,8'), 'is split in two'],
    [historic('22-01-2024 10:00', ''), 'Value is empty'],
    [historic('30-02-2024 10:00', 5), 'Time “30-02-2024 10:00” is not a real time'],
    [historic('22-01-2024 13:00 PM', 5), 'is not a real time'],
    [historic('22-01-2024', 5), 'is not a real time'],
    [historic('22-01-2024 10:00', 5).replace(',0,', ',,'), 'Record type is empty'],
  ])('%s is invalid', async (row, reason) => {
    expect(await reasons(libre([row], { unit: 'mmol/L' }))).toEqual([expect.stringContaining(reason)]);
  });

  test.each([
    [
      'with a column deleted, so that ketones stand where strips belong',
      libre([], { unit: 'mmol/L' }).replace('a,b', 'b'),
    ],
    [
      "from Abbott's desktop program",
      'Name\nID\tTime\tType\tHistoric (mg/dL)\tScan (mg/dL)\n1\t2019/03/04 10:00\t0\t99\t',
    ],
  ])('a file %s is refused', (_, content) =>
    expect(preview(content)).rejects.toThrow('no header row that this app knows'),
  );
});

test.each([
  [CLARITY_DAY, clarity([egv('2024-01-23T10:00:00', 12)], 'mmol/L')],
  [LIBRE_DAY, libre([historic('01-23-2024 10:00 AM', 12)], { unit: 'mmol/L' })],
])('exports that were pasted together each keep their unit (%#)', async (first, second) => {
  const plan = await preview(`${first}\n${second}`);
  expect([listed(plan).at(-1), plan.rowsInvalid]).toEqual(['01-23T10:00:00 216.192', 0]);
});
