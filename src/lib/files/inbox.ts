import type { Directory, File } from 'expo-file-system';

/** Only iOS keeps a second copy of a picked file. */
export const inboxCopies = (): (Directory | File)[] => [];
