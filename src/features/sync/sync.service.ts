import { createStore } from 'zustand';
import type { MealService } from '@/features/meals/meals.service';
import { excludeFromBackup } from '@/lib/database/backup';
import type { Database } from '@/lib/database/database';
import type { Preferences } from '@/lib/preferences';
import { createScheduler, type NextRun } from '@/lib/scheduler';
import { createServiceContext } from '@/lib/service-context';
import { SECOND } from '@/lib/time/span';
import type { PersonalCloud } from './cloud/cloud.types';
import { withDeadlines } from './cloud/folder-deadlines';
import { keepEdits } from './conflicts.repository';
import { createConflictService } from './conflicts.service';
import { createNoteSync } from './note-sync';
import { syncFactsIn } from './sync-facts';
import { createSyncRun } from './sync-run';
import { migrateSync } from './sync.schema';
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

/** Whether the notes are to go nowhere until the person acts. */
const isPaused = ({ result }: SyncOutcome) => ['off', 'signed-out', 'other-account'].includes(result);

const nextRunAfter = (outcome: SyncOutcome): NextRun => {
  if (isPaused(outcome)) return 'on-request';
  return outcome.result === 'synced' && !outcome.skipped.includes('not-downloaded') ? 'in-a-minute' : 'retry';
};

/** Opening it touches no cloud. */
export const openSyncService = async ({ preferences, cloud, now = Date.now, ...parts }: SyncServiceParts) => {
  await migrateSync(parts.database);
  parts.meals.onUnseenOverwrite((sql, overwritten) => keepEdits(sql, [overwritten]));
  const facts = syncFactsIn(preferences);
  const progress = createStore<SyncProgress>(() => ({ running: false, outcome: null, exposedToBackup: false }));
  // The phone's own account is used from the start; any other waits to be connected.
  const isEnabled = () => cloud !== null && (facts.get('syncEnabled') ?? !cloud.signIn);
  const noteSync = cloud && createNoteSync(withDeadlines(cloud.folder), facts);
  const runOnce = createSyncRun({ ...parts, facts, now, openNoteSync: () => (isEnabled() ? noteSync : null) });

  /** False if notes that are to stay on the device may still reach its backup. */
  const guardBackup = async (notesStay: boolean) => {
    const exposedToBackup = await excludeFromBackup(notesStay).then(
      () => false,
      () => notesStay,
    );
    progress.setState({ exposedToBackup });
    return !exposedToBackup;
  };

  const { request: syncNow, start } = createScheduler(async () => {
    progress.setState({ running: true });
    const outcome = await runOnce();
    progress.setState({ running: false, outcome });
    return (await guardBackup(isPaused(outcome) || !isEnabled())) ? nextRunAfter(outcome) : 'retry';
  });

  return {
    cloud,
    progress,
    conflicts: createConflictService(parts.database, parts.meals),
    isEnabled,
    lastSyncAt: () => facts.get('lastSyncAt'),
    /** Whether a cloud may hold this device's notes, even with sync off. */
    hasUsedCloud: () => facts.get('syncAccount') !== null,
    syncNow,

    /** Syncs shortly, each minute, and after each edit. Gives the function that stops it. */
    start() {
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
      await guardBackup(true);
      await cloud?.signIn?.disconnect();
    },

    /** Whether there is an account to connect, and the person has never said yes or no to it. */
    isUndecided: () => Boolean(cloud?.signIn) && facts.get('syncEnabled') === null,
    decline: () => facts.set('syncEnabled', false),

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

export type SyncService = Awaited<ReturnType<typeof openSyncService>>;

export const [SyncContext, useSyncService] = createServiceContext<SyncService>('Sync');
