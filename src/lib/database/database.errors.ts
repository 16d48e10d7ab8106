import { ExplainedError, messageOf } from '@/lib/errors';

export class DatabaseDamaged extends ExplainedError {}

// SQLite's words, since Android's binding garbles its codes.
const FULL = /database or disk is full/;
const DAMAGED = /disk image is malformed|malformed database schema|file is not a database/;

/** Names the failures that the person can do something about. */
export const toStorageError = (cause: unknown) => {
  if (FULL.test(messageOf(cause))) {
    return new ExplainedError(
      'This device’s storage is full. What you saved before is safe. Free some space, then try again.',
      { cause },
    );
  }
  if (DAMAGED.test(messageOf(cause))) {
    return new DatabaseDamaged('The app’s data file is damaged. The timeline offers to start afresh.', { cause });
  }
  return cause;
};
