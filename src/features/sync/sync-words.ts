import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countOf } from '@/lib/locale/numbers';
import { dateTimeLabel } from '@/lib/time/labels';
import type { PersonalCloud } from './cloud/cloud.types';
import type { SkipReason, SyncOutcome, SyncProgress } from './sync.types';

type SyncState = SyncProgress & { enabled: boolean; lastSyncAt: number | null; pending: number };
type SyncWords = { title: string; detail: string; warnings: string[] };

const SYNC_OFF = 'Sync off — notes stay on this device';
const NOTES_ARE_SAFE = 'Your notes are safe on this device.';

const SKIPPED: Record<SkipReason, string> = {
  'not-downloaded': 'Notes from another device have not arrived yet. The app will try again.',
  damaged: 'A damaged file in your cloud storage was skipped and left in place. Nothing here was changed by it.',
  'newer-format': 'Another device uses a newer version of this app. Update it here to get those notes.',
};

const outcomeWords = (
  { name: cloud, signIn }: PersonalCloud,
  outcome: SyncOutcome | null,
): [title: string, ...warnings: string[]] => {
  switch (outcome?.result) {
    case 'synced':
      return [`Synced with ${cloud}`, ...[...new Set(outcome.skipped)].map((reason) => SKIPPED[reason])];
    case 'uploading':
      return [`Uploading to ${cloud}…`];
    case 'offline':
      return ['Offline — sync resumes when you reconnect'];
    case 'unreachable':
      return [`${cloud} is not answering`, `${NOTES_ARE_SAFE} The app will try again.`];
    case 'storage-full':
      return [`${cloud} storage is full`, `${NOTES_ARE_SAFE} Free some space in ${cloud} to sync them.`];
    case 'access-lost':
      return [`Access to ${cloud} was lost`, `${NOTES_ARE_SAFE} Connect again to sync them.`];
    case 'other-account': {
      // The phone's own account is known only by an opaque token.
      const which = signIn ? ` (${outcome.account})` : '';
      return [
        'Sync paused',
        `This is a different ${cloud} account${which}. Upload this device’s notes to it, and get the notes that it holds?`,
      ];
    }
    case 'failed':
      return ['Sync failed', `${NOTES_ARE_SAFE} The app will try again. ${outcome.message}`];
    default:
      return [`Sync with ${cloud} is on`];
  }
};

export const describeSync = (cloud: PersonalCloud | null, state: SyncState, locale: PhoneLocale): SyncWords => {
  const { enabled, running, outcome, lastSyncAt, pending } = state;
  const off = (detail: string) => ({ title: SYNC_OFF, detail, warnings: [] });
  if (!cloud) return off('This version of the app has no cloud sync.');
  if (!enabled) return off(`With sync on, meal notes reach your other devices through your own ${cloud.name}.`);
  if (outcome?.result === 'signed-out') return off(`Sign in to ${cloud.name} in Settings, and allow this app.`);

  const [title, ...warnings] = outcomeWords(cloud, outcome);
  const last = lastSyncAt === null ? 'Not synced yet' : `Last synced ${dateTimeLabel(lastSyncAt, locale)}`;
  const detail = pending ? `${last}\n${countOf(pending, 'change', locale)} waiting` : last;
  return { title: running ? 'Syncing…' : title, detail, warnings };
};
