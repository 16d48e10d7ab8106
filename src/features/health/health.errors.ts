export class HealthFailure extends Error {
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
