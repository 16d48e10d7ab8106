import type { PhoneLocale } from '@/lib/locale/locale.types';
import { decimalLabel } from '@/lib/locale/numbers';
import { MGDL_PER_MMOL } from './rules/reading';

export type GlucoseUnit = 'mg/dL' | 'mmol/L';

/** Writes mg/dL values in the chosen unit. */
export const glucoseDisplay = (unit: GlucoseUnit, locale: PhoneLocale) => {
  const figure = (mgdl: number) =>
    unit === 'mg/dL' ? String(Math.round(mgdl)) : decimalLabel(mgdl / MGDL_PER_MMOL, locale, 1);
  return { unit, figure, withUnit: (mgdl: number) => `${figure(mgdl)} ${unit}` };
};

export type GlucoseDisplay = ReturnType<typeof glucoseDisplay>;
