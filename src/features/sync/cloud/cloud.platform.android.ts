import type { PersonalCloud } from './cloud.types';
import { createDriveFolder } from './drive-folder';
import { createGoogleAccount } from './google-account.android';

export const findPersonalCloud = (): PersonalCloud => {
  const account = createGoogleAccount();
  return { name: 'Google Drive', folder: createDriveFolder('https://www.googleapis.com', account), signIn: account };
};
