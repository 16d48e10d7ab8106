import Papa from 'papaparse';

// Papaparse takes a quote after a space for plain text. Each match spans a whole cell, so no cell's own text changes.
const tightenQuotes = (text: string, delimiter: string) =>
  text.includes(' "') ? text.replace(new RegExp(`(^|[\\n${delimiter}]) *((?:"[^"]*")+)`, 'g'), '$1$2') : text;

/** Text whose lines end in `\n`, as rows of cells. Null if a quote is left open or misplaced. */
export const parseRows = (text: string, delimiter: string) => {
  const { data, errors } = Papa.parse<string[]>(tightenQuotes(text, delimiter), { delimiter, newline: '\n' });
  return errors.length ? null : data;
};

/** The cells of one row, or null if its quotes are wrong. */
export const parseRow = (text: string, delimiter: string) => {
  const rows = parseRows(text, delimiter);
  return rows && rows.length <= 1 ? (rows[0] ?? []) : null;
};
