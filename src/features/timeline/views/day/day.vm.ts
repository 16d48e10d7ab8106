import { useMemo } from 'react';
import { buildTrace } from '@/features/glucose/rules/trace';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import type { Period } from '@/lib/time/calendar';
import { useReadAround } from '../../glucose.vm';
import { useDayOverlays } from '../../reads/overlays.vm';
import type { DayContent } from './day-content';

const NO_READINGS = buildTrace([], 0);

export const useDayGlucose = (day: Period) => {
  const { read, reach, now } = useReadAround(day);
  return { day, trace: read.data?.trace ?? NO_READINGS, reach, now };
};

export const useDay = (day: Period) => {
  const { trace, reach, now } = useDayGlucose(day);
  const { slots, workouts, meals, ...overlays } = useDayOverlays(day);
  const locale = usePhoneLocale();
  const content = useMemo<DayContent>(
    () => ({ day, trace, slots, workouts, meals, now, locale }),
    [day, trace, slots, workouts, meals, now, locale],
  );
  return { content, reach, ...overlays };
};
