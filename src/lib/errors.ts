/** The message of anything thrown. Native modules reject with plain objects too. */
export const messageOf = (error: unknown) =>
  typeof error === 'object' && error !== null && 'message' in error ? String(error.message) : String(error);
