import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files.types';

export const pickFile = async (): Promise<PickedFile | null> => {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
};
