import { useLeaveGuard } from '../useLeaveGuard';

/** Mounted while rows are written, so that its question goes when the writing ends. */
export const LeaveGuard = () =>
  useLeaveGuard(true, {
    title: 'Stop the import?',
    detail: 'The rows written so far stay. Importing the file again adds the rest.',
    confirmLabel: 'Stop and leave',
    cancelLabel: 'Keep importing',
  }).question;
