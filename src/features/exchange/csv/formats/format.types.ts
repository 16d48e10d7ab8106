import type { RecordType } from '@/features/health/health.types';

/** What every format makes of a line: its times as instants, and the rest as written. */
export type Row = {
  line: number;
  type: RecordType;
  start: number;
  end: number;
  value: string;
  /** The cell after the value, where no number belongs in it. A number there is the rest of the value. */
  spill: string | undefined;
  unit: string;
  workoutType: string;
  source: string;
};

/** Each row that is not blank goes to one of these. */
export type RowSink = {
  add(row: Row): void;
  refuse(line: number, reason: string): void;
  notGlucose(): void;
};

export type DateOrder = 'dayFirst' | 'monthFirst';

export type ReadingTerms = {
  now: number;
  /** The person's answer, where the file does not tell. */
  dateOrder?: DateOrder;
};

export type RowReader = {
  /** Whether cells look like a record to import, like another of the format's rows, or like no row at all. */
  kindOf(cells: string[]): 'record' | 'other' | null;
  read(cells: string[], line: number): void;
  readTitle?(cells: string[]): void;
  /** Hands over the rows that had to wait for the rest of the file. */
  end?(): void;
};

export type Header = { format: FileFormat; cells: string[]; delimiter: string; line: number };

export type FileFormat = {
  name: string;
  /** A sensor maker's export. Its times are local, and its file name may hold a person's. */
  isVendors: boolean;
  /** Throws for a header of this format that cannot be used. */
  isHeader(cells: string[]): boolean;
  open(header: string[], sink: RowSink, terms: ReadingTerms): RowReader;
};
