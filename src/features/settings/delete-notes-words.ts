import { STORE_WORDS } from '@/features/health/store-words';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { listLabel } from '@/lib/locale/lists';
import { countOf } from '@/lib/locale/numbers';

export type HeldNotes = { meals: number; keptEdits: number; photoCopies: number; damagedFile: boolean };

/** `unused` where this device has never synced; `partly` where some of the cloud's notes could not be read. */
export type CloudReach = 'unused' | 'reached' | 'partly' | 'off' | 'unreachable';

export type DeletionPlan = {
  held: HeldNotes;
  cloud: { name: string; reach: CloudReach } | null;
  reachesCarbs: boolean;
};

/** `2 meals and 1 kept edit`. Empty when there is nothing to delete. */
export const heldLabel = ({ meals, keptEdits, photoCopies, damagedFile }: HeldNotes, locale: PhoneLocale) => {
  const counts = Object.entries({ meal: meals, 'kept edit': keptEdits, 'copied photo': photoCopies });
  const named = counts.filter(([, count]) => count).map(([noun, count]) => countOf(count, noun, locale));
  return listLabel(damagedFile ? [...named, 'the damaged data file'] : named);
};

const HERE = 'Every meal on this device is deleted.';
const EVERYWHERE = 'Every meal is deleted, here and on all synced devices.';
const NOT_ARRIVED = 'Meals that have not reached this device will stay.';

const MEALS: Record<CloudReach, (cloud: string) => string> = {
  unused: () => HERE,
  reached: () => EVERYWHERE,
  partly: (cloud) => `${EVERYWHERE} Some notes in ${cloud} cannot be read just now, and will stay.`,
  off: (cloud) =>
    `${HERE} Sync is off, so the copies in ${cloud} and on your other devices stay until you turn it on. ${NOT_ARRIVED}`,
  unreachable: (cloud) =>
    `${HERE} ${cloud} cannot be reached just now, so the copies there and on your other devices stay until the next sync. ${NOT_ARRIVED}`,
};

/** What a deletion will take, and what it cannot reach. */
export const describeDeletion = ({ cloud, reachesCarbs }: DeletionPlan) =>
  [
    cloud ? MEALS[cloud.reach](cloud.name) : HERE,
    reachesCarbs
      ? `The carbs that this app wrote to ${STORE_WORDS.name} go too.`
      : `The app cannot reach its carbs in ${STORE_WORDS.name}. They stay there until it has access.`,
    'Your photo library and glucose readings stay. This cannot be undone.',
  ].join('\n\n');
