import type { Preferences } from '@/lib/preferences';

type SyncFacts = {
  syncEnabled: boolean;
  /** The account that this device's notes belong with. */
  syncAccount: string;
  /** The cloud file that holds exactly what this device does, edits still pending apart. Empty if both hold nothing. */
  syncedFile: string;
  lastSyncAt: number;
};

const TYPES = { syncEnabled: 'boolean', syncAccount: 'string', syncedFile: 'string', lastSyncAt: 'number' };

/** The little that sync remembers between launches. A fact that cannot be read is null. */
export const syncFactsIn = (preferences: Preferences) => {
  const get = <Name extends keyof SyncFacts>(name: Name) => {
    const stored = preferences.values.getState()[name];
    return typeof stored === TYPES[name] ? (stored as SyncFacts[Name]) : null;
  };
  return {
    get,
    async set<Name extends keyof SyncFacts>(name: Name, value: SyncFacts[Name] | null) {
      if (value !== get(name)) await preferences.set(name, value);
    },
  };
};

export type SyncFactStore = ReturnType<typeof syncFactsIn>;
