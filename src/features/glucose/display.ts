import type { PhoneLocale } from '@/lib/locale/locale.types';
import { decimalLabel } from '@/lib/locale/numbers';
import { zoneIndexOf } from './rules/band';
import { MGDL_PER_MMOL, type GlucoseReading } from './rules/reading';

export type GlucoseUnit = 'mg/dL' | 'mmol/L';

/** A Dexcom sensor measures between these, and stores "Low" and "High" as the next whole value beyond. */
const DEXCOM = { source: /dexcom/i, least: 40, most: 400 };

/** To a tenth. Where rounding would carry a value into another zone, the next tenth keeps number and colour agreed. */
const inMmol = (mgdl: number) => {
  const tenths = Math.round((10 * mgdl) / MGDL_PER_MMOL);
  return (tenths + zoneIndexOf(mgdl) - zoneIndexOf((tenths * MGDL_PER_MMOL) / 10)) / 10;
};

/** Writes mg/dL values in the chosen unit. */
export const glucoseDisplay = (unit: GlucoseUnit, locale: PhoneLocale) => {
  const figure = (mgdl: number) =>
    unit === 'mg/dL' ? String(Math.round(mgdl)) : decimalLabel(inMmol(mgdl), locale, 1);

  /** Like `figure`, but says so where the sensor was beyond what it can measure. */
  const reading = ({ mgdl, source, kind, flagged }: Pick<GlucoseReading, 'mgdl' | 'source' | 'kind' | 'flagged'>) => {
    const isDexcomSensor = DEXCOM.source.test(source) && !(kind === 'meter' && flagged);
    if (isDexcomSensor && Math.round(mgdl) === DEXCOM.least - 1) return `<${figure(DEXCOM.least)}`;
    return isDexcomSensor && Math.round(mgdl) === DEXCOM.most + 1 ? `>${figure(DEXCOM.most)}` : figure(mgdl);
  };

  return { unit, figure, reading, withUnit: (mgdl: number) => `${figure(mgdl)} ${unit}` };
};

export type GlucoseDisplay = ReturnType<typeof glucoseDisplay>;
