import { useMemo } from 'react';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { usePreference } from '@/lib/preferences';
import { glucoseDisplay, type GlucoseUnit } from './display';

export const useGlucoseUnit = () => usePreference<GlucoseUnit>('glucoseUnit', 'mg/dL', ['mg/dL', 'mmol/L']);

export const useGlucoseDisplay = () => {
  const [unit] = useGlucoseUnit();
  const locale = usePhoneLocale();
  return useMemo(() => glucoseDisplay(unit, locale), [unit, locale]);
};
