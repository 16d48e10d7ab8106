import { MINUTE, SECOND } from '@/lib/time/span';

const FIRST_RETRY = 4 * SECOND;
const LONGEST_RETRY = 15 * MINUTE;

// The jitter keeps a person's devices from all returning at once.
const retryDelay = (failures: number) => Math.min(FIRST_RETRY * 2 ** failures, LONGEST_RETRY) * (1 - Math.random() / 2);

/** Runs `work` one at a time. While started, it runs it again, ever later, for as long as it gives `retry`. */
export const createScheduler = (work: () => Promise<'done' | 'retry'>) => {
  let started = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest = Promise.resolve();
  let waiting = false;

  const runNext = async () => {
    waiting = false;
    clearTimeout(timer);
    if ((await work()) === 'done') failures = 0;
    else if (started) timer = setTimeout(request, retryDelay(failures++));
  };

  /** Resolves after a run that began after this call. Requests made during one run share the next. */
  const request = () => {
    if (!waiting) latest = latest.then(runNext);
    waiting = true;
    return latest;
  };

  return {
    request,
    /** Gives the function that stops it. */
    start(firstRunAfter: number) {
      started = true;
      timer = setTimeout(request, firstRunAfter);
      return () => {
        started = false;
        clearTimeout(timer);
      };
    },
  };
};
