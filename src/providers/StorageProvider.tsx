import type { PropsWithChildren } from 'react';
import { HealthContext } from '@/features/health/health.context';
import { openHealthStore } from '@/features/health/health.platform';
import { DatabaseContext } from '@/lib/database/database';
import { openAppDatabase } from '@/lib/database/open';
import { openPreferences, PreferencesContext } from '@/lib/preferences';
import { useOpened } from '@/lib/service-context';

const openStorage = async () => {
  const database = await openAppDatabase();
  return { database, preferences: await openPreferences(database), health: await openHealthStore(database) };
};

export const StorageProvider = ({ children }: PropsWithChildren) => {
  const storage = useOpened('storage', openStorage);
  if (!storage) return null;
  return (
    <DatabaseContext value={storage.database}>
      <PreferencesContext value={storage.preferences}>
        <HealthContext value={storage.health}>{children}</HealthContext>
      </PreferencesContext>
    </DatabaseContext>
  );
};
