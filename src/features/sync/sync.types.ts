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

export type Stamp = Pick<CloudEntry, 'id' | 'updatedAt'>;

/** The entries that break the format, and so do not sync: this device's own, and how many the cloud holds. */
export type SetAside = { here: Stamp[]; inCloud: number };

/** Why a cloud file was left unread. */
export type SkipReason = 'not-downloaded' | 'damaged' | 'too-large' | 'newer-format';

export type NoteSync = {
  status(): Promise<{ state: 'off' } | { state: 'on'; account: string; lastSyncAt: number | null }>;
  /** Whether the cloud is as the last push left it. It costs one listing. */
  isUnchanged(): Promise<boolean>;
  /** The newest version of every entry. `sinceISO` is ignored: a cursor loses edits when devices' clocks differ. */
  pull(sinceISO?: string): Promise<{ entries: CloudEntry[]; skipped: SkipReason[] }>;
  /** Resolves once the cloud holds these entries, with those of the pull before it, bad ones apart. */
  push(entries: CloudEntry[]): Promise<SetAside>;
};

/** What a sync could not take. */
export type LeftOut = { skipped: SkipReason[]; setAside: SetAside };

/** How a run ended. */
export type SyncOutcome =
  | { result: 'off' | 'signed-out' | 'offline' | CloudProblem }
  | { result: 'other-account'; account: string }
  | ({ result: 'synced'; account: string } & LeftOut)
  | { result: 'failed'; message: string };

export type SyncProgress = {
  running: boolean;
  /** The last run's, or null before the first. */
  outcome: SyncOutcome | null;
  /** True while notes that should stay on this device could not be left out of its backup. */
  exposedToBackup: boolean;
};
