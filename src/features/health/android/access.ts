import * as Linking from 'expo-linking';
import { openHealthConnectSettings, requestPermission } from 'react-native-health-connect';
import type { HealthAccess } from '../health.types';
import { mapTypes, withoutStore } from '../permissions';
import { connect, readGrants, RECORD_NAMES, toRead, toWrite } from './client';
import { CALORIE_NAMES } from './energy';

const STORE_LISTING = 'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

export const readAccess = async (): Promise<HealthAccess> => {
  const availability = await connect();
  if (availability !== 'ready') return withoutStore(availability);
  const holds = await readGrants();
  return {
    availability,
    read: mapTypes((type) => (holds(toRead(RECORD_NAMES[type])) ? 'granted' : 'denied')),
    write: mapTypes((type) => (holds(toWrite(RECORD_NAMES[type])) ? 'granted' : 'denied')),
    // The library asks for this permission, but never reports it.
    history: 'unknown',
  };
};

export const requestAccess = async () => {
  const names = Object.values(RECORD_NAMES);
  if ((await connect()) === 'ready') {
    await requestPermission([
      ...names.map(toRead),
      ...names.map(toWrite),
      ...CALORIE_NAMES.map(toRead),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  }
  return readAccess();
};

// Opening Health Connect's own screen where there is none would crash the app.
export const openSettings = async () => {
  const availability = await connect();
  if (availability === 'ready') openHealthConnectSettings();
  else if (availability === 'needs-install') await Linking.openURL(STORE_LISTING);
  else await Linking.openSettings();
};
