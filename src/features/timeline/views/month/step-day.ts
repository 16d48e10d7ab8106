import type { Period } from '@/lib/time/calendar';
import { chosenDate, timeline } from '../../timeline.store';

/** Chooses the day before or after, within the period. */
export const stepChosenDay = ({ days }: Period, direction: number) => {
  const chosen = chosenDate(timeline());
  const day = days[days.findIndex(({ date }) => date === chosen) + direction];
  if (day) timeline().chooseDay(day.date);
};
