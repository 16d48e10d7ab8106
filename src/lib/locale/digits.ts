const DIGIT = /\p{Nd}/u;
const NOT_ASCII = /[^\0-\x7f]/gu;
/** Arabic and full-width. */
const DECIMAL_MARKS: Record<string, string | undefined> = { '٫': '.', '．': '.', '，': ',' };

// Unicode keeps each script's digits as a run from 0 to 9, and some runs follow one another.
const digitValue = (digit: string) => {
  const code = digit.codePointAt(0)!;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return (code - first) % 10;
};

/** `١٢٫٥` becomes `12.5`: any script's digits and decimal mark. Other text is unchanged. */
export const toAsciiDigits = (text: string) =>
  text.replace(NOT_ASCII, (character) =>
    DIGIT.test(character) ? String(digitValue(character)) : (DECIMAL_MARKS[character] ?? character),
  );
