import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readHealthAgain } from '@/features/timeline/reads/refresh.vm';
import { useOnForeground } from '@/lib/foreground';
import { refreshLocale } from '@/lib/locale/locale.store';
import { refreshClock } from '@/lib/time/clock.store';
import { MINUTE } from '@/lib/time/span';

const refreshPresent = () => {
  refreshLocale();
  refreshClock();
};

/** Keeps the date, the time zone and the health data on screen current. */
export const useFreshness = () => {
  const cache = useQueryClient();
  useEffect(() => {
    const timer = setInterval(refreshPresent, MINUTE);
    return () => clearInterval(timer);
  }, []);
  useOnForeground(() => {
    refreshLocale();
    void readHealthAgain(cache);
  });
};
