import Papa from 'papaparse';

/** Text whose lines end in `\n`, as rows of cells. Null if a quote is left open or misplaced. */
export const parseRows = (text: string, delimiter: string) => {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length ? null : data;
};

/** The cells of one row, or null if its quotes are wrong. */
export const parseRow = (text: string, delimiter: string) => {
  const rows = parseRows(text, delimiter);
  return rows && rows.length <= 1 ? (rows[0] ?? []) : null;
};
