import type { PickedFile } from '@/lib/files/files.types';
import { UnusableFile } from '../failure';
import { holdsTime, parseRow } from './cells';
import { COLUMNS } from './format';
import { clarityFormat } from './formats/clarity';
import type { Header } from './formats/format.types';
import { libreViewFormat } from './formats/libre-view';
import { ownFormat } from './formats/own';
import { readLines } from './lines';

const FORMATS = [ownFormat, clarityFormat, libreViewFormat];
const DELIMITERS = [',', ';', '\t'];
const MAX_TITLE_LINES = 100;

const NO_HEADER = `The file has no header row that this app knows. It reads CSV exports from Dexcom Clarity and LibreView whose columns are unchanged, and files with these columns: ${COLUMNS.join(', ')}.`;

const headerOn = (text: string, line: number): Header | undefined => {
  for (const delimiter of DELIMITERS) {
    const cells = parseRow(text, delimiter);
    const format = cells && FORMATS.find(({ isHeader }) => isHeader(cells));
    if (format) return { format, cells, delimiter, line };
  }
};

/** Reads as far as the header. Sorting a sheet can put any number of rows above it, so only titles are limited. */
export const findHeader = async (file: PickedFile, afterPiece: () => Promise<void>) => {
  let header: Header | undefined;
  let linesRead = 0;
  let titles = 0;
  let isEmpty = true;
  const add = (text: string) => {
    for (const line of text.split('\n')) {
      linesRead++;
      if (!/[^\s,;]/.test(line)) continue;
      isEmpty = false;
      const mayBeRow = holdsTime(line);
      if (mayBeRow && linesRead > MAX_TITLE_LINES) continue;
      if ((header = headerOn(line, linesRead))) return;
      if (!mayBeRow && ++titles > MAX_TITLE_LINES) throw new UnusableFile(NO_HEADER);
    }
  };
  await readLines(file, { add, endlessLine: () => NO_HEADER, hasEnough: () => header !== undefined }, afterPiece);
  if (!header) throw new UnusableFile(isEmpty ? 'The file is empty.' : NO_HEADER);
  return header;
};
