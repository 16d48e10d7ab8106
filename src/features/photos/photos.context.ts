import { createServiceContext } from '@/lib/service-context';
import type { PhotoLibrary } from './photo.types';

export const [PhotoLibraryContext, usePhotoLibrary] = createServiceContext<PhotoLibrary>('The photo library');

/** Every cached read of the photo library has a query key that starts with this. */
export const PHOTO_QUERIES = 'photos';
