import { useMemo } from 'react';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import type { Period } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { useFrame } from '../frame.vm';
import { daySlots } from '../geometry/day-slots';
import type { ChartSize } from '../geometry/frame';
import { usePeriodRead } from '../reads/reads.vm';
import { describeChart } from '../wording/period-wording';

/** What Week and Month are both drawn from. */
export const useDaySlots = (period: Period, size: ChartSize) => {
  const { data } = usePeriodRead(period);
  const stats = data?.figures?.stats ?? null;
  const frame = useFrame(size, 0, stats);
  const slots = useMemo(() => daySlots(frame, period.days, data?.summaries ?? []), [frame, period, data]);
  const today = useClock((clock) => clock.today);
  return { frame, slots, today, summary: describeChart(stats, frame.display, usePhoneLocale()) };
};
