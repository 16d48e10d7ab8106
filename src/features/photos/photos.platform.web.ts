import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Database } from '@/lib/database/database';
import { openEmbeddedLibrary } from './browser/embedded-library';
import { readPhotoFile } from './browser/photo-file';

async function* chooseFiles(multiple: boolean) {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: multiple });
  for (const { file, uri } of assets ?? []) {
    URL.revokeObjectURL(uri);
    yield file ? await readPhotoFile(file) : null;
  }
}

export const openPhotoLibrary = (database: Database) => openEmbeddedLibrary(database, chooseFiles);
