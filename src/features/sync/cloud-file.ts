// Metro bundles whole modules, and zod's other entry points bring every locale: half a megabyte more.
import { z } from 'zod/v3';
import { areCarbsAllowed, isNoteAllowed } from '@/features/meals/meal.validation';
import { CloudFailure } from './cloud/cloud.types';
import type { CloudEntry, SkipReason, Stamp } from './sync.types';

const FORMAT = 1;

export const MAX_FILE_MB = 32;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1_000_000;

// A file with more is damaged as a whole, and reading on would only cost time.
const MAX_BAD_ENTRIES = 100;

// A device that misses more edits of one meal than this keeps its own as a conflict: needless, but nothing is lost.
export const HISTORY_LIMIT = 16;

// An image view would fetch a web address, so a photo id may have no scheme but a photo library's.
const OTHER_SCHEME = /^(?!ph:|content:)[^/]*:/i;

const LAST_DATE = 8.64e15;
const instant = z.number().gte(-LAST_DATE).lte(LAST_DATE);
// ASCII, since SQLite alters some other text, and an altered id would be a second meal.
const name = z.string().regex(/^[ -~]+$/);

const ENVELOPE = z.object({ format: z.number().int(), entries: z.optional(z.unknown()) });

const STAMP = z.object({ id: name, updatedAt: z.number().int().safe().gte(0) });

const ENTRY = STAMP.extend({
  // The length comes first, since zod would report on every item of a huge list.
  history: z
    .custom<unknown[]>((tags) => Array.isArray(tags) && tags.length <= HISTORY_LIMIT)
    .pipe(z.array(name).min(1)),
  meal: z.nullable(
    z.object({
      createdAt: instant,
      time: instant,
      readingId: z.nullable(z.string()),
      photoAssetId: z.nullable(z.string().refine((id) => !OTHER_SCHEME.test(id))),
      photoTakenAt: z.nullable(instant),
      note: z.string().refine(isNoteAllowed),
      carbsG: z.nullable(z.number().refine(areCarbsAllowed)),
    }),
  ),
});

/** Stands for an entry that breaks the format, with its id and stamp where those can be read. */
export type BadEntry = { bad: true; stamp?: Stamp };

export const isValidEntry = (entry: CloudEntry) => ENTRY.safeParse(entry).success;

export const encodeCloudFile = (entries: CloudEntry[]) => {
  const text = JSON.stringify({ format: FORMAT, entries });
  // No device would read it, and it would replace the files that they do read.
  if (new TextEncoder().encode(text).length > MAX_FILE_BYTES) throw new CloudFailure('too-many-notes');
  return text;
};

const decodeEntries = (values: unknown[]) => {
  const decoded: (CloudEntry | BadEntry)[] = [];
  let bad = 0;
  for (const value of values) {
    const { data } = ENTRY.safeParse(value);
    if (!data && ++bad > MAX_BAD_ENTRIES) return 'damaged';
    decoded.push(data ?? { bad: true, stamp: STAMP.safeParse(value).data });
  }
  return decoded;
};

/** Every entry, good or bad, or the reason that none can be trusted. */
export const decodeCloudFile = (text: string): (CloudEntry | BadEntry)[] | SkipReason => {
  try {
    const { format, entries } = ENVELOPE.parse(JSON.parse(text));
    if (format > FORMAT) return 'newer-format';
    return format === FORMAT && Array.isArray(entries) ? decodeEntries(entries) : 'damaged';
  } catch {
    return 'damaged';
  }
};
