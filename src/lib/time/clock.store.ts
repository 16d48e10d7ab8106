import { create } from 'zustand';
import { dateKeyAt, type DateKey } from './calendar';

const readClock = () => {
  const now = Date.now();
  return { now, today: dateKeyAt(now) };
};

/** The present for rendering. It moves each minute, on return to the app and after a read of the health store. */
export const useClock = create<{ now: number; today: DateKey }>(readClock);

export const refreshClock = () => useClock.setState(readClock());
