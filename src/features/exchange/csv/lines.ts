import type { PickedFile } from '@/lib/files/files.types';
import { readText } from '@/lib/files/read-text';
import { UnusableFile } from '../failure';

const MAX_LINE_LENGTH = 100_000;

export type LineReader = {
  /** Takes one or more whole lines, joined by `\n`. */
  add(text: string, isLast: boolean): void;
  /** What to say if the next line has no end in sight. */
  endlessLine(): string;
  hasEnough?(): boolean;
};

const withPlainLineEnds = (text: string) =>
  text.includes('\r') ? text.split('\r\n').join('\n').split('\r').join('\n') : text;

/** Feeds a file to a reader a piece at a time, whatever its line ends. */
export const readLines = (file: PickedFile, reader: LineReader, afterPiece: (shareRead: number) => Promise<void>) => {
  let unfinished = '';
  let endedInReturn = false;
  const onPiece = (piece: string, shareRead: number) => {
    // A piece may end between the halves of a `\r\n`.
    const text = unfinished + withPlainLineEnds(endedInReturn && piece[0] === '\n' ? piece.slice(1) : piece);
    endedInReturn = piece.endsWith('\r');
    const lineEnd = shareRead < 1 ? text.lastIndexOf('\n') : text.length;
    if (lineEnd >= 0) reader.add(text.slice(0, lineEnd), shareRead === 1);
    unfinished = text.slice(lineEnd + 1);
    if (unfinished.length > MAX_LINE_LENGTH && !reader.hasEnough?.()) throw new UnusableFile(reader.endlessLine());
    return afterPiece(shareRead);
  };
  return readText(file, onPiece, reader.hasEnough);
};
