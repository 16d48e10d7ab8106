import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const OUTGOING = 'Outgoing';

/** Where exports and captures wait, and where the document and image pickers leave their copies. */
export const PASSING_FOLDERS = [OUTGOING, 'DocumentPicker', 'ImagePicker'];

/** A place for a file to share, in a folder of its own so that names never clash. */
export const newOutgoingFile = (name: string) => {
  const folder = new Directory(Paths.cache, OUTGOING, randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name);
};
