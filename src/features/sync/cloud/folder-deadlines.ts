import { withDeadline } from '@/lib/deadline';
import { MINUTE } from '@/lib/time/span';
import type { CloudFolder } from './cloud.types';

const CALL = 2 * MINUTE;
const TRANSFER = 6 * MINUTE;

/** Runs go one at a time, so one native call that never answered would end all sync. */
export const withDeadlines = (folder: CloudFolder): CloudFolder => ({
  status: () => withDeadline(folder.status(), CALL),
  list: () => withDeadline(folder.list(), CALL),
  read: (id) => withDeadline(folder.read(id), TRANSFER),
  create: (name, text) => withDeadline(folder.create(name, text), TRANSFER),
  remove: (id) => withDeadline(folder.remove(id), CALL),
});
