import { PermissionDenied } from '@/features/health/health.errors';
import { messageOf } from '@/lib/errors';

/** A file that cannot be imported as it is. */
export class UnusableFile extends Error {}

/** What could cure a failure: trying again, or allowing access and then trying again. */
export type Remedy = 'retry' | 'access' | null;

const remedyFor = (error: unknown): Remedy => {
  if (error instanceof UnusableFile) return null;
  return error instanceof PermissionDenied ? 'access' : 'retry';
};

export const failureOf = (error: unknown) => ({ error: messageOf(error), remedy: remedyFor(error) });
