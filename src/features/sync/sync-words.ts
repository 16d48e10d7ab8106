import type { PhoneLocale } from '@/lib/locale/locale.types';
import { countOf } from '@/lib/locale/numbers';
import { dateTimeLabel } from '@/lib/time/labels';
import { MAX_FILE_MB } from './cloud-file';
import type { PersonalCloud } from './cloud/cloud.types';
import type { LeftOut, SkipReason, SyncOutcome, SyncProgress } from './sync.types';

type SyncState = SyncProgress & { enabled: boolean; lastSyncAt: number | null; pending: number };
type SyncWords = { title: string; detail: string; warnings: string[] };

const SYNC_OFF = 'Sync off — notes stay on this device';
const NOTES_ARE_SAFE = 'Your notes are safe on this device.';

const SKIPPED: Record<SkipReason, string> = {
  'not-downloaded': 'Notes from another device have not arrived yet. The app will try again.',
  damaged: 'A damaged file in your cloud storage was skipped and left in place. Nothing here was changed by it.',
  'too-large': `A file over ${MAX_FILE_MB} MB in your cloud storage was skipped and left in place. Nothing here was changed by it.`,
  'newer-format': 'Another device uses a newer version of this app. Update it here to get those notes.',
};

const EXPOSED = 'The notes could not be left out of this phone’s iCloud backup. The app will try again.';

const leftOutWords = ({ skipped, setAside: { here, inCloud } }: LeftOut, locale: PhoneLocale) => {
  const words = [...new Set(skipped)].map((reason) => SKIPPED[reason]);
  const setAside = (count: number, where: string) =>
    `Set aside ${countOf(count, 'damaged meal', locale)} ${where}. The rest are synced.`;
  if (inCloud) words.push(`${setAside(inCloud, 'in your cloud storage')} Saving such a meal again replaces it.`);
  if (here.length) words.push(`${setAside(here.length, 'on this device')} Correct or delete it to sync it.`);
  return words;
};

const outcomeWords = (
  { name: cloud, signIn }: PersonalCloud,
  outcome: SyncOutcome | null,
  locale: PhoneLocale,
): [title: string, ...warnings: string[]] => {
  switch (outcome?.result) {
    case 'synced':
      return [`Synced with ${cloud}`, ...leftOutWords(outcome, locale)];
    case 'uploading':
      return [`Uploading to ${cloud}…`];
    case 'offline':
      return ['Offline — sync resumes when you reconnect'];
    case 'unreachable':
      return [`${cloud} is not answering`, `${NOTES_ARE_SAFE} The app will try again.`];
    case 'storage-full':
      return [`${cloud} storage is full`, `${NOTES_ARE_SAFE} Free some space in ${cloud} to sync them.`];
    case 'too-many-notes':
      return [`The notes are over ${MAX_FILE_MB} MB`, `${NOTES_ARE_SAFE} Delete some meals to sync again.`];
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
      return ['Sync failed', outcome.message];
    default:
      return [`Sync with ${cloud} is on`];
  }
};

export const describeSync = (cloud: PersonalCloud | null, state: SyncState, locale: PhoneLocale): SyncWords => {
  const { enabled, running, outcome, lastSyncAt, pending, exposedToBackup } = state;
  const off = (detail: string) => ({ title: SYNC_OFF, detail, warnings: exposedToBackup ? [EXPOSED] : [] });
  if (!cloud) return off('This version of the app has no cloud sync.');
  if (!enabled) return off(`With sync on, meal notes reach your other devices through your own ${cloud.name}.`);
  if (outcome?.result === 'signed-out') return off(`Sign in to ${cloud.name} in Settings, and allow this app.`);

  const [title, ...warnings] = outcomeWords(cloud, outcome, locale);
  const last = lastSyncAt === null ? 'Not synced yet' : `Last synced ${dateTimeLabel(lastSyncAt, locale)}`;
  const detail = pending ? `${last}\n${countOf(pending, 'change', locale)} waiting` : last;
  return { title: running ? 'Syncing…' : title, detail, warnings };
};
