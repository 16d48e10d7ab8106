import { QuotaReached } from '@/features/health/health.errors';
import type { HealthStore } from '@/features/health/health.types';
import { MINUTE } from '@/lib/time/span';
import { Cancelled } from './checkpoint';

/** Health Connect does not say when it will take calls again, so it is asked this often. */
const QUOTA_PAUSE = MINUTE;

const pause = (signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    const end = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, QUOTA_PAUSE);
    signal.addEventListener('abort', end);
  });

/** The store for a long job: a call that meets a quota waits and is made again, until it works or the job is cancelled. */
export const waitingOutQuotas = (
  store: HealthStore,
  signal: AbortSignal,
  onWaiting: (waiting: boolean) => void,
): HealthStore => {
  const patiently = async <Result>(call: () => Promise<Result>) => {
    for (let hasWaited = false; !signal.aborted; hasWaited = true) {
      try {
        const result = await call();
        if (hasWaited) onWaiting(false);
        return result;
      } catch (error) {
        if (!(error instanceof QuotaReached) || signal.aborted) throw error;
      }
      onWaiting(true);
      await pause(signal);
    }
    throw new Cancelled();
  };
  return {
    ...store,
    query: (...request) => patiently(() => store.query(...request)),
    extent: (type) => patiently(() => store.extent(type)),
    writeBatch: (records) => patiently(() => store.writeBatch(records)),
  };
};
