import { launch, press, rest, returnToApp } from '../phone/support/app';
import { act, screen } from '@testing-library/react-native';
import nativeKeepAwake from '../../node_modules/expo-keep-awake/src/ExpoKeepAwake';
import { Platform } from 'react-native';
import { openHealthStore } from '@/features/health/health.platform';
import { createDraftFile } from '@/lib/files/draft-file';
import { pickFile } from '@/lib/files/pick-file';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import { health } from '../phone/support/health';
import { csv, entriesIn, exportFrom, fileOf, glucose, importInto, sensorRows, steps, TEN } from './support';
import { calibration, clarity } from './vendor-files';

jest.mock('@/lib/files/pick-file', () => ({ pickFile: jest.fn() }));
jest.mock('@/lib/files/draft-file', () => ({ createDraftFile: jest.fn() }));
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => {
  const tags = new Set();
  return { tags, activate: (tag) => tags.add(tag), deactivate: (tag) => tags.delete(tag) };
});

const held = () => (health.native.samples ?? health.native.records).length;

const keepsAwake = () => nativeKeepAwake.tags.size > 0;

const openExchange = async () => {
  await launch();
  await press('open-exchange');
};

const pick = (content) => {
  pickFile.mockResolvedValueOnce(fileOf(content));
  return press('import-pick');
};

const newPhone = async () => {
  health.native.reset();
  const store = await openHealthStore();
  await store.requestAccess();
  return store;
};

const onlyOn = (platform, name, run) => Platform.OS === platform && test(name, run);

test('a type that the store shows none of is left out until the person says that it has none', async () => {
  await openExchange();
  await pick(csv(...sensorRows(3), steps(0, 50)));
  expect(screen.getByTestId('import-confirm')).toBeDisabled();
  await press('import-has-none-glucose');
  expect(screen.getByTestId('import-new')).toHaveTextContent('3');
  await press('import-confirm');
  expect(screen.getByText('Steps: 1 row left out.')).toBeOnTheScreen();
  expect(held()).toBe(3);
});

onlyOn(
  'ios',
  'with reading off and writing on nothing doubles, and allowing it shows the rows as existing',
  async () => {
    health.native.refuses = (permission) => permission.startsWith('read');
    health.addReading(TEN, 100);
    await openExchange();
    for (let turn = 0; turn < 2; turn++) {
      await pick(csv(glucose(0, 100)));
      await press('import-confirm');
    }
    expect(held()).toBe(1);
    health.allowGlucose();
    await returnToApp();
    expect(screen.getByTestId('import-existing')).toHaveTextContent('1');
  },
);

onlyOn(
  'android',
  'an import and an export wait out a quota with the screen awake, and go on by themselves',
  async () => {
    const waitOut = async () => {
      await act(() => jest.advanceTimersByTimeAsync(3 * MINUTE));
      expect(screen.getByTestId('job-waiting')).toHaveTextContent(/Waiting for the health store/);
      expect(keepsAwake()).toBe(true);
      health.native.quota = Infinity;
      await act(() => jest.advanceTimersByTimeAsync(MINUTE));
      await rest();
      expect(keepsAwake()).toBe(false);
    };
    let text = '';
    createDraftFile.mockReturnValue({ append: (piece) => (text += piece), finish: (name) => ({ name, share() {} }) });
    health.addReading(TEN - HOUR, 100);
    await openExchange();
    await pick(csv(...sensorRows(600)));
    health.native.quota = 1;
    await press('import-confirm');
    expect(held()).toBe(501);
    await waitOut();
    expect(screen.getByTestId('import-result')).toHaveTextContent(/600 rows added/);

    health.native.quota = 6;
    await press('export-run');
    await waitOut();
    expect(text.match(/^glucose/gm)).toHaveLength(601);
  },
);

onlyOn('android', 'Cancel ends a wait at once, and says how far the import got', async () => {
  health.addReading(TEN - HOUR, 100);
  await openExchange();
  await pick(csv(...sensorRows(600)));
  health.native.quota = 1;
  await press('import-confirm');
  await press('import-cancel');
  expect(screen.getByTestId('import-error')).toHaveTextContent(/You cancelled it. Written so far: 500 of 600 rows/);
  expect(keepsAwake()).toBe(false);
});

test("26-hour records move to a new phone whole, and calibrations at a sensor's pace stay a meter's", async () => {
  const first = await newPhone();
  health.addSteps(TEN, TEN + 26 * HOUR, 9000);
  health.addRun(TEN, TEN + 26 * HOUR);
  await importInto(first, clarity([0, 5, 10, 15].map((minute) => calibration(`2024-01-22T10:${minute + 10}:00`, 90))));
  const [entries, { files }] = [await entriesIn(first), await exportFrom(first)];

  const second = await newPhone();
  expect(await importInto(second, files[0].text)).toMatchObject({ rowsWritten: 6 });
  expect(await entriesIn(second)).toEqual(entries);
  const readings = await second.query('glucose', TEN, TEN + HOUR);
  expect(readings.map(({ kindHint }) => kindHint)).toEqual(Array(4).fill('meter'));
});

test('an export says that past data may be withheld, unless an older reading shows that its dates are not', async () => {
  createDraftFile.mockReturnValue({ append() {}, finish: (name) => ({ name, share() {} }) });
  health.shareHistory(true);
  health.addReading(TEN - 60 * DAY, 100);
  health.addReading(TEN, 100);
  await openExchange();
  await press('export-run');
  expect(screen.getByTestId('history-hint')).toHaveTextContent(/only recent data/);
  await press('export-range');
  await press('export-run');
  expect(screen.getByTestId('export-result')).toHaveTextContent(/Exported 1 row/);
  expect(screen.queryByTestId('history-hint')).toBeNull();
});
