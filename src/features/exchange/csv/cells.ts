import Papa from 'papaparse';

// Papaparse takes a quote after a space for plain text. Each match spans a whole cell, so no cell's own text changes.
const tightenQuotes = (text: string, delimiter: string) =>
  text.includes(' "') ? text.replace(new RegExp(`(^|[\\n${delimiter}]) *((?:"[^"]*")+)`, 'g'), '$1$2') : text;

/** The cells of one row, or null if a quote is left open or misplaced. */
export const parseRow = (text: string, delimiter: string) => {
  // Papaparse does just this with such a line, after a set-up that costs more than the split.
  if (!text.includes('"')) return text.split(delimiter);
  const rows = parseRows(text, delimiter);
  return rows?.length === 1 ? rows[0] : null;
};

/** Text whose lines end in `\n`, as rows of cells. Null if any row's quotes are wrong. */
export const parseRows = (text: string, delimiter: string) => {
  const { data, errors } = Papa.parse<string[]>(tightenQuotes(text, delimiter), { delimiter, newline: '\n' });
  return errors.length ? null : data;
};

/** A line's cells with no regard for quotes: enough to tell what kind of row it is. */
export const roughCells = (line: string, delimiter: string) => line.replace(/"/g, '').split(delimiter);

export const isBlank = (cells: string[]) => !cells.join('').trim();

export const isFilled = (cell: string | undefined) => Boolean(cell?.trim());

// The colon comes next after 9, and comparing is far quicker than a pattern.
export const startsWithDigit = (cell: string) => cell >= '0' && cell < ':';

export const hasDigit = (cell = '') => startsWithDigit(cell) || /\p{Nd}/u.test(cell);

export const holdsTime = (text: string) => /\p{Nd}:\p{Nd}{2}/u.test(text);
