import { createStore, useStore } from 'zustand';
import type { Database } from '@/lib/database/database';
import { migrate } from '@/lib/database/migrate';
import { createServiceContext } from '@/lib/service-context';

type Value = string | number | boolean | null;

const SCHEMA = ['CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL)'];

/** Small remembered values, read once at launch. */
export const openPreferences = async (database: Database) => {
  await migrate(database, 'preferences', SCHEMA);
  const rows = await database.all<{ name: string; json: string }>('SELECT name, json FROM preferences');
  const values = createStore<Record<string, Value | undefined>>(() =>
    Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)])),
  );
  return {
    values,
    /** The value changes on screen only once it is stored. */
    async set(name: string, value: Value) {
      await database.run('INSERT OR REPLACE INTO preferences VALUES (?, ?)', [name, JSON.stringify(value)]);
      values.setState({ [name]: value });
    },
  };
};

export type Preferences = Awaited<ReturnType<typeof openPreferences>>;

export const [PreferencesContext, usePreferences] = createServiceContext<Preferences>('Preferences');

export const usePreference = <Kind extends Value>(name: string, fallback: Kind) => {
  const preferences = usePreferences();
  const value = useStore(preferences.values, (values) => values[name] ?? fallback) as Kind;
  return [value, (next: Kind) => preferences.set(name, next)] as const;
};
