import { ExplainedError } from '@/lib/errors';

export class HealthFailure extends ExplainedError {
  /** How many records of a batch were written before the failure. */
  written = 0;
}

export class PermissionDenied extends HealthFailure {
  constructor(message = 'The health store refused permission.') {
    super(message);
  }
}

/** The store takes no more calls for now. The same call works later. */
export class QuotaReached extends HealthFailure {
  constructor(message = 'The health store is taking no more requests for now. Try again in 15 minutes.') {
    super(message);
  }
}

/** The store's own words mean nothing to a person, so they are kept as the cause. */
export const unexplainedFailure = (cause: unknown) =>
  new HealthFailure('The health store reported a problem. Try again, and restart the phone if it goes on.', { cause });

/** For a read's `catch`: a refusal gives `empty`, and any other failure goes on. */
export const whenRefused =
  <Empty>(empty: Empty) =>
  (error: unknown) => {
    if (error instanceof PermissionDenied) return empty;
    throw error;
  };

/** The error that stopped a batch, with the number of its records that were written. */
export const stoppedAfter = (written: number, error: unknown) =>
  Object.assign(error instanceof HealthFailure ? error : unexplainedFailure(error), { written });
