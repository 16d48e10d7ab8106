import { spanHolds, type Span } from '@/lib/time/span';
import type { HealthRecords, RecordType } from './health.types';

/** Every time that a phone's store is asked about. */
export const ALL_TIME: Span = { from: 0, to: Date.UTC(2200, 0) };

/** Always with milliseconds, without which react-native-health reads no date at all. */
export const isoTime = (time: number) => new Date(time).toISOString();

export const startOf = (record: HealthRecords[RecordType]) => ('time' in record ? record.time : record.start);

/** The records that start in the span, oldest first. */
export const startingIn = <Found extends HealthRecords[RecordType]>(span: Span, records: Found[]) =>
  records.filter((record) => spanHolds(span, startOf(record))).sort((a, b) => startOf(a) - startOf(b));
