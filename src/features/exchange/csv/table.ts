import { parseRow, parseRows, roughCells } from './cells';
import type { Header, RowReader, RowSink } from './formats/format.types';
import type { LineReader } from './lines';

const MAX_LINES_IN_ROW = 50;

const occurrences = (mark: string, text: string) => text.split(mark).length - 1;

/** Cuts a file's lines into rows of cells for its format's reader. */
export const createTableReader = (header: Header, reader: RowReader, sink: RowSink): LineReader => {
  const { delimiter, line: headerLine } = header;
  const { read, kindOf } = reader;
  let linesRead = 0;
  /** Lines from an open quote on, which the next piece may close. */
  let held: string[] = [];

  const kindOfLine = (line: string) => kindOf(roughCells(line, delimiter));

  const take = (cells: string[], line: number) => {
    if (line > headerLine || (line < headerLine && kindOf(cells))) read(cells, line);
    else if (line < headerLine) reader.readTitle?.(cells);
  };

  const takeMisquoted = (text: string, line: number) => {
    const kind = kindOfLine(text);
    if (kind === 'other') sink.notGlucose();
    else if (kind || (line > headerLine && !header.format.isVendors)) {
      sink.refuse(line, 'A quote is not closed, or text follows it');
    }
  };

  /** The line that closes a quote opened on `first`. A stray quote never swallows a row: then it is `first` itself. */
  const closingLine = (lines: string[], first: number) => {
    const limit = Math.min(lines.length, first + MAX_LINES_IN_ROW);
    for (let last = first + 1; last < limit && !kindOfLine(lines[last]); last++) {
      if (occurrences('"', lines[last]) % 2) return last;
    }
    return first;
  };

  const readLineByLine = (lines: string[], isLast: boolean) => {
    for (let first = 0; first < lines.length;) {
      let last = first;
      let cells = parseRow(lines[first], delimiter);
      if (!cells) {
        if (!isLast && lines.length - first < MAX_LINES_IN_ROW) return void (held = lines.slice(first));
        last = closingLine(lines, first);
        cells = parseRow(lines.slice(first, last + 1).join('\n'), delimiter);
        if (!cells) last = first;
      }
      if (cells) take(cells, linesRead + 1);
      else takeMisquoted(lines[first], linesRead + 1);
      linesRead += last + 1 - first;
      first = last + 1;
    }
  };

  return {
    add(piece, isLast) {
      const text = held.length ? [...held.splice(0), piece].join('\n') : piece;
      const rows = parseRows(text, delimiter);
      const isRowPerLine = rows?.length && (!text.includes('"') || rows.length === occurrences('\n', text) + 1);
      if (!isRowPerLine) return readLineByLine(text.split('\n'), isLast);
      const takeRow = linesRead < headerLine ? take : read;
      for (let index = 0; index < rows.length; index++) takeRow(rows[index], ++linesRead);
    },
    endlessLine: () => `Line ${linesRead + held.length + 1} is too long for a CSV row.`,
  };
};
