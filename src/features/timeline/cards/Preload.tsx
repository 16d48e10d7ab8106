import type { Period } from '@/lib/time/calendar';
import { useDayOverlays } from '../reads/overlays.vm';
import { usePeriodRead } from '../reads/reads.vm';

const PreloadOverlays = ({ day }: { day: Period }) => {
  useDayOverlays(day);
  return null;
};

/** Keeps a neighbouring period loaded. It draws nothing, so the screen is not drawn again when the data arrives. */
export const Preload = ({ period }: { period: Period }) => {
  usePeriodRead(period);
  return period.unit === 'day' && <PreloadOverlays day={period} />;
};
