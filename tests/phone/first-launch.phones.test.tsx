import { figure, install, launch, marks, NOW, press, pressButton, returnToApp, today } from './support/app';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { openHealthStore } from '@/features/health/health.platform';
import { DAY, MINUTE } from '@/lib/time/span';
import { health } from './support/health';
import { phoneFaults } from './support/phone-faults';

const WORDS = {
  ios: { refusal: /Either Apple Health holds no glucose yet, or this app is not allowed/, history: /full history/ },
  android: { refusal: /not allowed to read glucose from Health Connect/, history: /allow past data/ },
}[Platform.OS];

const expectCurve = () => {
  expect(marks('curve-run')).toHaveLength(1);
  expect(figure('average')).toHaveTextContent('120');
  expect(screen.queryByTestId('access-state')).not.toBeOnTheScreen();
};

beforeEach(() => {
  [100, 110, 120, 130, 140].forEach((mgdl, index) => health.addReading(today('08:00') + 5 * index * MINUTE, mgdl));
});

test('onboarding leads to a timeline drawn from the health store', async () => {
  await install();
  expect(screen.getByText(/not a medical device/)).toBeVisible();
  await press('onboarding-continue');
  expectCurve();
});

test('Acceptance 1: denied access shows the access state, which leads to the settings and back to a curve', async () => {
  health.native.refuses = () => true;
  await launch();
  expect(screen.getByTestId('access-state')).toHaveTextContent(WORDS.refusal);
  expect(marks('curve-run')).toHaveLength(0);
  expect(phoneFaults()).toEqual([]);
  await pressButton('Open settings');
  expect(health.settingsOpened()).toBe(1);
  health.allowGlucose();
  await returnToApp();
  expectCurve();
});

test('refusing steps, workouts and every write leaves the curve', async () => {
  health.native.refuses = (permission) => permission !== 'read BloodGlucose';
  await launch();
  expectCurve();
});

test('a locked phone or a spent quota offers Retry, and is never shown as no data', async () => {
  health.failReads(true);
  await launch();
  expect(screen.getByText('Glucose could not be read')).toBeVisible();
  expect(screen.queryByText(/No glucose/)).not.toBeOnTheScreen();
  expect(phoneFaults()).toEqual([]);
  health.failReads(false);
  await pressButton('Retry');
  expectCurve();
});

test('"Go to the latest" passes over a reading dated in the future', async () => {
  health.native.reset();
  health.addReading(NOW - 45 * DAY, 100);
  health.addReading(NOW - 40 * DAY, 111);
  health.addReading(NOW + 400 * DAY, 222);
  await launch();
  await press('go-to-latest');
  expect(figure('average')).toHaveTextContent('111');
});

test('a device without a health store says so', async () => {
  health.removeStore();
  await launch();
  expect(screen.getByText('No health store on this device')).toBeVisible();
});

describe('where history can be limited', () => {
  const IN_NOVEMBER = NOW - 70 * DAY;
  const hint = () => screen.queryByTestId('history-hint');
  const goToDecember = async () => {
    await press('view-month');
    await press('period-previous');
    expect(screen.getByText('No glucose data in this period.')).toBeVisible();
  };
  beforeEach(() => health.shareHistory(false));

  test('an empty old period says so, until an older reading proves it to be empty', async () => {
    health.addReading(IN_NOVEMBER, 150);
    await launch();
    await press('period-previous');
    expect(hint()).not.toBeOnTheScreen();
    await goToDecember();
    expect(hint()).toHaveTextContent(WORDS.history);
    expect(screen.getByText('Past data may not be allowed: see below.')).toBeVisible();
    await pressButton('Open settings');
    expect(health.settingsOpened()).toBe(1);

    health.shareHistory(true);
    await returnToApp();
    expect(hint()).not.toBeOnTheScreen();
    await press('period-previous');
    expect(figure('average')).toHaveTextContent('150');
  });

  test('an older reading that this app imported proves nothing', async () => {
    const store = await openHealthStore();
    await store.requestAccess();
    await store.writeBatch([{ type: 'glucose', time: IN_NOVEMBER, mgdl: 150, source: 'Meter' }]);
    await launch();
    await goToDecember();
    expect(hint()).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('iOS before 27 gives no hint', async () => {
      health.native.iosVersion = '26.4';
      await launch();
      await goToDecember();
      expect(hint()).not.toBeOnTheScreen();
    });
  }
});

if (Platform.OS === 'android') {
  test('a missing Health Connect is fetched, then asked for access', async () => {
    health.native.sdkStatus = 2;
    await launch();
    await pressButton('Get Health Connect');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^market:/));
    health.native.sdkStatus = 3;
    await returnToApp();
    await pressButton('Ask again');
    expectCurve();
  });

  test('a step record of no length and unreadable calories leave the steps and the workout on screen', async () => {
    health.addSteps(today('08:00'), today('08:30'), 4321);
    health.addSteps(today('08:40'), today('08:40'), 5);
    health.addRun(today('08:00'), today('08:30'));
    health.native.broken = ['readRecords ActiveCaloriesBurned'];
    await launch();
    expect(screen.getByText(/4,321/)).toBeVisible();
    expect(marks('workout-band')).toHaveLength(1);
  });
}
