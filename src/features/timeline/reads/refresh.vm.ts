import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { HEALTH_QUERIES } from '@/features/health/health.context';
import { refreshClock } from '@/lib/time/clock.store';

/** Reads what is on screen again now, and anything else when it is next shown. */
export const readHealthAgain = async (cache: QueryClient) => {
  refreshClock();
  // A first read that is still under way would otherwise be kept, though it began before whatever has arrived since.
  await cache.cancelQueries({ queryKey: [HEALTH_QUERIES] });
  await cache.invalidateQueries({ queryKey: [HEALTH_QUERIES] });
};

/** For pull-to-refresh. */
export const useRefresh = () => {
  const cache = useQueryClient();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setRefreshing(true);
    void readHealthAgain(cache).finally(() => setRefreshing(false));
  }, [cache]);
  return { refresh, isRefreshing };
};
