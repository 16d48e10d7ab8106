import { requireNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';

/** The function of `modules/device-backup`. */
type DeviceBackupModule = { setExcluded(path: string, excluded: boolean): Promise<void> };

/** The database lies in `Documents`, which the iCloud device backup takes unless told not to. */
export const excludeFromBackup = async (excluded: boolean) =>
  requireNativeModule<DeviceBackupModule>('DeviceBackup').setExcluded(defaultDatabaseDirectory, excluded);
