import { reloadAppAsync } from 'expo';
import type { PersonalCloud } from '@/features/sync/cloud/cloud.types';
import { syncFactsIn } from '@/features/sync/sync-facts';
import { setFileAside } from '@/lib/database/database-file';
import { openAppDatabase } from '@/lib/database/open';
import { openPreferences } from '@/lib/preferences';
import { ONBOARDING_DONE } from './onboarding.vm';

const isConnected = ({ folder }: PersonalCloud) =>
  folder.status().then(
    ({ account }) => account !== null,
    () => false,
  );

/** Keeps the damaged database, and restarts the app on a new one, which then pulls from the cloud. */
export const startAfresh = async (cloud: PersonalCloud | null) => {
  await setFileAside();
  try {
    const preferences = await openPreferences(await openAppDatabase());
    await preferences.set(ONBOARDING_DONE, true);
    // The sign-in outlives the database.
    if (cloud?.signIn && (await isConnected(cloud))) await syncFactsIn(preferences).set('syncEnabled', true);
  } finally {
    // The old connection is closed, and a second try would set the new file aside.
    await reloadAppAsync('The database was replaced');
  }
};
