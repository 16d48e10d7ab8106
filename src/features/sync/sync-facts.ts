import type { Preferences } from '@/lib/preferences';

type SyncFacts = {
  syncEnabled: boolean;
  /** The account that this device's notes belong with. */
  syncAccount: string;
  /** The cloud file that holds exactly what this device does, edits still pending apart. */
  syncedFile: string;
  lastSyncAt: number;
};

/** The little that sync remembers between launches. */
export const syncFactsIn = (preferences: Preferences) => {
  const get = <Name extends keyof SyncFacts>(name: Name) =>
    (preferences.values.getState()[name] ?? null) as SyncFacts[Name] | null;
  return {
    get,
    async set<Name extends keyof SyncFacts>(name: Name, value: SyncFacts[Name] | null) {
      if (value !== get(name)) await preferences.set(name, value);
    },
  };
};

export type SyncFactStore = ReturnType<typeof syncFactsIn>;
