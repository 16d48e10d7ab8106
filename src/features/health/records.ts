import { HealthFailure } from './health.errors';
import {
  MAX_BATCH,
  type HealthAccess,
  type HealthRecords,
  type NewRecord,
  type Permission,
  type RecordType,
} from './health.types';

export const startOf = (record: HealthRecords[RecordType] | NewRecord) =>
  'time' in record ? record.time : record.start;

export const checkBatchSize = (records: NewRecord[]) => {
  if (records.length > MAX_BATCH) throw new HealthFailure(`A batch holds at most ${MAX_BATCH} records.`);
};

export const mapTypes = (permissionOf: (type: keyof HealthAccess['read']) => Permission): HealthAccess['read'] => ({
  glucose: permissionOf('glucose'),
  steps: permissionOf('steps'),
  workout: permissionOf('workout'),
  carbs: permissionOf('carbs'),
});

export const forEveryType = (permission: Permission) => mapTypes(() => permission);

export const withoutStore = (availability: Exclude<HealthAccess['availability'], 'ready'>): HealthAccess => ({
  availability,
  read: forEveryType('denied'),
  write: forEveryType('denied'),
  history: 'denied',
});
