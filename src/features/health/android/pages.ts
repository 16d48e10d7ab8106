import { readRecords, type ReadRecordsOptions, type RecordResult, type RecordType } from 'react-native-health-connect';
import { clippedTo, type Span } from '@/lib/time/span';
import { ALL_TIME, isoTime } from '../time-range';
import { callHealthConnect, toRead } from './client';
import { fenceUnreadable, isUnreadable, readableParts } from './unreadable';

/** The most that Health Connect allows. Each page counts against its quota. */
const PAGE_SIZE = 5000;

const rangeFilter = ({ from, to }: Span) =>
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

/** Reads around any record that the client refuses. */
const readAround = async <Name extends RecordType>(name: Name, span: Span, wanted: number, ascendingOrder: boolean) => {
  const read = (part: Span) => readUpTo(wanted, name, { timeRangeFilter: rangeFilter(part), ascendingOrder });
  let found: RecordResult<Name>[] = [];
  const collect = async (whole: Span) => {
    const parts = readableParts(name, whole);
    for (const part of ascendingOrder ? parts : parts.reverse()) {
      if (found.length >= wanted) return;
      try {
        found = found.concat(await read(part));
      } catch (error) {
        if (!isUnreadable(error)) throw error;
        await fenceUnreadable(name, part, read);
        await collect(part);
      }
    }
  };
  await collect(span);
  return found;
};

export const readAll = <Name extends RecordType>(name: Name, span: Span) =>
  readAround(name, clippedTo(span, ALL_TIME), Infinity, true);

export const readOutermost = async <Name extends RecordType>(name: Name, end: 'first' | 'last') =>
  (await readAround(name, ALL_TIME, 1, end === 'first')).at(0);
