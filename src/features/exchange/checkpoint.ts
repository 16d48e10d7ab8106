import { ExplainedError } from '@/lib/errors';

const SLICE_MS = 25;

export class Cancelled extends ExplainedError {
  constructor() {
    super('You cancelled it.');
  }
}

/** Awaited between pieces of long work, with the share done. It throws once the work is cancelled. */
export type Checkpoint = (shareDone: number) => Promise<void>;

/** A checkpoint that reports progress and lets the screen draw, a few dozen times a second at most. */
export const createCheckpoint = (signal: AbortSignal, onProgress: (shareDone: number) => void): Checkpoint => {
  let lastPause = performance.now();
  return async (shareDone) => {
    if (!signal.aborted && performance.now() - lastPause >= SLICE_MS) {
      onProgress(shareDone);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastPause = performance.now();
    }
    if (signal.aborted) throw new Cancelled();
  };
};
