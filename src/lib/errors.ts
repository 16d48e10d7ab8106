/** The message of anything thrown. Native modules reject with plain objects too. */
export const messageOf = (error: unknown) =>
  typeof error === 'object' && error !== null && 'message' in error ? String(error.message) : String(error);

/** A failure whose message is written for the person: what happened, and what to do. */
export class ExplainedError extends Error {}

const UNEXPLAINED = 'What you saved before is safe. Try again, and restart the app if it goes on.';

/** What a screen says after naming the thing that failed. A library's own words never reach the person. */
export const explain = (error: unknown) => (error instanceof ExplainedError ? error.message : UNEXPLAINED);
