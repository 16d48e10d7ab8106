import { useEffect, useRef, useState } from 'react';
import { useHealthStore } from '@/features/health/health.context';
import { ALL_TIME } from '@/features/health/time-range';
import { explain } from '@/lib/errors';
import { createDraftFile } from '@/lib/files/draft-file';
import type { OutgoingFile } from '@/lib/files/files.types';
import { shiftDate } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { createCheckpoint } from './checkpoint';
import { exportCsv, type ExportResult } from './export.service';
import { validateExport, type ExportChoices } from './export.validation';
import { failureOf, type Remedy } from './failure';
import { waitingOutQuotas } from './quota';

type ExportJob =
  | { state: 'writing'; progress: number; waiting: boolean }
  | { state: 'empty' }
  | ({ state: 'done'; sharing: boolean; shareError: string | null } & ExportResult)
  | { state: 'failed'; error: string; remedy: Remedy };

const firstChoices = (): ExportChoices => {
  const { today } = useClock.getState();
  return {
    dates: 'all',
    from: shiftDate(today, -1, 'month'),
    to: today,
    types: { glucose: true, steps: true, workout: true },
  };
};

/** The export form and its job. Leaving the screen cancels it. */
export const useExport = () => {
  const health = useHealthStore();
  const [choices, setChoices] = useState(firstChoices);
  const [job, setJob] = useState<ExportJob | null>(null);
  const control = useRef<AbortController>(null);
  useEffect(() => () => control.current?.abort(), []);
  const { request, errors } = validateExport(choices);
  const busy = job?.state === 'writing' || (job?.state === 'done' && job.sharing);

  const share = async (result: ExportResult, files: OutgoingFile[]) => {
    const show = (sharing: boolean, shareError: string | null = null) =>
      setJob({ ...result, state: 'done', sharing, shareError });
    show(true);
    try {
      // A second share sheet cannot open over the first.
      for (const file of files) await file.share();
      show(false);
    } catch (error) {
      show(false, explain(error));
    }
  };

  const run = async () => {
    if (!request) return;
    control.current?.abort();
    const { signal } = (control.current = new AbortController());
    const showProgress = (progress: number) => setJob({ state: 'writing', progress, waiting: false });
    const showWaiting = (waiting: boolean) => setJob((now) => (now?.state === 'writing' ? { ...now, waiting } : now));
    showProgress(0);
    try {
      const checkpoint = createCheckpoint(signal, showProgress);
      const store = waitingOutQuotas(health, signal, showWaiting);
      const result = await exportCsv(request, { store, createDraft: createDraftFile, checkpoint });
      if (result) await share(result, result.files);
      else setJob({ state: 'empty' });
    } catch (error) {
      if (!signal.aborted) setJob({ state: 'failed', ...failureOf(error) });
    }
  };

  return {
    choices,
    errors,
    job,
    busy,
    canRun: request !== null,
    span: request?.span ?? ALL_TIME,
    choose(change: Partial<ExportChoices>) {
      setChoices((current) => ({ ...current, ...change }));
      if (!busy) setJob(null);
    },
    run,
    shareAgain: (file: OutgoingFile) => job?.state === 'done' && share(job, [file]),
    /** Stops the job, or clears its outcome. */
    cancel() {
      control.current?.abort();
      setJob(null);
    },
  };
};

export type ExportModel = ReturnType<typeof useExport>;
