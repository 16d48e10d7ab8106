// Metro bundles whole modules, and zod's other entry points bring every locale: half a megabyte more.
import { z } from 'zod/v3';
import { areCarbsAllowed, isNoteAllowed } from '@/features/meals/meal.validation';
import type { CloudEntry, SkipReason } from './sync.types';

const FORMAT = 1;

// An image view would fetch a web address, so a photo id may have no scheme but a photo library's.
const OTHER_SCHEME = /^(?!ph:|content:)[^/]*:/i;

const LAST_DATE = 8.64e15;
const instant = z.number().gte(-LAST_DATE).lte(LAST_DATE);
const name = z.string().min(1);

const ENVELOPE = z.object({ format: z.number().int(), entries: z.optional(z.unknown()) });

const ENTRIES = z.array(
  z.object({
    id: name,
    updatedAt: z.number().int().safe().gte(0),
    history: z.array(name).min(1),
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
