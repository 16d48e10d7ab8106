import { usePreference, type Preferences } from '@/lib/preferences';

const PREFERENCE = 'unfinishedImport.v1';

/** Stored while rows are being written, so that an import that is killed can be reported at the next launch. */
export type UnfinishedImport = { fileName: string; rowsWritten: number; rowsNew: number };

export const noteUnfinishedImport = (preferences: Preferences, note: UnfinishedImport | null) =>
  preferences.set(PREFERENCE, note ? JSON.stringify(note) : '');

export const useUnfinishedImport = () => {
  const [json, setJson] = usePreference<string>(PREFERENCE, '');
  return { unfinished: json ? (JSON.parse(json) as UnfinishedImport) : null, dismiss: () => setJson('') };
};
