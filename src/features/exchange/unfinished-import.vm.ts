import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePreferences } from '@/lib/preferences';
import { notesIn, unfinishedImportsIn } from './unfinished-import';

export const useUnfinishedImports = () => {
  const preferences = usePreferences();
  const values = useStore(preferences.values);
  return { notes: useMemo(() => notesIn(values), [values]), dismiss: unfinishedImportsIn(preferences).forget };
};
