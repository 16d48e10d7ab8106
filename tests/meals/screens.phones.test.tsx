import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { openPreferences } from '@/lib/preferences';
import { phone } from '../photos/fake-media-library';
import { MealScreens } from './screens';
import { content, fillStorageOnce, NOON, openDevice } from './support';

// Jest has no layout, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

configure({ asyncUtilTimeout: 20_000 });

const BANNER = 'Carbs not saved to Health — check permissions';

let device;
beforeEach(async () => {
  phone.reset();
  AppState.addEventListener.mockClear();
  device = await openDevice();
});

const open = async (name, params) => {
  const navigation = createNavigationContainerRef();
  const preferences = await openPreferences(device.database);
  render(<MealScreens home="Timeline" {...{ device, preferences, navigation }} />);
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  act(() => navigation.navigate(name, params));
};

const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));
const type = async (testID, text) => fireEvent.changeText(await screen.findByTestId(testID), text);
const gone = (testID) => waitFor(() => expect(screen.queryByTestId(testID)).not.toBeOnTheScreen());
const returnToApp = () => act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('active')));

const chooseTime = async (testID, time) => {
  if (Platform.OS === 'android') {
    const dialogs = DateTimePickerAndroid.open;
    dialogs.mockClear().mockImplementation(({ onValueChange }) => onValueChange({}, new Date(time)));
    await press(testID);
    expect(dialogs.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
  } else {
    await press(testID);
    fireEvent(screen.getByTestId(testID), 'change', { nativeEvent: { timestamp: time } });
  }
};

test('with photos and carbs both refused, the meal saves, and the banner stays until Health takes them', async () => {
  phone.access = 'denied';
  device.health.refuseWrites = true;
  device.health.records.glucose.push({ id: 'r1', time: NOON, mgdl: 135.4, source: 'Sensor' });
  await open('MealEditor', { time: NOON, readingId: 'r1' });
  await screen.findByText('135 mg/dL');
  expect(screen.getByTestId('meal-reading')).toHaveTextContent('135 mg/dLReading of Mon 22 Jan 2024, 12:00');
  await screen.findByText(/Photo access is off/);
  await type('meal-note', 'Lunch');
  await type('meal-carbs', '45');
  await press('meal-save');
  await screen.findByText(BANNER);
  expect(await device.entries()).toMatchObject([content({ readingId: 'r1' })]);

  device.health.refuseWrites = false;
  await returnToApp();
  await gone('carbs-notice');
  expect(device.health.carbs).toMatchObject([{ time: NOON, grams: 45 }]);
});

test('a failed save names a full device but no raw error, keeps what was typed, and can be tried again', async () => {
  await open('MealEditor', { time: NOON });
  await press('meal-save');
  await screen.findByText('Not saved. Add a photo, a note or carbs.');
  await type('meal-note', 'Lunch');
  fillStorageOnce(device);
  await press('meal-save');
  await screen.findByText(/^The meal was not saved.*storage is full.*is safe.*Free some space/);
  device.engine.runAsync.mockRejectedValueOnce(new Error('Error code 10: disk I/O error'));
  await press('meal-save');
  expect(await screen.findByText(/^The meal was not saved.*is safe. Try again/)).not.toHaveTextContent(/code 10/);
  await press('meal-save');
  await gone('meal-save');
  expect(await device.entries()).toMatchObject([{ note: 'Lunch' }]);
});

test('a stored meal shows the reading at its time, though the reading ids have changed', async () => {
  await device.health.writeBatch(
    [0, 1].map((step) => ({ type: 'glucose', time: NOON + step * 300_000, mgdl: 100 + step, source: 'Sensor' })),
  );
  await device.service.save('lunch', content({ readingId: device.health.records.glucose[1].id }));
  await open('MealEditor', { mealId: 'lunch' });
  await screen.findByText('100 mg/dL');
});

test("the editor's reading is the timeline's: never one that is left out, and a sensor's limit reads as one", async () => {
  await device.health.writeBatch([
    { type: 'glucose', time: NOON, mgdl: 4.7, source: 'Logbook' },
    { type: 'glucose', time: NOON + 15 * 60_000, mgdl: 39, source: 'Dexcom G7' },
  ]);
  await open('MealEditor', { time: NOON });
  await screen.findByText('<40 mg/dL');
});

test('access is asked for from the editor, and then a suggested photo is stored as a reference', async () => {
  const id = phone.add(NOON + 60_000);
  phone.access = 'undetermined';
  await open('MealEditor', { time: NOON });
  fireEvent.press(await screen.findByText('Allow'));
  await press('photo-option');
  await press('meal-save');
  await gone('meal-save');
  expect(await device.entries()).toMatchObject([{ time: NOON, photoAssetId: id, photoTakenAt: NOON + 60_000 }]);
});

test("bulk add works through the app's own grid, once limited access is widened", async () => {
  const ids = [phone.add(NOON), phone.add(null, { selected: false })];
  phone.access = 'limited';
  await open('Gallery');
  await press('open-bulk-add');
  await press('bulk-choose');
  await press('photo-option');
  fireEvent.press(screen.getAllByText('Select more').at(-1));
  fireEvent.press(await screen.findByLabelText('Undated photo'));
  await press('photo-grid-confirm');
  await screen.findByText('Needs time');
  await chooseTime('bulk-time', NOON - 3_600_000);
  await press('bulk-confirm');
  await gone('bulk-choose');
  await waitFor(() => expect(screen.getAllByTestId('photo').map(({ props }) => props.source[0].uri)).toEqual(ids));
  expect(screen.getAllByTestId('gallery-meal')[1]).toHaveTextContent('11:00');
});

test("another device's undated photo shows the placeholder, though its id is in use here", async () => {
  await device.service.save('lunch', content({ photoAssetId: phone.add(null) }));
  await open('MealEditor', { mealId: 'lunch' });
  await screen.findByText('Photo not on this device');
  expect(screen.getByTestId('meal-note')).toHaveDisplayValue('Lunch');
  expect(screen.getByTestId('meal-carbs')).toHaveDisplayValue('45');
});

test.each([
  ['denied', 'Photo access is off'],
  ['limited', 'Photo access is limited'],
])('with photo access %s, the placeholder says so', async (access, words) => {
  const photoAssetId = phone.add(NOON, { selected: false });
  phone.access = access;
  await device.service.save('lunch', content({ photoAssetId, photoTakenAt: NOON }));
  await open('Gallery');
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
