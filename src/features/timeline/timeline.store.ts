import { create } from 'zustand';
import { dateKeyAt, type DateKey } from '@/lib/time/calendar';

type TimelineState = {
  date: DateKey;
  showDay: (date: DateKey) => void;
  /** Opens the Day view on a moment. */
  showMoment: (time: number) => void;
};

export const useTimelineStore = create<TimelineState>((set) => ({
  date: dateKeyAt(Date.now()),
  showDay: (date) => set({ date }),
  showMoment: (time) => set({ date: dateKeyAt(time) }),
}));
