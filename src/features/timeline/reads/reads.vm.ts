import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import { useShownHealth, type ShownHealth } from '@/features/health/reader.vm';
import { remembered } from '@/lib/remembered';
import type { Period } from '@/lib/time/calendar';
import { refreshClock } from '@/lib/time/clock.store';
import { readLastReading } from './last-reading';
import { followLateData, isStillArriving } from './lateness';
import type { PeriodData } from './period-data';
import { createPeriodReader } from './period-reader';
import type { Round } from './sample-shelf';

const periodReaderFor = remembered(createPeriodReader);

/**
 * The round is a health query too, so whatever invalidates or resets those also outdates the kept samples. It is found
 * without waiting, so that the store is asked for glucose before anything else on the screen.
 */
const currentRound = (client: QueryClient, health: ShownHealth['queryKey']) => {
  const key = [...health, 'round'];
  const last = client.getQueryState<Round>(key);
  if (last?.data && !last.isInvalidated) return last.data;
  const round: Round = {};
  client.setQueryDefaults(key, { gcTime: Infinity });
  client.setQueryData(key, round);
  return round;
};

const periodQuery = ({ reader, queryKey: health }: ShownHealth, period: Period) =>
  queryOptions({
    // The days' boundaries are in the key, so a change of time zone computes afresh.
    queryKey: [...health, 'period', period.from, period.to, period.days.map(({ to }) => to).join()],
    queryFn: async ({ client, queryKey }): Promise<PeriodData> => {
      const shown = client.getQueryData<PeriodData>(queryKey);
      const data = await periodReaderFor(reader)(period, currentRound(client, health), shown);
      // A reading that has just arrived must not be later than the screen's idea of now.
      if (data !== shown && isStillArriving(period, Date.now())) refreshClock();
      return data;
    },
    // Another view may have found a late reading since. Asking costs no store call if the samples are fresh.
    ...followLateData(period, 0),
  });

export const usePeriodRead = (period: Period) => useQuery(periodQuery(useShownHealth(), period));

/** Whether the store has any glucose, and when the last reading was taken. Read only when asked for. */
export const useGlucoseExtent = (enabled: boolean) => {
  const { reader, queryKey } = useShownHealth();
  return useQuery({ queryKey: [...queryKey, 'extent'], queryFn: () => readLastReading(reader, Date.now()), enabled });
};
