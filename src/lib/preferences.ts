import { createStore, useStore } from 'zustand';
import type { Database } from '@/lib/database/database';
import { migrate } from '@/lib/database/migrate';
import { createServiceContext } from '@/lib/service-context';

type Value = string | number | boolean | null;

const SCHEMA = ['CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL)'];

const parse = (json: string): unknown => {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
};

/** Small remembered values, read once at launch. A stored one may be anything, so its reader checks it. */
export const openPreferences = async (database: Database) => {
  await migrate(database, 'preferences', SCHEMA);
  const rows = await database.all<{ name: string; json: string }>('SELECT name, json FROM preferences');
  const values = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(rows.map(({ name, json }) => [name, parse(json)])),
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

/** Gives `fallback` unless the stored value is of its type, and among `choices` where there are any. */
export const usePreference = <Kind extends Value>(name: string, fallback: Kind, choices?: readonly Kind[]) => {
  const preferences = usePreferences();
  const stored = useStore(preferences.values, (values) => values[name]) as Kind;
  const isUsable = typeof stored === typeof fallback && (!choices || choices.includes(stored));
  return [isUsable ? stored : fallback, (next: Kind) => preferences.set(name, next)] as const;
};
