import { healthConnect, HISTORY } from '../../health/fakes/health-connect';
import { healthKit } from '../../health/fakes/healthkit';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

/** The health store of the phone under test, as other apps and the person's settings change it. */
export const health = {
  ios: {
    native: healthKit,
    addReading: (time, value) => healthKit.add('BloodGlucose', time, { value }),
    addSteps: (start, end, value) => healthKit.add('StepCount', start, { end, value }),
    addRun: (start, end) => healthKit.add('Workout', start, { end, activity: 'Running' }),
    settingsOpened: () => Linking.openSettings.mock.calls.length,
    allowGlucose: () => (healthKit.refuses = (permission) => permission !== 'read BloodGlucose'),
    shareHistory: (all) => void Object.assign(healthKit, { iosVersion: '27.0', recentOnly: !all }),
    failReads: (locked) => (healthKit.locked = locked),
    removeStore: () => (healthKit.available = false),
  },
  android: {
    native: healthConnect,
    addReading: (time, mgdl) => healthConnect.add('BloodGlucose', time, { mgdl }),
    addSteps: (start, end, count) => healthConnect.add('Steps', start, { end, count }),
    addRun: (start, end) => healthConnect.add('ExerciseSession', start, { end, exerciseType: 56 }),
    settingsOpened: () => healthConnect.settingsOpened,
    allowGlucose: () => healthConnect.granted.add('read BloodGlucose'),
    shareHistory(all) {
      if (all) healthConnect.granted.add(HISTORY);
      else healthConnect.refuses = (permission) => permission === HISTORY;
    },
    failReads: (spent) => (healthConnect.quota = spent ? 0 : Infinity),
    removeStore: () => (healthConnect.sdkStatus = 1),
  },
}[Platform.OS];
