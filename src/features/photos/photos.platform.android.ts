import { mediaLibrary } from './phone/media-library';
import type { PhotoLibrary } from './photo.types';

// Android's picker gives a copy and no id.
export const openPhotoLibrary = async (): Promise<PhotoLibrary> => ({ ...mediaLibrary, pick: async () => null });
