import { sum } from 'd3-array';
import { createStore } from 'zustand';
import type { HealthStore, RecordType } from '@/features/health/health.types';
import type { PickedFile } from '@/lib/files/files.types';
import { fingerprintOf } from '@/lib/files/fingerprint';
import { pickFile } from '@/lib/files/pick-file';
import { createCheckpoint } from './checkpoint';
import { DateOrderUnknown } from './csv/formats/date-order';
import type { DateOrder } from './csv/formats/format.types';
import { readCsv } from './csv/reader';
import { failureOf, UnusableFile } from './failure';
import { importedFileOf, newJob, type ImportJob } from './import-job';
import { planImport, summaryOf, type TypePlan } from './import-plan.service';
import { writeResumably } from './import-write.service';
import { waitingOutQuotas } from './quota';
import type { UnfinishedImports } from './unfinished-import';

type ImportSurroundings = {
  health: HealthStore;
  unfinished: UnfinishedImports;
  /** Gets the start of the row to show, however the writing ended. */
  onWritten: (newest: number) => void;
};

/** Of the check's progress. The rest is comparing the file with the store. */
const READING_SHARE = 0.5;

const NOT_OPENED = 'The file could not be opened. If it is in cloud storage, download it first.';
const BEGUN_OTHERWISE =
  'This file was partly imported in another time zone or order of day and month, so its readings would double. Finish it as it began, or dismiss that import first.';

/** One import at a time, from picking a file to its result. */
export const createImporter = ({ health, unfinished, onWritten }: ImportSurroundings) => {
  const view = createStore<{ job: ImportJob | null; picking: boolean }>(() => ({ job: null, picking: false }));
  let chosen: { file: PickedFile; dateOrder?: DateOrder } | null = null;
  let plans: TypePlan[] = [];
  let control = new AbortController();

  /** The tools of a job's work. Once another job has taken its place, it changes nothing on screen. */
  const toolsFor = ({ id }: ImportJob) => {
    const update = (change: Partial<ImportJob>) =>
      view.setState(({ job }) => ({ job: job?.id === id ? { ...job, ...change } : job }));
    const checkpoint = createCheckpoint(control.signal, (progress) => update({ progress }));
    return { update, checkpoint, store: waitingOutQuotas(health, control.signal, (waiting) => update({ waiting })) };
  };

  const included = (emptyTypes: RecordType[]) =>
    plans.filter(({ type, mayBeHidden }) => !mayBeHidden || emptyTypes.includes(type));
  const countNew = (emptyTypes: RecordType[]) => sum(included(emptyTypes), ({ fresh }) => fresh.length);

  const preview = async (file: PickedFile, dateOrder?: DateOrder) => {
    control.abort();
    const { signal } = (control = new AbortController());
    chosen = { file, dateOrder };
    plans = [];
    const job = newJob(file.name);
    view.setState({ job });
    const { update, checkpoint, store } = toolsFor(job);
    try {
      const terms = { now: Date.now(), dateOrder };
      const { entries, ...tally } = await readCsv(file, terms, (share) => checkpoint(share * READING_SHARE));
      update(tally);
      if (tally.rowsTotal === tally.rowsInvalid + tally.rowsNotGlucose) {
        throw new UnusableFile(tally.rowsInvalid ? 'The file has no valid row.' : 'The file has no glucose readings.');
      }
      const fingerprint = await fingerprintOf(file, () => checkpoint(READING_SHARE));
      const onCompared = (share: number) => checkpoint(READING_SHARE + share * (1 - READING_SHARE));
      const planned = await planImport(entries, store, onCompared, unfinished.linesOf(fingerprint));
      if (signal.aborted) return;
      const summary = { ...summaryOf(planned), fingerprint };
      const begun = unfinished.noteOn(importedFileOf({ ...job, ...summary }))?.dates;
      if (begun && begun.from !== summary.dates?.from) throw new UnusableFile(BEGUN_OTHERWISE);
      plans = planned;
      update({ ...summary, rowsNew: countNew([]), state: 'preview' });
    } catch (error) {
      if (error instanceof DateOrderUnknown) update({ state: 'preview', dateReadings: error.readings });
      else update({ state: 'failed', ...failureOf(error) });
    }
  };

  const write = async (job: ImportJob) => {
    const { update, checkpoint, store } = toolsFor(job);
    update({ state: 'writing', progress: 0 });
    const writing = writeResumably(included(job.emptyTypes), importedFileOf(job), { store, unfinished, checkpoint });
    plans = [];
    const { failure, ...written } = await writing;
    if (written.newest !== null) onWritten(written.newest);
    update(failure ? { ...written, state: 'failed', ...failureOf(failure) } : { ...written, state: 'done' });
  };

  const previewed = () => {
    const { job } = view.getState();
    return job?.state === 'preview' && !job.dateReadings ? job : null;
  };

  return {
    view,
    async pick() {
      if (view.getState().picking) return;
      view.setState({ picking: true });
      try {
        const picked = await pickFile();
        if (picked) void preview(picked);
      } catch {
        view.setState({ job: { ...newJob(''), state: 'failed', error: NOT_OPENED } });
      }
      view.setState({ picking: false });
    },
    /** Compares the same file with the store again, which leaves just the rows still to write. */
    retry: () => chosen && preview(chosen.file, chosen.dateOrder),
    chooseDateOrder: (order: DateOrder) => chosen && preview(chosen.file, order),
    /** Takes the person's word on whether their store has no records of a type. */
    setEmpty(type: RecordType, isEmpty: boolean) {
      const job = previewed();
      if (!job) return;
      const emptyTypes = job.emptyTypes.filter((other) => other !== type).concat(isEmpty ? [type] : []);
      view.setState({ job: { ...job, emptyTypes, rowsNew: countNew(emptyTypes) } });
    },
    async confirm() {
      const job = previewed();
      if (job) await write(job);
    },
    /** Writing stops after the batch in hand, and says how far it got. Anything else is dropped. */
    cancel() {
      control.abort();
      if (view.getState().job?.state === 'writing') return;
      plans = [];
      view.setState({ job: null });
    },
  };
};
