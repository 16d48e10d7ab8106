import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { HEALTH_QUERIES, useHealthStore } from '@/features/health/health.context';
import { useSampleData } from '@/features/health/sample.vm';
import { timeline } from '@/features/timeline/timeline.store';
import { useOnForeground } from '@/lib/foreground';
import { usePreferences } from '@/lib/preferences';
import { dateKeyAt } from '@/lib/time/calendar';
import { refreshClock } from '@/lib/time/clock.store';
import { createImporter } from './import.store';
import { unfinishedImportsIn } from './unfinished-import';

/** The import on screen. Leaving the screen stops it. */
export const useImport = () => {
  const health = useHealthStore();
  const preferences = usePreferences();
  const cache = useQueryClient();
  const sample = useSampleData();
  const [{ view, ...actions }] = useState(() =>
    createImporter({
      health,
      unfinished: unfinishedImportsIn(preferences),
      onWritten(newest) {
        void sample.remove();
        refreshClock();
        void cache.resetQueries({ queryKey: [HEALTH_QUERIES] });
        timeline().showDay(dateKeyAt(newest));
      },
    }),
  );
  useEffect(() => actions.cancel, [actions.cancel]);
  const { job, picking } = useStore(view);
  // The person may be back from allowing the read that looked empty.
  useOnForeground(() => {
    if (!picking && job?.state === 'preview' && job.heldBack.length) void actions.retry();
  });
  return { ...actions, job, busy: picking || job?.state === 'parsing' || job?.state === 'writing' };
};

export type ImportModel = ReturnType<typeof useImport>;
