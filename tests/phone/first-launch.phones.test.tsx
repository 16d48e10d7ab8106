import { healthConnect } from '../health/fakes/health-connect';
import { healthKit } from '../health/fakes/healthkit';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState, Platform } from 'react-native';
import { MINUTE } from '@/lib/time/span';
import { GlucoseApp } from '../../app/GlucoseApp';

// The whole app, through the real adapter and library, down to a fake of the native module.

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

const MIDNIGHT = new Date().setUTCHours(0, 0, 0, 0);
const PATIENT = { timeout: 20_000 };

const phone = {
  ios: {
    native: healthKit,
    addReading: (time, value) => healthKit.add('BloodGlucose', time, { value }),
    settingsOpened: () => Linking.openSettings.mock.calls.length,
    allowGlucose: () => (healthKit.refuses = (permission) => permission !== 'read BloodGlucose'),
    failReads: (locked) => (healthKit.locked = locked),
    removeStore: () => (healthKit.available = false),
    refusal: /Either Apple Health holds no glucose yet, or this app is not allowed/,
  },
  android: {
    native: healthConnect,
    addReading: (time, mgdl) => healthConnect.add('BloodGlucose', time, { mgdl }),
    settingsOpened: () => healthConnect.settingsOpened,
    allowGlucose: () => healthConnect.granted.add('read BloodGlucose'),
    failReads: (spent) => (healthConnect.quota = spent ? 0 : Infinity),
    removeStore: () => (healthConnect.sdkStatus = 1),
    refusal: /not allowed to read glucose from Health Connect/,
  },
}[Platform.OS];

const appStateListeners = new Set();
const returnToApp = () => act(async () => appStateListeners.forEach((listener) => listener('active')));

const launch = async () => {
  render(<GlucoseApp />);
  const button = await screen.findByTestId('onboarding-continue', {}, PATIENT);
  expect(screen.getByText(/not a medical device/)).toBeVisible();
  fireEvent.press(button);
  await screen.findByTestId('period-title', {}, PATIENT);
};

const expectCurve = async () => {
  expect(await screen.findAllByTestId('curve-run', { includeHiddenElements: true }, PATIENT)).toHaveLength(1);
  expect(screen.getByTestId('stat-average', { includeHiddenElements: true })).toHaveTextContent('120');
  expect(screen.queryByTestId('access-state')).toBeNull();
};

beforeEach(() => {
  jest.useFakeTimers({ now: MIDNIGHT + 12 * 60 * MINUTE, advanceTimers: true });
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  phone.native.reset();
  [100, 110, 120, 130, 140].forEach((mgdl, index) => phone.addReading(MIDNIGHT + (480 + 5 * index) * MINUTE, mgdl));
});

test('onboarding leads to a timeline drawn from the health store', async () => {
  await launch();
  await expectCurve();
});

test('Acceptance 1: denied access shows the access state, whose button opens the system settings', async () => {
  phone.native.refuses = () => true;
  await launch();
  expect(await screen.findByTestId('access-state', {}, PATIENT)).toHaveTextContent(phone.refusal);
  expect(screen.queryByTestId('curve-run', { includeHiddenElements: true })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  await waitFor(() => expect(phone.settingsOpened()).toBe(1));
});

test('access that is allowed in the settings draws the curve on return', async () => {
  phone.native.refuses = () => true;
  await launch();
  await screen.findByTestId('access-state', {}, PATIENT);
  phone.allowGlucose();
  await returnToApp();
  await expectCurve();
});

test('refusing steps, workouts and every write leaves the curve', async () => {
  phone.native.refuses = (permission) => permission !== 'read BloodGlucose';
  await launch();
  await expectCurve();
});

test('a failed read offers Retry, and is never shown as no data', async () => {
  phone.failReads(true);
  await launch();
  await screen.findByText('Glucose could not be read', {}, PATIENT);
  expect(screen.queryByText(/No glucose/)).toBeNull();
  phone.failReads(false);
  fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);
  await expectCurve();
});

test('a device without a health store says so', async () => {
  phone.removeStore();
  await launch();
  expect(await screen.findByText('No health store on this device', {}, PATIENT)).toBeVisible();
});

if (Platform.OS === 'android') {
  test('a missing Health Connect is fetched, then asked for access', async () => {
    healthConnect.sdkStatus = 2;
    await launch();
    fireEvent.press(await screen.findByRole('button', { name: 'Get Health Connect' }, PATIENT));
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^market:/)));
    healthConnect.sdkStatus = 3;
    await returnToApp();
    fireEvent.press(await screen.findByRole('button', { name: 'Ask again' }, PATIENT));
    await expectCurve();
  });
}
