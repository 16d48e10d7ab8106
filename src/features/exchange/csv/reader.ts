import type { PickedFile } from '@/lib/files/files.types';
import type { Checkpoint } from '../checkpoint';
import { UnusableFile } from '../failure';
import { MAX_IMPORT_BYTES } from './format';
import type { FileFormat, ReadingTerms } from './formats/format.types';
import { findHeader } from './header';
import { readLines } from './lines';
import { createRowChecker, type CheckedRows } from './row.validation';
import { createTableReader } from './table';

export type CsvContent = CheckedRows & { format: Pick<FileFormat, 'name' | 'isVendors'> };

/** Parses and validates a file of any known format. One that cannot be read at all throws, naming the cause. */
export const readCsv = async (file: PickedFile, terms: ReadingTerms, checkpoint: Checkpoint): Promise<CsvContent> => {
  if (file.size > MAX_IMPORT_BYTES) throw new UnusableFile('The file is over 50 MB. Split it, and import each part.');
  const header = await findHeader(file, () => checkpoint(0));
  const checker = createRowChecker(header.delimiter, terms.now);
  const reader = header.format.open(header.cells, checker, terms);
  await readLines(file, createTableReader(header, reader, checker), checkpoint);
  reader.end?.();
  const rows = checker.end();
  if (!rows.rowsTotal) throw new UnusableFile('The file has a header but no rows.');
  return { ...rows, format: header.format };
};
