import { createStore } from 'zustand';
import type { MealService } from '@/features/meals/meals.service';
import type { Database } from '@/lib/database/database';
import type { Preferences } from '@/lib/preferences';
import { createServiceContext } from '@/lib/service-context';
import { SECOND } from '@/lib/time/span';
import type { PersonalCloud } from './cloud/cloud.types';
import { keepEdits } from './conflicts.repository';
import { createConflictService } from './conflicts.service';
import { createNoteSync } from './note-sync';
import { createScheduler } from './scheduler';
import { syncFactsIn } from './sync-facts';
import { createSyncRun } from './sync-run';
import type { SyncOutcome, SyncProgress } from './sync.types';

// The first screen loads first.
const LAUNCH_DELAY = 2 * SECOND;

type SyncServiceParts = {
  database: Database;
  preferences: Preferences;
  meals: MealService;
  cloud: PersonalCloud | null;
  isOnline: () => Promise<boolean>;
  now?: () => number;
};

const needsRetry = (outcome: SyncOutcome) =>
  outcome.result === 'synced'
    ? outcome.skipped.includes('not-downloaded')
    : !['off', 'signed-out', 'other-account'].includes(outcome.result);

/** Creating it reads and writes nothing. */
export const createSyncService = ({ preferences, cloud, now = Date.now, ...parts }: SyncServiceParts) => {
  const facts = syncFactsIn(preferences);
  const progress = createStore<SyncProgress>(() => ({ running: false, outcome: null }));
  // The phone's own account is used from the start; any other waits to be connected.
  const isEnabled = () => cloud !== null && (facts.get('syncEnabled') ?? !cloud.signIn);
  const noteSync = cloud && createNoteSync(cloud.folder, facts);
  const runOnce = createSyncRun({ ...parts, facts, now, openNoteSync: () => (isEnabled() ? noteSync : null) });

  const { request: syncNow, start } = createScheduler(async () => {
    progress.setState({ running: true });
    const outcome = await runOnce();
    progress.setState({ running: false, outcome });
    return needsRetry(outcome) ? 'retry' : 'done';
  });

  return {
    cloud,
    progress,
    conflicts: createConflictService(parts.database, parts.meals),
    isEnabled,
    lastSyncAt: () => facts.get('lastSyncAt'),
    syncNow,

    /** Syncs shortly, and after each edit. Gives the function that stops it. */
    start() {
      parts.meals.onUnseenOverwrite((sql, overwritten) => keepEdits(sql, [overwritten]));
      const stops = [start(LAUNCH_DELAY), parts.meals.onLocalEdit(syncNow)];
      return () => stops.forEach((stop) => stop());
    },

    async turnOn() {
      if (cloud?.signIn && !(await cloud.signIn.connect())) return;
      await facts.set('syncEnabled', true);
      progress.setState({ outcome: null });
      void syncNow();
    },

    /** The notes stay, on this device and in the cloud. */
    async turnOff() {
      await facts.set('syncEnabled', false);
      await cloud?.signIn?.disconnect();
    },

    /** Agrees to share this device's notes with an account that it has not synced with. */
    async acceptAccount(account: string) {
      await facts.set('syncedFile', null);
      await facts.set('lastSyncAt', null);
      await facts.set('syncAccount', account);
      progress.setState({ outcome: null });
      void syncNow();
    },
  };
};

export type SyncService = ReturnType<typeof createSyncService>;

export const [SyncContext, useSyncService] = createServiceContext<SyncService>('Sync');
