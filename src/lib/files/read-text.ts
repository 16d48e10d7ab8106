import type { PickedFile } from './files.types';

export const PIECE_BYTES = 128 * 1024;

/** Hands over a file's text piece by piece, with the share read so far. Anything but UTF-8 throws. */
export const readText = async (file: PickedFile, onPiece: (text: string, shareRead: number) => Promise<void>) => {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (bytes: Uint8Array, stream: boolean) => {
    try {
      return decoder.decode(bytes, { stream });
    } catch {
      throw new Error('The file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”.');
    }
  };
  for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
    const end = Math.min(offset + PIECE_BYTES, file.size);
    await onPiece(decode(await file.read(offset, end - offset), end < file.size), end / file.size);
  }
};
