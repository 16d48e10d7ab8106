const MAX_QUOTED = 40;

/** A reason that names a column and shows its cell: `Value “abc” is not a number`. */
export const cellFault = (column: string, cell: string, fault: string) => {
  const text = cell.trim();
  if (!text) return `${column} is empty`;
  return `${column} “${text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text}” ${fault}`;
};
