import { useEffect, type PropsWithChildren } from 'react';
import { useMealService } from '@/features/meals/meals.service';
import { useOnboardingDone } from '@/features/settings/onboarding.vm';
import { findPersonalCloud } from '@/features/sync/cloud/cloud.platform';
import { isOnline, onReconnect } from '@/features/sync/connection';
import { openSyncService, SyncContext } from '@/features/sync/sync.service';
import { useDatabase } from '@/lib/database/database';
import { useOnForeground } from '@/lib/foreground';
import { usePreferences } from '@/lib/preferences';
import { useOpened } from '@/lib/service-context';

export const SyncProvider = ({ children }: PropsWithChildren) => {
  const parts = { database: useDatabase(), preferences: usePreferences(), meals: useMealService() };
  const sync = useOpened('sync', () => openSyncService({ ...parts, cloud: findPersonalCloud(), isOnline }));

  // Nothing touches the cloud before the person has read the privacy notice.
  const [noticeRead] = useOnboardingDone();
  const allowed = noticeRead ? sync : undefined;
  useEffect(() => allowed?.start(), [allowed]);
  useEffect(() => (allowed?.cloud ? onReconnect(allowed.syncNow) : undefined), [allowed]);
  useOnForeground(() => void allowed?.syncNow());

  return sync && <SyncContext value={sync}>{children}</SyncContext>;
};
