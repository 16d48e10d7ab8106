import { memo, useMemo } from 'react';
import type { Point } from '@/ui-kit/chart/chart.types';
import { FocusMarks } from '@/ui-kit/chart/focus/FocusMarks';
import { Plot } from '@/ui-kit/chart/Plot';
import { BarMarks } from '@/ui-kit/chart/ranges/BarMarks';
import { useOwnPart } from '../../own-part.vm';
import { columnIndexAt } from '../../plot/hit-test';
import { chosenDate, timeline } from '../../timeline.store';
import type { ChartProps } from '../../view.types';
import { steppingActions } from '../../viewport/stepping';
import { useTouches } from '../../viewport/touches';
import { slotWidth } from '../daily-ranges/day-slots';
import { useDaySlots, type SlottedDays } from '../daily-ranges/slots.vm';
import { layoutMonth, monthFoot } from './month-layout';
import { stepChosenDay } from './step-day';

const ChosenColumn = ({ frame, slots }: Pick<SlottedDays, 'frame' | 'slots'>) => {
  const date = useOwnPart(chosenDate);
  const chosen = slots.find(({ day }) => day.date === date);
  const width = slotWidth(frame, slots) + 2;
  return (
    <FocusMarks
      selection={chosen && { left: chosen.x - width / 2, width, top: frame.top, height: frame.bottom - frame.top }}
    />
  );
};

export const MonthChart = memo(function MonthChart(props: ChartProps) {
  const days = useDaySlots(props, monthFoot(props.size.fontSize));
  const { frame, slots } = days;
  const layout = useMemo(() => layoutMonth(days), [days]);
  const choose = ({ x }: Point) => timeline().chooseDay(slots[columnIndexAt(frame, slots.length, x)].day.date);
  useTouches({ tap: choose, hold: choose, slide: choose });
  const actions = [
    ...steppingActions('day', (direction) => stepChosenDay(props.period, direction)),
    { name: 'activate', label: 'Open this day', key: 'Enter', run: () => timeline().openDay(chosenDate(timeline())) },
  ];
  return (
    <>
      <Plot frame={frame} summary={days.description} actions={actions} labels={layout.labels}>
        <BarMarks frame={frame} layout={layout} />
      </Plot>
      <ChosenColumn frame={frame} slots={slots} />
    </>
  );
});
