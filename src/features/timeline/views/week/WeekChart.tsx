import { memo, useMemo } from 'react';
import { Plot } from '@/ui-kit/chart/Plot';
import { WhiskerMarks } from '@/ui-kit/chart/ranges/WhiskerMarks';
import { columnIndexAt } from '../../plot/hit-test';
import { timeline } from '../../timeline.store';
import type { ChartProps } from '../../view.types';
import { useTouches } from '../../viewport/touches';
import { useDaySlots } from '../daily-ranges/slots.vm';
import { layoutWeek, weekFoot } from './week-layout';

export const WeekChart = memo(function WeekChart(props: ChartProps) {
  const days = useDaySlots(props, weekFoot(props.size.fontSize));
  const { frame, slots, today } = days;
  const layout = useMemo(() => layoutWeek(days), [days]);
  useTouches({
    tap({ x }) {
      const { date } = slots[columnIndexAt(frame, slots.length, x)].day;
      if (x <= frame.right && date <= today) timeline().openDay(date);
    },
  });
  // The list of days opens each of them for a screen reader.
  return (
    <Plot frame={frame} summary={days.description} actions={[]} labels={layout.labels}>
      <WhiskerMarks frame={frame} layout={layout} />
    </Plot>
  );
});
