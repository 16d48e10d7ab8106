import { ExplainedError } from '@/lib/errors';

// Long enough for a page that is reloading to let go.
const WAIT_MS = 3000;

let isHeld = false;

/** Only one tab can open the browser's database. The lock is held until this one closes. */
export const claimDatabase = async () => {
  if (isHeld) return;
  await new Promise<void>((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request('glucose-timeline-database', { signal: AbortSignal.timeout(WAIT_MS) }, holdForever)
      .catch(() =>
        reject(new ExplainedError('Glucose Timeline is open in another tab. Close that tab, then try again.')),
      );
  });
  isHeld = true;
};
