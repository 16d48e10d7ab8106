import type { PartProps } from '../../view.types';
import { RangesKey } from '../daily-ranges/RangesKey';

export const MonthKey = ({ shown }: PartProps) => (
  <RangesKey
    period={shown.period}
    own={{
      range: 'Day’s low to high',
      middle: 'Middle half of its readings',
      tick: 'Its average',
      selection: 'Selected day',
    }}
  />
);
