import { bisectRight, max } from 'd3-array';
import type { FileEntry } from './entry';

/** Lines of a file, as the lines on which a run of them begins and ends in turn: `[2, 5, 9, 10]` is 2, 3, 4 and 9. */
export type LineSet = number[];

export const linesOf = (groups: FileEntry[][]): LineSet => {
  const isIn = new Uint8Array(2 + (max(groups, (entries) => max(entries, ({ line }) => line)) ?? 0));
  for (const entries of groups) entries.forEach(({ line }) => (isIn[line] = 1));
  const edges: LineSet = [];
  for (let line = 1; line < isIn.length; line++) if (isIn[line] !== isIn[line - 1]) edges.push(line);
  return edges;
};

export const holdsLine = (lines: LineSet, line: number) => bisectRight(lines, line) % 2 === 1;
