import { useEffect } from 'react';
import { isDateKey, type PeriodUnit } from '@/lib/time/calendar';
import { ROLLING_DAYS, type Place } from './place';
import { timeline, useTimelineStore } from './timeline.store';

// Browsers limit how often the address may change, and a finger sliding over the month changes it fast.
const ADDRESS_DELAY_MS = 150;
const UNITS = Object.keys(ROLLING_DAYS) as PeriodUnit[];

const addressOf = ({ unit, date, days }: Place) => `?view=${unit}&date=${date}${days ? `&days=${days}` : ''}`;

const followAddress = () => {
  const query = new URLSearchParams(location.search);
  const [date, days] = [query.get('date') ?? '', Number(query.get('days'))];
  const rolling = UNITS.find((unit) => ROLLING_DAYS[unit].includes(days));
  const unit = rolling ?? UNITS.find((name) => name === query.get('view')) ?? 'day';
  timeline().showPeriod(unit, rolling && days, isDateKey(date) ? date : undefined);
};

followAddress();

/** The address names the period. While there is a trail, one extra history entry catches the browser's Back. */
export const useSystemBack = (_isOnScreen: boolean) =>
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = useTimelineStore.subscribe((state, before) => {
      if (state.trail === before.trail && addressOf(state) === addressOf(before)) return;
      if (state.trail.length && !history.state) {
        history.replaceState(null, '', addressOf(state.trail[0].position));
        history.pushState('trail', '', addressOf(state));
      }
      clearTimeout(timer);
      timer = setTimeout(() => history.replaceState(history.state, '', addressOf(state)), ADDRESS_DELAY_MS);
    });
    const onBack = () => (timeline().trail.length ? timeline().goBack() : followAddress());
    addEventListener('popstate', onBack);
    return () => {
      unsubscribe();
      clearTimeout(timer);
      removeEventListener('popstate', onBack);
    };
  }, []);
