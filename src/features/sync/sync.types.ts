import type { MealContent } from '@/features/meals/meal.types';
import type { CloudProblem } from './cloud/cloud.types';

/** One version of a meal, as the cloud holds it. */
export type CloudEntry = {
  id: string;
  updatedAt: number;
  /** This version's random tag, then those of the versions that it was made from, newest first. */
  history: string[];
  /** Null once deleted. */
  meal: (MealContent & { createdAt: number }) | null;
};

/** Why a cloud file was left unread. */
export type SkipReason = 'not-downloaded' | 'damaged' | 'newer-format';

export type NoteSync = {
  status(): Promise<{ state: 'off' } | { state: 'on'; account: string; lastSyncAt: number | null }>;
  /** Whether the cloud holds exactly what was last pushed. It costs one listing. */
  isUnchanged(): Promise<boolean>;
  /** The newest version of every entry. `sinceISO` is ignored: a cursor loses edits when devices' clocks differ. */
  pull(sinceISO?: string): Promise<{ entries: CloudEntry[]; skipped: SkipReason[] }>;
  /** Resolves once the cloud holds these entries, with those of the pull before it. */
  push(entries: CloudEntry[]): Promise<void>;
};

/** How a run ended. */
export type SyncOutcome =
  | { result: 'off' | 'signed-out' | 'offline' | CloudProblem }
  | { result: 'other-account'; account: string }
  | { result: 'synced'; account: string; skipped: SkipReason[] }
  | { result: 'failed'; message: string };

/** `outcome` is the last run's, or null before the first. */
export type SyncProgress = { running: boolean; outcome: SyncOutcome | null };
