import { useMemo } from 'react';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { useClock } from '@/lib/time/clock.store';
import { linearCeiling, linearFrame } from '../../plot/frame';
import { usePeriodRead } from '../../reads/reads.vm';
import type { ChartProps } from '../../view.types';
import { describeChart } from '../../wording/period-wording';
import { daySlots } from './day-slots';

/** What Week and Month are both drawn from. `foot` is the room that they need under the plot. */
export const useDaySlots = ({ period, size }: ChartProps, foot: number) => {
  const { data } = usePeriodRead(period);
  const display = useGlucoseDisplay();
  const locale = usePhoneLocale();
  const today = useClock((clock) => clock.today);
  return useMemo(() => {
    const stats = data?.figures?.stats;
    const frame = linearFrame(size, display, foot, linearCeiling(stats?.max));
    const slots = daySlots(frame, period.days, data?.summaries ?? []);
    return { frame, slots, stats, today, locale, description: describeChart(stats, display, locale) };
  }, [data, period, size, foot, display, locale, today]);
};

export type SlottedDays = ReturnType<typeof useDaySlots>;
