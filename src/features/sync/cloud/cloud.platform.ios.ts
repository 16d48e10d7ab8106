import { requireOptionalNativeModule } from 'expo';
import type { PersonalCloud } from './cloud.types';
import { createICloudFolder, type ICloudNotesModule } from './icloud-folder';

export const findPersonalCloud = (): PersonalCloud | null => {
  if (process.env.EXPO_PUBLIC_ICLOUD === 'off') return null;
  const native = requireOptionalNativeModule<ICloudNotesModule>('ICloudNotes');
  return native && { name: 'iCloud', folder: createICloudFolder(native) };
};
