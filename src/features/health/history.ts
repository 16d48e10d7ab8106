import { DAY } from '@/lib/time/span';
import { readImportKey } from './record-keys';

/** What a store shows without leave to read past data. It counts back from the grant, so this is the least. */
const RECENT_HISTORY = 30 * DAY;

/** The oldest reading shows how far reads reach, unless this app wrote it: an app always sees its own. */
export const provenReach = (oldest?: { time: number; key: string | null | undefined }) =>
  Math.min(Date.now() - RECENT_HISTORY, oldest && !readImportKey(oldest.key) ? oldest.time : Infinity);
