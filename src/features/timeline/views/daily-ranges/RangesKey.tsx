import { BAND, FAR_BELOW } from '@/features/glucose/rules/band';
import { ENOUGH_COVERAGE } from '@/features/glucose/rules/day-summary';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import type { Period } from '@/lib/time/calendar';
import { ChartKey, type KeyEntries } from '@/ui-kit/chart/ChartKey';
import { usePeriodRead } from '../../reads/reads.vm';
import { bandMeaning } from '../../wording/zone-names';

/** A view's own marks, then those of the flags that the period shows. */
export const RangesKey = ({ period, own }: { period: Period; own: KeyEntries }) => {
  const days = usePeriodRead(period).data?.summaries ?? [];
  const display = useGlucoseDisplay();
  return (
    <ChartKey
      entries={{
        band: bandMeaning(display),
        ...own,
        low: days.some(({ lowMarks }) => lowMarks === 1) && `Went below ${display.figure(BAND.low)}`,
        farLow: days.some(({ lowMarks }) => lowMarks === 2) && `Went below ${display.figure(FAR_BELOW)}`,
        partial: days.some(({ partial }) => partial) && `Sensor data for under ${100 * ENOUGH_COVERAGE}% of the day`,
      }}
    />
  );
};
