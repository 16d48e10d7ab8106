import { PermissionDenied } from '@/features/health/health.errors';
import type { HealthStore, RecordType } from '@/features/health/health.types';
import { ExplainedError } from '@/lib/errors';
import { DAY } from '@/lib/time/span';

/** The most that one read of the store covers: small enough to hold, and few enough reads for Android's quota. */
export const READ_SPAN = 30 * DAY;

export const TYPE_LABELS: Record<RecordType, string> = { glucose: 'Glucose', steps: 'Steps', workout: 'Workouts' };

/**
 * Throws if access to any of the types is denied: a refused read looks empty, which would double an import and shorten
 * an export. Gives whether the platform vouches for full access.
 */
export const checkAccess = async (store: HealthStore, use: 'read' | 'write', types: readonly RecordType[]) => {
  const access = await store.access();
  if (access.availability !== 'ready') throw new ExplainedError('The health store is not available on this device.');
  const denied = types.filter((type) => access[use][type] === 'denied').map((type) => TYPE_LABELS[type].toLowerCase());
  if (denied.length) throw new PermissionDenied(`This app is not allowed to ${use} ${denied.join(' or ')}.`);
  return access.history === 'granted' && types.every((type) => access[use][type] === 'granted');
};
