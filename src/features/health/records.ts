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

export const forEveryType = (permission: Permission): HealthAccess['read'] => ({
  glucose: permission,
  steps: permission,
  workout: permission,
  carbs: permission,
});
