import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import type { HealthStore } from '@/features/health/health.types';
import { messageOf } from '@/lib/errors';
import type { PickedFile } from '@/lib/files/files.types';
import { pickFile } from '@/lib/files/pick-file';
import { SECOND } from '@/lib/time/span';
import { createCheckpoint } from './checkpoint';
import type { Entry } from './entry';
import { failureOf, type Remedy } from './failure';
import { planImport, type ImportPlan } from './import-plan.service';
import { writeImport } from './import-write.service';
import type { UnfinishedImport } from './unfinished-import';

export type ImportJob = Omit<ImportPlan, 'groups'> & {
  id: string;
  fileName: string;
  state: 'parsing' | 'preview' | 'writing' | 'done' | 'failed';
  error: string | null;
  remedy: Remedy;
  /** From 0 to 1, while parsing or writing. */
  progress: number;
  rowsWritten: number;
};

type ImportSurroundings = {
  health: HealthStore;
  noteUnfinished: (note: UnfinishedImport | null) => Promise<void>;
  /** Gets the start of the row to show, however the writing ended. */
  onWritten: (newest: number) => void;
};

const NOTE_INTERVAL = SECOND;

const newJob = (fileName: string): ImportJob => ({
  id: randomUUID(),
  fileName,
  state: 'parsing',
  error: null,
  remedy: null,
  progress: 0,
  rowsTotal: 0,
  rowsNew: 0,
  rowsSkipped: 0,
  rowsInvalid: 0,
  rowsWritten: 0,
  problems: [],
  unknownWorkouts: 0,
  findings: [],
});

/** One import at a time, from picking a file to its result. */
export const createImporter = ({ health, noteUnfinished, onWritten }: ImportSurroundings) => {
  const view = createStore<{ job: ImportJob | null; picking: boolean }>(() => ({ job: null, picking: false }));
  const update = (change: Partial<ImportJob>) => view.setState(({ job }) => ({ job: job && { ...job, ...change } }));
  let file: PickedFile | null = null;
  let groups: Entry[][] = [];
  let control = new AbortController();

  const preview = async (picked: PickedFile) => {
    control.abort();
    const { signal } = (control = new AbortController());
    file = picked;
    groups = [];
    view.setState({ job: newJob(picked.name) });
    try {
      const checkpoint = createCheckpoint(signal, (progress) => update({ progress }));
      const { groups: planned, ...counts } = await planImport(picked, health, checkpoint);
      if (signal.aborted) return;
      groups = planned;
      update({ ...counts, state: 'preview' });
    } catch (error) {
      if (!signal.aborted) update({ state: 'failed', ...failureOf(error) });
    }
  };

  const write = async ({ fileName, rowsNew }: ImportJob) => {
    update({ state: 'writing', progress: 0 });
    const checkpoint = createCheckpoint(control.signal, (progress) => update({ progress }));
    let notedAt = -Infinity;
    const { rowsWritten, newest, failure } = await writeImport(groups.splice(0), health, async (rowsWritten) => {
      await checkpoint(rowsWritten / rowsNew);
      if (performance.now() - notedAt < NOTE_INTERVAL) return;
      await noteUnfinished({ fileName, rowsWritten, rowsNew });
      notedAt = performance.now();
    });
    if (newest !== null) onWritten(newest);
    if (rowsWritten || !failure) {
      // The result on screen matters more than the note, whose only fault would be to linger.
      await noteUnfinished(failure ? { fileName, rowsWritten, rowsNew } : null).catch(() => {});
    }
    update(failure ? { state: 'failed', rowsWritten, ...failureOf(failure) } : { state: 'done', rowsWritten });
  };

  return {
    view,
    async pick() {
      if (view.getState().picking) return;
      view.setState({ picking: true });
      try {
        const picked = await pickFile();
        if (picked) void preview(picked);
      } catch (error) {
        view.setState({ job: { ...newJob(''), state: 'failed', error: messageOf(error) } });
      }
      view.setState({ picking: false });
    },
    /** Compares the same file with the store again, which leaves just the rows still to write. */
    retry: () => file && preview(file),
    async confirm() {
      const { job } = view.getState();
      if (job?.state === 'preview') await write(job);
    },
    /** Writing stops after the batch in hand, and says how far it got. Anything else is dropped. */
    cancel() {
      control.abort();
      if (view.getState().job?.state === 'writing') return;
      groups = [];
      view.setState({ job: null });
    },
  };
};
