import { Platform } from 'react-native';
import type { HealthAccess } from '../health.types';
import { mapTypes, withoutStore } from '../permissions';
import { callHealthKit } from './bridge';

const TYPE_NAMES = { glucose: 'BloodGlucose', steps: 'StepCount', workout: 'Workout', carbs: 'Carbohydrates' };

const STATUS = { neverAsked: 0, granted: 2 };

/** From iOS 27 a person can share recent data alone, and the library cannot ask whether they did. */
export const canLimitHistory = () => parseInt(String(Platform.Version), 10) >= 27;

// One type to a call, because the module passes a list through a set and answers in any order.
const writeStatus = async (name: string) =>
  (await callHealthKit('getAuthStatus', { permissions: { read: [], write: [name] } })).permissions.write[0];

export const readAccess = async (): Promise<HealthAccess> => {
  if (!(await callHealthKit('isAvailable'))) return withoutStore('unavailable');
  const statuses = Object.fromEntries(
    await Promise.all(Object.entries(TYPE_NAMES).map(async ([type, name]) => [type, await writeStatus(name)] as const)),
  );
  return {
    availability: 'ready',
    // iOS hides whether a read was refused. Only one that was never asked for is known to fail.
    read: mapTypes((type) => (statuses[type] === STATUS.neverAsked ? 'denied' : 'unknown')),
    write: mapTypes((type) => (statuses[type] === STATUS.granted ? 'granted' : 'denied')),
    history: canLimitHistory() ? 'unknown' : 'granted',
  };
};

export const requestAccess = async () => {
  const names = Object.values(TYPE_NAMES);
  if (await callHealthKit('isAvailable')) {
    await callHealthKit('initHealthKit', { permissions: { read: names, write: names } });
  }
  return readAccess();
};
