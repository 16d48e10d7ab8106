import type { Box, Dot } from '../chart.types';

export const UNDERLINE = 4;

export type ReadoutLayout = Box & { lines: string[]; fontSize: number };

/** What the person has picked out on a chart. */
export type FocusLayout = {
  readout?: ReadoutLayout;
  /** The readout's test handle. */
  name?: string;
  /** The parts of an upright line, which leaves room for any label in its way. */
  cursor?: Box[];
  point?: Dot;
  /** A chosen column is shaded. A chosen span is underlined, since shading along time means walking. */
  selection?: Box;
  underline?: Box;
};
