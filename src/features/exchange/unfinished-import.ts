import { z } from 'zod/v3';
import type { Preferences } from '@/lib/preferences';
import type { LineSet } from './line-set';

const NOTES = 'unfinishedImports.v2';
/** Apart from the notes, which are saved every second, since it can be large. */
const LINES = 'unfinishedImportLines.v1';
/** One note, with a file's name and no fingerprint. It joins the others when they are next saved. */
const FIRST_NOTE = 'unfinishedImport.v1';

const counts = { rowsWritten: z.number(), rowsNew: z.number() };

const noteSchema = z.object({
  fingerprint: z.nullable(z.string()),
  /** The file's name or, where that may hold a person's, its format. */
  title: z.string(),
  dates: z.nullable(z.object({ from: z.number(), to: z.number() })),
  ...counts,
});
const notesSchema = z.array(noteSchema);
const linesSchema = z.record(z.string(), z.array(z.number()));
const firstNoteSchema = z.object({ fileName: z.string(), ...counts });

/** Stored while rows are being written, so that an import that is killed can be reported and finished. */
export type UnfinishedImport = z.infer<typeof noteSchema>;

export type ImportedFile = Omit<UnfinishedImport, keyof typeof counts>;

type Values = ReturnType<Preferences['values']['getState']>;

const decoded = <Stored>(json: Values[string], schema: z.ZodType<Stored>) => {
  try {
    return json ? schema.parse(JSON.parse(String(json))) : null;
  } catch {
    return null;
  }
};

export const notesIn = (values: Values): UnfinishedImport[] => {
  const first = decoded(values[FIRST_NOTE], firstNoteSchema);
  const notes = decoded(values[NOTES], notesSchema);
  if (notes || !first) return notes ?? [];
  return [
    { fingerprint: null, title: first.fileName, dates: null, rowsWritten: first.rowsWritten, rowsNew: first.rowsNew },
  ];
};

const isAbout = (note: UnfinishedImport, { fingerprint, title }: ImportedFile) =>
  note.fingerprint ? note.fingerprint === fingerprint : note.title === title;

/** Every import that began and has been neither finished nor dismissed. */
export const unfinishedImportsIn = ({ values, set }: Preferences) => {
  const allLines = () => decoded(values.getState()[LINES], linesSchema) ?? {};

  const replace = async (old: UnfinishedImport, ...replacement: UnfinishedImport[]) => {
    const others = notesIn(values.getState()).filter((note) => !isAbout(note, old));
    await set(NOTES, JSON.stringify([...others, ...replacement]));
    if (values.getState()[FIRST_NOTE]) await set(FIRST_NOTE, '');
  };

  const setLines = async ({ fingerprint }: UnfinishedImport, lines?: LineSet) => {
    if (fingerprint) await set(LINES, JSON.stringify({ ...allLines(), [fingerprint]: lines }));
  };

  return {
    noteOn: (file: ImportedFile) => notesIn(values.getState()).find((note) => isAbout(note, file)),
    /** The lines that earlier runs of the file set out to write. */
    linesOf: (fingerprint: string): LineSet => allLines()[fingerprint] ?? [],
    async begin(note: UnfinishedImport, lines: LineSet) {
      await replace(note, note);
      await setLines(note, lines);
    },
    update: (note: UnfinishedImport) => replace(note, note),
    async forget(note: UnfinishedImport) {
      await setLines(note);
      await replace(note);
    },
  };
};

export type UnfinishedImports = ReturnType<typeof unfinishedImportsIn>;
