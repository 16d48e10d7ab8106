import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { HEALTH_QUERIES, useHealthStore } from '@/features/health/health.context';
import { useSampleData } from '@/features/health/sample.vm';
import { useTimelineStore } from '@/features/timeline/timeline.store';
import { usePreferences } from '@/lib/preferences';
import { dateKeyAt } from '@/lib/time/calendar';
import { refreshClock } from '@/lib/time/clock.store';
import { createImporter } from './import.store';
import { noteUnfinishedImport } from './unfinished-import';

/** The import on screen. Leaving the screen stops it. */
export const useImport = () => {
  const health = useHealthStore();
  const preferences = usePreferences();
  const cache = useQueryClient();
  const sample = useSampleData();
  const [{ view, pick, retry, confirm, cancel }] = useState(() =>
    createImporter({
      health,
      noteUnfinished: (note) => noteUnfinishedImport(preferences, note),
      onWritten(newest) {
        refreshClock();
        void cache.resetQueries({ queryKey: [HEALTH_QUERIES] });
        useTimelineStore.getState().showDay(dateKeyAt(newest));
      },
    }),
  );
  useEffect(() => cancel, [cancel]);
  const { job, picking } = useStore(view);
  return {
    job,
    busy: picking || job?.state === 'parsing' || job?.state === 'writing',
    pick,
    retry,
    confirm: () => Promise.all([sample.remove(), confirm()]),
    cancel,
  };
};

export type ImportModel = ReturnType<typeof useImport>;
