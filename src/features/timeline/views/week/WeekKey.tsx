import type { PartProps } from '../../view.types';
import { RangesKey } from '../daily-ranges/RangesKey';

export const WeekKey = ({ shown }: PartProps) => (
  <RangesKey
    period={shown.period}
    own={{ whisker: 'Day’s low to high', average: 'Day’s average', shares: 'Day’s time in each zone' }}
  />
);
