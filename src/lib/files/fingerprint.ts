import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { PickedFile } from './files.types';

// Stored fingerprints depend on this size.
const BLOCK_BYTES = 1024 * 1024;

const sha256 = async (bytes: ArrayLike<number>) =>
  Array.from(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))));

export const hexDigestOf = async (bytes: ArrayLike<number>) =>
  (await sha256(bytes)).map((byte) => byte.toString(16).padStart(2, '0')).join('');

/** Names a file by its content. Each block is hashed apart, so the file is never in memory whole. */
export const fingerprintOf = async (file: PickedFile, afterBlock: () => Promise<void>) => {
  const hashes: number[] = [];
  for (let offset = 0; offset < file.size; offset += BLOCK_BYTES) {
    hashes.push(...(await sha256(await file.read(offset, Math.min(BLOCK_BYTES, file.size - offset)))));
    await afterBlock();
  }
  return hexDigestOf(hashes);
};
