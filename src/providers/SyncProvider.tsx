import { useEffect, useState, type PropsWithChildren } from 'react';
import { useMealService } from '@/features/meals/meals.service';
import { useOnboardingDone } from '@/features/settings/onboarding.vm';
import { findPersonalCloud } from '@/features/sync/cloud/cloud.platform';
import { isOnline, onReconnect } from '@/features/sync/connection';
import { createSyncService, SyncContext } from '@/features/sync/sync.service';
import { useDatabase } from '@/lib/database/database';
import { useOnForeground } from '@/lib/foreground';
import { usePreferences } from '@/lib/preferences';

export const SyncProvider = ({ children }: PropsWithChildren) => {
  const parts = { database: useDatabase(), preferences: usePreferences(), meals: useMealService() };
  const [sync] = useState(() => createSyncService({ ...parts, cloud: findPersonalCloud(), isOnline }));

  // Nothing touches the cloud before the person has read the privacy notice.
  const [noticeRead] = useOnboardingDone();
  useEffect(() => (noticeRead ? sync.start() : undefined), [noticeRead, sync]);
  useEffect(() => (noticeRead && sync.cloud ? onReconnect(sync.syncNow) : undefined), [noticeRead, sync]);
  useOnForeground(() => noticeRead && void sync.syncNow());

  return <SyncContext value={sync}>{children}</SyncContext>;
};
