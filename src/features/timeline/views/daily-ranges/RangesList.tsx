import { usePeriodRead } from '../../reads/reads.vm';
import { timeline } from '../../timeline.store';
import type { PartProps } from '../../view.types';
import { Comparison } from './Comparison';
import { DaysList } from './DaysList';

export const RangesList = ({ shown, width }: PartProps) => {
  const { data } = usePeriodRead(shown.period);
  if (!data?.figures) return null;
  return (
    <>
      <Comparison shown={shown} width={width} />
      <DaysList days={data.summaries} period={shown.period} width={width} onOpen={timeline().openDay} />
    </>
  );
};
