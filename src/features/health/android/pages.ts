import { readRecords, type ReadRecordsOptions, type RecordResult, type RecordType } from 'react-native-health-connect';
import { spanLength, type Span } from '@/lib/time/span';
import { ALL_TIME, clampSpan, isoTime } from '../time-range';
import { callHealthConnect, toRead } from './client';

/** The most that Health Connect allows. Each page counts against its quota. */
const PAGE_SIZE = 5000;

export const rangeFilter = ({ from, to }: Span) =>
  ({ operator: 'between', startTime: isoTime(Math.floor(from)), endTime: isoTime(Math.ceil(to)) }) as const;

const readPage = <Name extends RecordType>(name: Name, options: ReadRecordsOptions) =>
  callHealthConnect(toRead(name), () => readRecords(name, options));

// A page may be short, even empty, before the end. Only a missing or empty token marks the last.
const readUpTo = async <Name extends RecordType>(wanted: number, name: Name, options: ReadRecordsOptions) => {
  const found: RecordResult<Name>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readPage(name, { ...options, pageSize: Math.min(wanted, PAGE_SIZE), pageToken });
    for (const record of page.records) found.push(record);
    pageToken = page.pageToken;
  } while (pageToken && found.length < wanted);
  return found;
};

export const readAll = async <Name extends RecordType>(name: Name, asked: Span) => {
  const span = clampSpan(asked, ALL_TIME);
  return spanLength(span) > 0 ? readUpTo(Infinity, name, { timeRangeFilter: rangeFilter(span) }) : [];
};

export const readOutermost = async <Name extends RecordType>(name: Name, end: 'first' | 'last') =>
  (await readUpTo(1, name, { timeRangeFilter: rangeFilter(ALL_TIME), ascendingOrder: end === 'first' })).at(0);
