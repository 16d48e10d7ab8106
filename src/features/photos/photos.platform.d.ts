import type { Database } from '@/lib/database/database';
import type { PhotoLibrary } from './photo.types';

/** Opens this platform's photo library. */
export declare const openPhotoLibrary: (database: Database) => Promise<PhotoLibrary>;
