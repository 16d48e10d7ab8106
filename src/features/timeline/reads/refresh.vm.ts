import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { HEALTH_QUERIES } from '@/features/health/health.context';
import { readAgain } from '@/lib/read-again';
import { refreshClock } from '@/lib/time/clock.store';

export const readHealthAgain = (cache: QueryClient) => {
  refreshClock();
  return readAgain(cache, [HEALTH_QUERIES]);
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
