import { Directory, Paths } from 'expo-file-system';
import { PASSING_FOLDERS } from './cache-folders';

/** Deletes cached picks, exports and captures. It runs at launch, as a receiver may read after the sheet closes. */
export const sweepCachedFiles = () => {
  for (const name of PASSING_FOLDERS) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    } catch {
      // The app must still start. The next launch tries again.
    }
  }
};
