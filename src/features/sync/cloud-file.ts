import * as z from 'zod/mini';
import { areCarbsAllowed, isNoteAllowed } from '@/features/meals/meal.validation';
import type { CloudEntry, SkipReason } from './sync.types';

const FORMAT = 1;

// An image view would fetch a web address, so a photo id may have no scheme but a photo library's.
const OTHER_SCHEME = /^(?!ph:|content:)[^/]*:/i;

const LAST_DATE = 8.64e15;
const instant = z.number().check(z.gte(-LAST_DATE), z.lte(LAST_DATE));
const name = z.string().check(z.minLength(1));

const ENVELOPE = z.object({ format: z.int(), entries: z.optional(z.unknown()) });

const ENTRIES = z.array(
  z.object({
    id: name,
    updatedAt: z.int().check(z.gte(0)),
    history: z.array(name).check(z.minLength(1)),
    meal: z.nullable(
      z.object({
        createdAt: instant,
        time: instant,
        readingId: z.nullable(z.string()),
        photoAssetId: z.nullable(z.string().check(z.refine((id) => !OTHER_SCHEME.test(id)))),
        photoTakenAt: z.nullable(instant),
        note: z.string().check(z.refine(isNoteAllowed)),
        carbsG: z.nullable(z.number().check(z.refine(areCarbsAllowed))),
      }),
    ),
  }),
);

export const encodeCloudFile = (entries: CloudEntry[]) => JSON.stringify({ format: FORMAT, entries });

/** Every entry, or the reason that none can be trusted. */
export const decodeCloudFile = (text: string): CloudEntry[] | SkipReason => {
  try {
    const { format, entries } = ENVELOPE.parse(JSON.parse(text));
    if (format !== FORMAT) return format > FORMAT ? 'newer-format' : 'damaged';
    return ENTRIES.parse(entries);
  } catch {
    return 'damaged';
  }
};
