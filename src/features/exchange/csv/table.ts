import { parseRow, parseRows } from './cells';
import { recordTypeNamed } from './format';
import { layoutOf, NO_HEADER, type Layout } from './header';

const MAX_TITLE_LINES = 100;
const MAX_LINES_IN_ROW = 50;
const MAX_LINE_LENGTH = 100_000;

/** Takes a row's cells, or null where its quotes are wrong, and the line on which it begins. */
type RowHandler = (cells: string[] | null, line: number) => void;

const countOf = (mark: string, text: string) => text.split(mark).length - 1;

const looksLikeRow = (line: string, { delimiter, at }: Layout) => {
  const cells = line.replace(/"/g, '').split(delimiter);
  return cells.length > Math.max(at.type, at.start) && recordTypeNamed(cells[at.type]) !== undefined;
};

/** The line that closes a quote opened on `first`. A stray quote never swallows a row: then it is `first` itself. */
const closingLine = (lines: string[], first: number, layout: Layout) => {
  const limit = Math.min(lines.length, first + MAX_LINES_IN_ROW);
  for (let last = first + 1; last < limit && !looksLikeRow(lines[last], layout); last++) {
    if (countOf('"', lines[last]) % 2) return last;
  }
  return first;
};

/** Turns CSV text, given in pieces of any size, into rows. `begin` is called at the header. */
export const createTableReader = (begin: (layout: Layout) => RowHandler) => {
  const titles: string[] = [];
  let body: { layout: Layout; onRow: RowHandler } | undefined;
  let linesRead = 0;
  let unread = '';

  /** Each of these reads whole lines, and gives back those that it leaves. */
  const readHeader = (lines: string[]) => {
    for (const [index, line] of lines.entries()) {
      const layout = layoutOf(line);
      linesRead++;
      if (layout) {
        const onRow = begin(layout);
        body = { layout, onRow };
        // Sorting a whole sheet moves rows above its header.
        titles.forEach((title, at) => looksLikeRow(title, layout) && onRow(parseRow(title, layout.delimiter), at + 1));
        return lines.slice(index + 1);
      }
      if (titles.push(line) > MAX_TITLE_LINES) throw new Error(NO_HEADER);
    }
    return [];
  };

  const readLineByLine = (lines: string[], layout: Layout, onRow: RowHandler, isLast: boolean) => {
    for (let first = 0; first < lines.length;) {
      let last = first;
      let cells = parseRow(lines[first], layout.delimiter);
      if (!cells) {
        if (!isLast && lines.length - first < MAX_LINES_IN_ROW) return lines.slice(first);
        last = closingLine(lines, first, layout);
        cells = parseRow(lines.slice(first, last + 1).join('\n'), layout.delimiter);
        if (!cells) last = first;
      }
      onRow(cells, linesRead + 1);
      linesRead += last + 1 - first;
      first = last + 1;
    }
    return [];
  };

  const readLines = (text: string, isLast: boolean): string[] => {
    if (!body) {
      const rest = readHeader(text.split('\n'));
      return rest.length ? readLines(rest.join('\n'), isLast) : rest;
    }
    const { layout, onRow } = body;
    const rows = parseRows(text, layout.delimiter);
    const isRowPerLine = rows?.length && (!text.includes('"') || rows.length === countOf('\n', text) + 1);
    if (!isRowPerLine) return readLineByLine(text.split('\n'), layout, onRow, isLast);
    for (let index = 0; index < rows.length; index++) onRow(rows[index], ++linesRead);
    return [];
  };

  return {
    add(piece: string) {
      // A final `\r` may be half of a `\r\n`, so it waits for the next piece.
      const text =
        piece.includes('\r') || unread.endsWith('\r')
          ? (unread + piece).replace(/\r\n|\r(?!$)/g, '\n')
          : unread + piece;
      const lineEnd = text.lastIndexOf('\n');
      const left = lineEnd < 0 ? [] : readLines(text.slice(0, lineEnd), false);
      unread = [...left, text.slice(lineEnd + 1)].join('\n');
      if (text.length - lineEnd > MAX_LINE_LENGTH) {
        throw new Error(body ? `Line ${linesRead + left.length + 1} is too long for a CSV row.` : NO_HEADER);
      }
    },
    end() {
      readLines(unread.replace(/\r$/, ''), true);
      if (!body) throw new Error(titles.join('').trim() ? NO_HEADER : 'The file is empty.');
    },
  };
};
