import { readCsv } from '@/features/exchange/csv/reader';
import { PIECE_BYTES } from '@/lib/files/read-text';
import { csv, glucose, HEADER, preview, sensorRows, stamp, steps, TEN, workout } from './support';

const entriesOf = async (content) => (await preview(content)).groups.flat();

describe('a file as people save it', () => {
  const CLEAN = csv(
    'glucose,2024-01-22T11:00:00+01:00,2024-01-22T11:00:00+01:00,5.5,mmol/L,,Zoë',
    'steps,2024-01-22T11:00:00+01:00,2024-01-22T11:10:00+01:00,1896,count,,Watch',
    'workout,2024-01-22T11:00:00+01:00,2024-01-22T11:30:00+01:00,150.5,kcal,strength_training,Watch',
  );
  const MEANING = [
    { type: 'glucose', start: TEN, end: TEN, value: 99.088, workoutType: null, source: 'Zoë' },
    { type: 'steps', start: TEN, end: TEN + 600_000, value: 1896, workoutType: null, source: 'Watch' },
    {
      type: 'workout',
      start: TEN,
      end: TEN + 1_800_000,
      value: 150.5,
      workoutType: 'strength_training',
      source: 'Watch',
    },
  ];
  const eachRow = (change) =>
    CLEAN.split('\n')
      .map((line) => change(line.split(',')).join(','))
      .join('\n');
  const inUtc = (zone) => CLEAN.replaceAll('T11', 'T10').replaceAll('+01:00', zone);

  test.each([
    ['nothing changed', CLEAN],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['Windows line ends', `${CLEAN.replaceAll('\n', '\r\n')}\r\n`],
    ['old Mac line ends', `${CLEAN.replaceAll('\n', '\r')}\r`],
    ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('\nworkout', '\rworkout')],
    ['blank rows', `\n${CLEAN.replaceAll('\n', '\n\n,,,,,,\n  \n')}\n\n`],
    ['title rows', `sep=,\n"My data, "" 2024\nExported today\n\n${CLEAN}`],
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', CLEAN.replace(/(\d+)\.5/g, '"$1,5"')],
    ['a space between thousands', CLEAN.replace('1896', '1\u00a0896')],
    ['capitals', CLEAN.toUpperCase().replace('ZOË', 'Zoë').replaceAll('WATCH', 'Watch')],
    ['small letters in times', inUtc('z').replaceAll('T', 't')],
    ['spaces in names', CLEAN.replace('workout_type', 'Workout Type').replace('h_t', 'h T')],
    ['stray spaces', eachRow((cells) => cells.map((cell) => ` ${cell} `))],
    ['every cell quoted', eachRow((cells) => cells.map((cell) => `"${cell}"`))],
    ['a space before every quote', eachRow((cells) => cells.map((cell) => ` "${cell}"`))],
    ['reordered columns', eachRow((cells) => cells.reverse())],
    ['extra columns', eachRow((cells) => ['id', ...cells, 'note', ''])],
    ['a note of several lines', CLEAN.replace('source', 'source,note').replace('Zoë', 'Zoë,"Before\n\n""lunch"""')],
    ['a list in a note', CLEAN.replace('source', 'source,note').replace('Zoë', 'Zoë,"Ate\nrice, 2 eggs, tea, 1 fig"')],
    ['titles that are like rows', `Glucose,,,,,,\nExported,2024-01-23 09:00,Rows,3,,,\n${CLEAN}`],
    ['its header sorted in among the rows', CLEAN.split('\n').sort().join('\n')],
    ['Arabic digits', CLEAN.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).replaceAll('.', '٫')],
    ['a space for T', CLEAN.replaceAll('T', ' ')],
    ['Z', inUtc('Z')],
    ['+0100', CLEAN.replaceAll('+01:00', '+0100')],
    ['+01 after a space', CLEAN.replaceAll('+01:00', ' +01')],
    ['fractions of a second', CLEAN.replaceAll(':00+', ':00.000000+')],
    ['no seconds', CLEAN.replaceAll(':00+', '+')],
    ['an empty end on a glucose row', CLEAN.replace('2024-01-22T11:00:00+01:00,5.5', ',5.5')],
  ])('reads the same with %s', async (_, content) => {
    expect(await preview(content)).toMatchObject({ groups: MEANING.map((entry) => [entry]), rowsTotal: 3 });
  });
});

describe('a row', () => {
  const at = (time) => `glucose,${time},,100,mg/dL,,Sensor`;

  test.each([
    ['insulin,x,x,1,U,,Pen', 'Type “insulin” is not glucose, steps or workout'],
    [glucose(0, 1).replace('glucose', 'constructor'), 'Type “constructor” is not'],
    [at('2024-01-22T10:00:00'), 'Start “2024-01-22T10:00:00” has no offset'],
    [at('03/04/2026'), 'Start “03/04/2026” is not written like'],
    [at('45313.41667'), 'is not written like'],
    [at('2024-02-30T10:00:00Z'), 'is not a real date'],
    [at('2023-02-29T10:00:00Z'), 'is not a real date'],
    [at('2024-04-31T00:30:00+02:00'), 'is not a real date'],
    [at('2024-01-22T25:00:00Z'), 'is not a real date'],
    [at('2024-01-22T10:00:00+99:00'), 'is not a real date'],
    [at('0024-01-22T10:00:00Z'), 'is before 1970'],
    [at('2999-01-22T10:00:00Z'), 'is in the future'],
    [at(''), 'Start is empty'],
    [`steps,${stamp(0)},,5,count,,`, 'End is empty'],
    [`steps,${stamp(1)},${stamp(0)},5,count,,`, 'End is before start'],
    [`steps,${stamp(0)},${stamp(7 * 86_400 + 1)},5,count,,`, 'more than seven days'],
    [glucose(0, ''), 'Value is empty'],
    [glucose(0, 'High'), 'Value “High” is not a plain number'],
    [glucose(0, '0x64'), 'is not a plain number'],
    [glucose(0, 100, 'g/L'), 'Unit “g/L” is not mg/dL or mmol/L'],
    [glucose(0, 100, ''), 'Unit is empty'],
    [glucose(0, 9.99), 'outside 10–700'],
    [glucose(0, 700.01), 'outside 10–700'],
    [glucose(0, 38.9, 'mmol/L'), 'outside 10–700'],
    [glucose(0, '5,6', 'mmol/L'), 'more cells than the header'],
    [steps(0, -1), 'outside 0 to a million'],
    [steps(0, 1_000_001), 'outside 0 to a million'],
    [steps(0, 12.5), 'not a whole number'],
    [steps(0, '"2,000"'), 'Value “2,000” is ambiguous. If it means 2000, write that'],
    [steps(0, '2.000'), 'Value “2.000” is ambiguous'],
    [workout(0, '"1,234"'), 'is ambiguous'],
    [workout(0, -5), 'outside 0–50,000 kcal'],
    [workout(0, 600).replace('kcal', 'kJ'), 'Unit “kJ” is not kcal'],
    [`steps,${stamp(0)},${stamp(60)},12`, 'too few cells'],
  ])('%s is invalid', async (row, reason) => {
    expect(await preview(csv(row))).toMatchObject({
      rowsNew: 0,
      rowsInvalid: 1,
      problems: [{ line: 2, reason: expect.stringContaining(reason) }],
    });
  });

  test.each([
    [glucose(0, 10), { value: 10 }],
    [glucose(0, 700), { value: 700 }],
    [glucose(0, 38.8, 'mmol/L'), { value: 699.0208 }],
    [glucose(0, '"5,550"', 'mmol/L'), { value: 99.9888 }],
    [at('2024-02-29T23:30:00-05:00'), { start: Date.UTC(2024, 2, 1, 4, 30) }],
    [at('2024-01-22T10:00:00.25Z'), { start: TEN + 250 }],
    [steps(0, 1_000_000), { value: 1_000_000 }],
    [steps(0, '12.0'), { value: 12 }],
    [`steps,${stamp(0)},${stamp(0)},20,count`, { end: TEN, source: '' }],
    [`steps,${stamp(0)},${stamp(7 * 86_400)},5,count,,`, { value: 5 }],
    [workout(0, ''), { value: null }],
    [workout(0, 1.234), { value: 1.234 }],
  ])('%s is valid', async (row, fields) => {
    expect(await entriesOf(csv(row))).toMatchObject([fields]);
  });

  test('steps for the whole of today may end in the future', async () => {
    const [start, end] = [-1, 1].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
    expect(await entriesOf(csv(`steps,${start},${end},9000,count,,`))).toMatchObject([{ end: Date.parse(end) }]);
  });

  test('an unknown workout type is kept as other, and counted', async () => {
    const plan = await preview(csv(workout(0, 1, 'quidditch'), workout(1, 1, 'Other'), workout(2, 1, '')));
    expect(plan.groups[0].map(({ workoutType }) => workoutType)).toEqual(['other', 'other', 'other']);
    expect(plan.unknownWorkouts).toBe(1);
  });

  test('the first ten invalid rows are listed by their line in the file', async () => {
    const plan = await preview(`Title\n\n${HEADER},note\n${glucose(0, 100)},"a\nb"\n\n${'bad\n'.repeat(12)}`);
    expect(plan.rowsInvalid).toBe(12);
    expect(plan.problems.map(({ line }) => line)).toEqual([7, 8, 9, 10, 11, 12, 13, 14, 15, 16]);
  });
});

describe('a stray quote', () => {
  const rows = sensorRows(5);

  test('spoils its own row alone', async () => {
    const plan = await preview(csv(...rows.with(1, rows[1].replace('Sensor', '"Sensor'))));
    expect(plan).toMatchObject({ rowsNew: 4, problems: [{ line: 3, reason: expect.stringContaining('quote') }] });
  });

  test('swallows no rows, even when a later one closes it', async () => {
    const plan = await preview(csv(...rows.with(0, rows[0].replace('Sensor', '"Sensor')).with(3, `${rows[3]}"`)));
    expect(plan).toMatchObject({ rowsTotal: 5, rowsNew: 4, rowsInvalid: 1 });
  });
});

test('text reads the same wherever its pieces part', async () => {
  const head = `Title\r\n${HEADER},note\r\n${' '.repeat(70_000)}\n`;
  const rest = `\n${glucose(0, 100)},"é\r\nb"\r\n\r\n"bad\r${steps(0, 5)}\r\nworse\r`;
  for (let before = 0; before <= rest.length + 1; before++) {
    const plan = await preview(head.padEnd(PIECE_BYTES - before) + rest);
    expect(plan).toMatchObject({ rowsTotal: 4, rowsNew: 2, problems: [{ line: 8 }, { line: 10 }] });
  }
});

test('a long sheet reads the same once sorted, invalid rows too', async () => {
  const rows = [...sensorRows(4000), glucose(0, 1).replace('glucose', 'insulin'), steps(0, 5), workout(0, 90)];
  const sorted = await preview([HEADER, ...rows].sort().join('\n'));
  expect(sorted).toMatchObject({ rowsNew: 4002, rowsInvalid: 1, problems: [{ line: 4001 }] });
});

describe('a value with a comma', () => {
  const front = `glucose,${stamp(0)},,mmol/L,`;

  test.each([
    ['value,source', '3,9,'],
    ['source,value,', 'Meter,3,9'],
    ['source,value,note', 'Meter,3,9,'],
    ['value,source', '٣,٩,'],
  ])('is invalid unquoted, in the columns %s as %s', async (columns, cells) => {
    const { problems } = await preview(`type,start,end,unit,workout_type,${columns}\n${front},${cells}`);
    expect(problems).toEqual([{ line: 2, reason: expect.stringMatching(/^Value “.,.” is split in two by its comma/) }]);
  });

  test('is not suspected where a number has a column of its own', async () => {
    const file = `type,start,end,unit,workout_type,value,source\n${front},4,9`;
    expect(await entriesOf(file)).toMatchObject([{ value: 72.064, source: '9' }]);
  });
});

describe('energy with three decimals', () => {
  const fileWith = (separator, kcal, mmol) =>
    csv(workout(0, 'KCAL'), glucose(0, 'MMOL', 'mmol/L'))
      .replaceAll(',', separator)
      .replace('KCAL', kcal)
      .replace('MMOL', mmol);

  test.each([
    [';', '42,375', '5'],
    [';', '42.375', '5.5'],
    ['\t', '42,375', '5,5'],
    ['\t', '42.375', '5'],
    [',', '"42,375"', '"5,5"'],
    [';', '42.3750', '5'],
  ])('between %j, %s beside a glucose of %s is a decimal', async (...cells) => {
    expect((await entriesOf(fileWith(...cells)))[1].value).toBe(42.375);
  });

  test.each([
    [';', '42.375', '5,5'],
    [';', '42.375', '5'],
    ['\t', '42,375', '5.5'],
    [',', '"42,375"', '5'],
  ])('between %j, %s beside a glucose of %s is ambiguous', async (...cells) => {
    const [{ reason }] = (await preview(fileWith(...cells))).problems;
    expect(reason).toMatch(/If it means 42375, write that; if it is a decimal, write 42[.,]3750$/);
  });
});

describe('a whole file is refused', () => {
  test.each([
    ['with no bytes', '', 'The file is empty.'],
    ['with blank lines alone', '\ufeff\r\n \r\n', 'The file is empty.'],
    ['with a header alone', `${HEADER}\n`, 'no rows'],
    ['without a header', sensorRows(3).join('\n'), 'no header row'],
    ["in another app's format", 'Index,Timestamp,Event Type,Glucose Value (mg/dL)\n1,x,EGV,100', 'no header row'],
    ['as one endless line', '{"a":1},'.repeat(50_000), 'no header row'],
    ['with an endless row', csv('x'.repeat(300_000)), 'Line 2 is too long'],
    ['with a column missing', csv(glucose(0, 100)).replace('unit,', ''), 'lacks unit'],
    ['with a column twice', `${HEADER},Value\n${glucose(0, 100)},5`, 'two “value” columns'],
    ['in Latin-1', Buffer.from(csv(`${glucose(0, 100)} de Zoë.`), 'latin1'), 'not UTF-8'],
    ['in UTF-16', Buffer.from(`\ufeff${csv(glucose(0, 100))}`, 'utf16le'), 'not UTF-8'],
    ['when cut off inside a character', Buffer.from(csv(`${glucose(0, 100)}ë`)).subarray(0, -1), 'not UTF-8'],
  ])('%s', (_, content, cause) => expect(preview(content)).rejects.toThrow(cause));

  test('over 50 MB, unread; and when foreign, after its first piece', async () => {
    const read = jest.fn(async (_, length) => Buffer.alloc(length, 'a,b\n'));
    const open = (size) => readCsv({ name: 'big.csv', size, read }, { now: TEN }, async () => {});
    await expect(open(50 * 1024 * 1024 + 1)).rejects.toThrow('over 50 MB');
    expect(read).not.toHaveBeenCalled();
    await expect(open(50 * 1024 * 1024)).rejects.toThrow('no header row');
    expect(read).toHaveBeenCalledTimes(1);
  });
});
