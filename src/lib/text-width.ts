// Advance widths of Inter SemiBold, as a share of the font size.
const ADVANCES: [characters: string, advance: number][] = [
  [' iljI', 0.26],
  ['.,:·', 0.31],
  ['frt/', 0.39],
  ['1', 0.42],
  ['–-', 0.5],
  ['0234689', 0.65],
  ['ABCDGHKNOPRSTUVXYZ+', 0.71],
  ['mwMW%—', 0.92],
];
const USUAL_ADVANCE = 0.6;

const advanceOf = new Map(
  ADVANCES.flatMap(([characters, advance]) => [...characters].map((character) => [character, advance])),
);

/** How wide a line of text will be, to within a few percent, so that labels can be placed before they are drawn. */
export const textWidth = (text: string, fontSize: number) => {
  let width = 0;
  for (let index = 0; index < text.length; index++) width += advanceOf.get(text[index]) ?? USUAL_ADVANCE;
  return width * fontSize;
};

/** The font size, up to `largest`, at which the text is no wider than `room`. */
export const fontSizeToFit = (text: string, room: number, largest: number) =>
  Math.min(largest, room / (1.04 * textWidth(text, 1)));
