import { ExplainedError } from '@/lib/errors';
import type { PickedFile } from './files.types';

export const PIECE_BYTES = 128 * 1024;

export class NotUtf8 extends ExplainedError {}

/** Hands over a file's text piece by piece, with the share read so far. Anything but UTF-8 throws. */
export const readText = async (
  file: PickedFile,
  onPiece: (text: string, shareRead: number) => Promise<void>,
  hasEnough = () => false,
) => {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (bytes: Uint8Array, stream: boolean) => {
    try {
      return decoder.decode(bytes, { stream });
    } catch {
      throw new NotUtf8('The file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”.');
    }
  };
  for (let offset = 0; offset < file.size && !hasEnough(); offset += PIECE_BYTES) {
    const end = Math.min(offset + PIECE_BYTES, file.size);
    await onPiece(decode(await file.read(offset, end - offset), end < file.size), end / file.size);
  }
};
