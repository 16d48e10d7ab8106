import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from './files.types';

/** Opens the document picker. Null if the person closes it. */
export const pickFile = async (): Promise<PickedFile | null> => {
  // Android labels CSV with several MIME types, so every type is offered.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
};
