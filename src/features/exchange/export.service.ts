import type { HealthStore, RecordType } from '@/features/health/health.types';
import type { DraftFile, OutgoingFile } from '@/lib/files/files.types';
import { dateKeyAt } from '@/lib/time/calendar';
import { spanLength, type Span } from '@/lib/time/span';
import { checkAccess, READ_SPAN } from './access';
import type { Checkpoint } from './checkpoint';
import { MAX_EXPORT_BYTES } from './csv/format';
import { SECTION_REACH, sectionEnd } from './duplicates';
import { entryOf, type Entry, type Finding } from './entry';
import { createExportParts } from './export-parts';
import { isImportable } from './limits';

/** A null span means all dates. */
export type ExportRequest = { types: readonly RecordType[]; span: Span | null };

export type ExportResult = {
  files: OutgoingFile[];
  findings: Finding[];
  /** Rows that an import will count as invalid, such as a reading of 900 mg/dL. */
  rowsRefused: number;
  /** When the oldest and the newest row start. */
  first: number;
  last: number;
};

type ExportSurroundings = {
  store: HealthStore;
  createDraft: () => DraftFile;
  checkpoint: Checkpoint;
  maxBytes?: number;
};

/** The part of the span in which the store has records of a type. It may be empty. */
const storedSpan = async (store: HealthStore, type: RecordType, span: Span | null): Promise<Span> => {
  const extent = await store.extent(type);
  if (!extent) return { from: 0, to: 0 };
  const from = Math.max(extent.first, span?.from ?? -Infinity);
  return { from, to: Math.max(from, Math.min(extent.last + 1, span?.to ?? Infinity)) };
};

/** Reads a span piece by piece, and hands it over in the sections between which a file may end. */
const readInSections = async (
  store: HealthStore,
  type: RecordType,
  span: Span,
  onSection: (section: Entry[]) => void,
  onReached: (time: number) => Promise<void>,
) => {
  let entries: Entry[] = [];
  for (let from = span.from; from < span.to; from += READ_SPAN) {
    await onReached(from);
    const to = Math.min(from + READ_SPAN, span.to);
    entries = entries.concat((await store.query(type, from, to, { energy: 'required' })).map(entryOf));
    // Where a section ends depends on the entries after it, so the last few wait for the next read.
    const heldBack = to < span.to ? SECTION_REACH : 0;
    let next = 0;
    while (entries.length - next > heldBack) onSection(entries.slice(next, (next = sectionEnd(entries, next))));
    entries = entries.slice(next);
  }
};

/** Writes the chosen records as CSV files. Null if there are none. On any failure it leaves no file. */
export const exportCsv = async (
  { types, span }: ExportRequest,
  { store, createDraft, checkpoint, maxBytes = MAX_EXPORT_BYTES }: ExportSurroundings,
): Promise<ExportResult | null> => {
  await checkAccess(store, 'read', types);
  const spans = await Promise.all(types.map((type) => storedSpan(store, type, span)));
  const timeTotal = spans.reduce((sum, stored) => sum + spanLength(stored), 0);
  const parts = createExportParts(createDraft, maxBytes);
  const findings: Finding[] = [];
  let timeDone = 0;
  let rowsRefused = 0;
  let first = Infinity;
  let last = -Infinity;
  try {
    for (const [index, type] of types.entries()) {
      const stored = spans[index];
      const finding: Finding = { type, count: 0, first: null };
      const onSection = (section: Entry[]) => {
        parts.add(section);
        const now = Date.now();
        rowsRefused += section.filter((entry) => !isImportable(entry, now)).length;
        finding.count += section.length;
        finding.first ??= section[0].start;
        first = Math.min(first, finding.first);
        last = Math.max(last, section[section.length - 1].start);
      };
      const onReached = (time: number) => checkpoint((timeDone + time - stored.from) / timeTotal);
      await readInSections(store, type, stored, onSection, onReached);
      findings.push(finding);
      timeDone += spanLength(stored);
    }
    // Access that was withdrawn meanwhile would have read as empty.
    await checkAccess(store, 'read', types);
    await checkpoint(1);
    if (first > last) return null;
    const files = parts.finish(`glucose-timeline-${dateKeyAt(first)}-to-${dateKeyAt(last)}`);
    return { files, findings, rowsRefused, first, last };
  } catch (error) {
    parts.discard();
    throw error;
  }
};
