import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { MEAL_QUERIES } from '@/features/meals/meals.vm';
import { useDatabase } from '@/lib/database/database';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { usePreferences } from '@/lib/preferences';
import { describeSync } from './sync-words';
import { useSyncService } from './sync.service';
import { countPending } from './versions.repository';

/** The state of sync, and the words for it. */
export const useSyncStatus = () => {
  const sync = useSyncService();
  const database = useDatabase();
  const { values } = usePreferences();
  const enabled = useStore(values, sync.isEnabled);
  const lastSyncAt = useStore(values, sync.lastSyncAt);
  const { outcome, ...progress } = useStore(sync.progress);
  const { data: pending = 0 } = useQuery({
    queryKey: [MEAL_QUERIES, 'pending', lastSyncAt],
    queryFn: () => countPending(database),
    staleTime: 0,
  });
  const state = { ...progress, enabled, outcome: enabled ? outcome : null, lastSyncAt, pending };
  return { ...state, ...describeSync(sync.cloud, state, usePhoneLocale()) };
};
