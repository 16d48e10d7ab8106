import { Directory, Paths } from 'expo-file-system';
import { PASSING_FOLDERS } from './cache-folders';
import { inboxCopies } from './inbox';

const attempt = (removal: () => void) => {
  try {
    removal();
  } catch {
    // There was nothing to remove, or the next launch tries again. The app must still start.
  }
};

/** Deletes cached picks, exports and captures. It runs at launch, as a receiver may read after the sheet closes. */
export const sweepCachedFiles = () => {
  for (const name of PASSING_FOLDERS) attempt(() => new Directory(Paths.cache, name).delete());
  attempt(() => inboxCopies().forEach((copy) => copy.delete()));
};
