import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';
import { messageOf } from '@/lib/errors';
import { HealthFailure, PermissionDenied, QuotaReached, unexplainedFailure } from '../health.errors';
import type { HealthAccess } from '../health.types';

export const RECORD_NAMES = {
  glucose: 'BloodGlucose',
  steps: 'Steps',
  workout: 'ExerciseSession',
  carbs: 'Nutrition',
} as const;

export const toRead = (recordType: Permission['recordType']): Permission => ({ accessType: 'read', recordType });

export const toWrite = (recordType: Permission['recordType']): Permission => ({ accessType: 'write', recordType });

/** Asked before every call, because Health Connect can be installed, updated or removed while the app runs. */
export const connect = async (): Promise<HealthAccess['availability']> => {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'needs-install';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  await initialize();
  return 'ready';
};

/** Gives a test of whether a permission is held now. */
export const readGrants = async () => {
  const granted = await getGrantedPermissions();
  return (wanted: Permission) =>
    granted.some(({ accessType, recordType }) => accessType === wanted.accessType && recordType === wanted.recordType);
};

const toFailure = async (error: unknown, needed: Permission) => {
  // The quota error has no code of its own.
  if (/quota|rate limit/i.test(messageOf(error))) return new QuotaReached();
  if ((error as { code?: string }).code !== 'PERMISSION_ERROR') return unexplainedFailure(error);
  // A call from the background fails with the same code, and must not pass for a refusal, which reads as empty.
  return (await readGrants())(needed)
    ? new HealthFailure('Health Connect answers only while this app is on screen. Try again.')
    : new PermissionDenied();
};

export const callHealthConnect = async <Result>(needed: Permission, call: () => Promise<Result>) => {
  if ((await connect()) !== 'ready') throw new HealthFailure('Health Connect is not available on this phone.');
  try {
    return await call();
  } catch (error) {
    throw await toFailure(error, needed);
  }
};
