import type { GlucoseDisplay } from '@/features/glucose/display';
import { BAND, FAR_ABOVE, FAR_BELOW, type Zone } from '@/features/glucose/rules/band';
import { bandLabel } from './period-wording';

export const zoneNames = (display: GlucoseDisplay): Record<Zone, string> => {
  const { figure } = display;
  return {
    farBelow: `Under ${figure(FAR_BELOW)}`,
    below: `${figure(FAR_BELOW)}–${figure(BAND.low - 1)}`,
    in: bandLabel(display),
    above: `${figure(BAND.high + 1)}–${figure(FAR_ABOVE)}`,
    farAbove: `Over ${figure(FAR_ABOVE)}`,
  };
};

export const bandMeaning = (display: GlucoseDisplay) => `Reference band, ${bandLabel(display)} ${display.unit}`;
