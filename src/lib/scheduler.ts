import { createQueue } from '@/lib/queue';
import { MINUTE, SECOND } from '@/lib/time/span';

const FIRST_RETRY = 4 * SECOND;

// The jitter keeps a person's devices from all returning at once.
const retryDelay = (failures: number) => Math.min(FIRST_RETRY * 2 ** failures, MINUTE) * (1 - Math.random() / 2);

/** When to run next: only when asked, in a minute, or soon and then ever later, up to a minute. */
export type NextRun = 'on-request' | 'in-a-minute' | 'retry';

/** Runs `work` one at a time. While started, it runs it again when `work` says. A throw counts as `retry`. */
export const createScheduler = (work: () => Promise<NextRun>) => {
  const inTurn = createQueue();
  let started = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waiting: Promise<void> | undefined;

  const run = async () => {
    waiting = undefined;
    clearTimeout(timer);
    const next = await work().catch((): NextRun => 'retry');
    if (next !== 'retry') failures = 0;
    if (started && next !== 'on-request') runAfter(next === 'retry' ? retryDelay(failures++) : MINUTE);
  };

  /** Resolves after a run that began after this call. Requests made during one run share the next. */
  const request = () => (waiting ??= inTurn(run));

  const runAfter = (delay: number) => {
    clearTimeout(timer);
    timer = setTimeout(request, delay);
  };

  return {
    request,
    /** Gives the function that stops it. */
    start(firstRunAfter: number) {
      started = true;
      runAfter(firstRunAfter);
      return () => {
        started = false;
        clearTimeout(timer);
      };
    },
  };
};
