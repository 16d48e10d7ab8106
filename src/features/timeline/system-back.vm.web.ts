import { useEffect } from 'react';
import { isDateKey } from '@/lib/time/calendar';
import { useTimelineStore, type Place } from './timeline.store';

// Browsers limit how often the address may change, and a finger sliding over the month changes it fast.
const ADDRESS_DELAY_MS = 150;

const addressOf = ({ unit, date }: Place) => `?view=${unit}&date=${date}`;

const followAddress = () => {
  const query = new URLSearchParams(location.search);
  const { date, showPlace } = useTimelineStore.getState();
  const asked = query.get('date') ?? '';
  showPlace({
    unit: (['week', 'month'] as const).find((unit) => unit === query.get('view')) ?? 'day',
    date: isDateKey(asked) ? asked : date,
  });
};

followAddress();

/** The address names the period, and the browser's Back returns from a day to its week or month. */
export const useSystemBack = (_isOnScreen: boolean) =>
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = useTimelineStore.subscribe((state, before) => {
      if (state.origin && !before.origin) {
        history.replaceState(null, '', addressOf(state.origin));
        history.pushState(null, '', addressOf(state));
      }
      clearTimeout(timer);
      timer = setTimeout(() => history.replaceState(null, '', addressOf(state)), ADDRESS_DELAY_MS);
    });
    addEventListener('popstate', followAddress);
    return () => {
      unsubscribe();
      clearTimeout(timer);
      removeEventListener('popstate', followAddress);
    };
  }, []);
