import { PermissionDenied } from '@/features/health/health.errors';
import { explain, ExplainedError } from '@/lib/errors';
import { NotUtf8 } from '@/lib/files/read-text';

/** A file that cannot be imported as it is. */
export class UnusableFile extends ExplainedError {}

/** What could cure a failure: trying again, or allowing access and then trying again. */
export type Remedy = 'retry' | 'access' | null;

const remedyFor = (error: unknown): Remedy => {
  if (error instanceof UnusableFile || error instanceof NotUtf8) return null;
  return error instanceof PermissionDenied ? 'access' : 'retry';
};

export const failureOf = (error: unknown) => ({ error: explain(error), remedy: remedyFor(error) });
