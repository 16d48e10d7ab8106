import { usePeriodRead } from '../../reads/reads.vm';
import type { PartProps } from '../../view.types';
import { RangesKey } from '../daily-ranges/RangesKey';

export const WeekKey = ({ shown: { period } }: PartProps) => {
  const shares =
    usePeriodRead(period).data?.summaries.some(({ isSensorDay }) => isSensorDay) && 'Day’s time in each zone';
  return <RangesKey period={period} own={{ whisker: 'Day’s low to high', average: 'Day’s average', shares }} />;
};
