import { randomUUID } from 'expo-crypto';
import type { RecordType } from '@/features/health/health.types';
import type { DateReadings } from './csv/formats/date-order';
import type { CsvContent } from './csv/reader';
import type { Remedy } from './failure';
import { summaryOf, type PlanSummary } from './import-plan.service';
import type { ImportedFile } from './unfinished-import';

export type ImportJob = Omit<CsvContent, 'entries' | 'format'> &
  PlanSummary & {
    id: string;
    fileName: string;
    /** Null, like the fingerprint, until the file is read. */
    format: CsvContent['format'] | null;
    fingerprint: string | null;
    state: 'parsing' | 'preview' | 'writing' | 'done' | 'failed';
    error: string | null;
    remedy: Remedy;
    /** From 0 to 1, while parsing or writing. */
    progress: number;
    /** The health store is taking no calls for now. */
    waiting: boolean;
    /** While this is set, the preview asks which is right, and has no counts yet. */
    dateReadings: DateReadings | null;
    /** The types of which the person says that their store has none. */
    emptyTypes: RecordType[];
    rowsNew: number;
    rowsWritten: number;
    /** The start of the row that the timeline now shows. */
    newest: number | null;
  };

export const newJob = (fileName: string): ImportJob => ({
  ...summaryOf([]),
  id: randomUUID(),
  fileName,
  format: null,
  fingerprint: null,
  state: 'parsing',
  error: null,
  remedy: null,
  progress: 0,
  waiting: false,
  dateReadings: null,
  emptyTypes: [],
  rowsTotal: 0,
  rowsNew: 0,
  rowsInvalid: 0,
  rowsNotGlucose: 0,
  rowsWritten: 0,
  newest: null,
  problems: [],
  unknownWorkouts: 0,
});

/** What may be stored of a job's file. */
export const importedFileOf = ({ fingerprint, dates, format, fileName }: ImportJob): ImportedFile => ({
  fingerprint,
  dates,
  title: format?.isVendors ? `a ${format.name} file` : fileName,
});
