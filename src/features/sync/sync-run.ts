import { setSyncState } from '@/features/meals/meals.repository';
import type { MealService } from '@/features/meals/meals.service';
import type { Database } from '@/lib/database/database';
import { NoAnswer } from '@/lib/deadline';
import { explain } from '@/lib/errors';
import { DAY } from '@/lib/time/span';
import { CloudFailure } from './cloud/cloud.types';
import { expireTombstones, reconcile } from './reconcile';
import type { SyncFactStore } from './sync-facts';
import type { LeftOut, NoteSync, SyncOutcome } from './sync.types';
import { countPending, findTombstonesBefore } from './versions.repository';

const TOMBSTONE_LIFE = 30 * DAY;

type SyncRunParts = {
  database: Database;
  meals: MealService;
  facts: SyncFactStore;
  /** Null while sync is off. */
  openNoteSync: () => NoteSync | null;
  isOnline: () => Promise<boolean>;
  now: () => number;
};

const outcomeOf = (error: unknown): SyncOutcome => {
  if (error instanceof NoAnswer) return { result: 'unreachable' };
  return error instanceof CloudFailure ? { result: error.problem } : { result: 'failed', message: explain(error) };
};

/** Gives the function that syncs once. It never throws, and a kill at any point loses nothing. */
export const createSyncRun = ({ database, meals, facts, openNoteSync, isOnline, now }: SyncRunParts) => {
  // It holds for as long as nothing changes.
  let leftOut: LeftOut = { skipped: [], setAside: { here: [], inCloud: 0 } };

  const tidy = async () => {
    const cutoff = now() - TOMBSTONE_LIFE;
    if (!(await findTombstonesBefore(database, cutoff)).length) return;
    // A delete that was never uploaded is about to lose the row that says so.
    await facts.set('syncedFile', null);
    await database.transaction(async (sql) => expireTombstones(sql, await findTombstonesBefore(sql, cutoff)));
  };

  /** The account to sync with, or the outcome that stops the run. */
  const admit = async (): Promise<string | SyncOutcome> => {
    const status = await openNoteSync()?.status();
    if (!status) return { result: 'off' };
    if (status.state === 'off') return { result: 'signed-out' };
    const { account } = status;
    if (facts.get('syncAccount') === null) await facts.set('syncAccount', account);
    return account === facts.get('syncAccount') ? account : { result: 'other-account', account };
  };

  const run = async (): Promise<SyncOutcome> => {
    await tidy();
    const noteSync = openNoteSync();
    if (!noteSync) return { result: 'off' };
    const account = await admit();
    if (typeof account !== 'string') return account;
    if (!(await isOnline())) return { result: 'offline' };

    const isWaiting =
      leftOut.skipped.includes('not-downloaded') || (await countPending(database, leftOut.setAside.here));
    if (isWaiting || !(await noteSync.isUnchanged())) {
      const pulled = await noteSync.pull();
      // A pull can be slow, and meanwhile the person may turn sync off or change account.
      const stillAdmitted = await admit();
      if (typeof stillAdmitted !== 'string') return stillAdmitted;
      const { entries, pending, changed } = await database.transaction((sql) => reconcile(sql, pulled.entries));
      if (changed) meals.afterPull();
      leftOut = { skipped: pulled.skipped, setAside: await noteSync.push(entries) };
      const unsent = new Set(leftOut.setAside.here.map(({ id }) => id));
      const sent = pending.filter(({ id }) => !unsent.has(id));
      await setSyncState(database, sent, 'synced');
    }
    await facts.set('lastSyncAt', now());
    return { result: 'synced', account, ...leftOut };
  };

  return () => run().catch(outcomeOf);
};
