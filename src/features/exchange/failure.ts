import { PermissionDenied } from '@/features/health/health.errors';
import { messageOf } from '@/lib/errors';

/** Why a job stopped. `needsAccess` means that the cure is in the system's settings. */
export const failureOf = (error: unknown) => ({
  error: messageOf(error),
  needsAccess: error instanceof PermissionDenied,
});
