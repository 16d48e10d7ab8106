import { memo, useMemo } from 'react';
import type { Point } from '@/ui-kit/chart/chart.types';
import { Plot } from '@/ui-kit/chart/Plot';
import { BarMarks } from '@/ui-kit/chart/ranges/BarMarks';
import { useOwnPart } from '../../own-part.vm';
import { columnIndexAt } from '../../plot/hit-test';
import { stopsAt, stopUnder } from '../../plot/stops';
import { chosenDate, timeline } from '../../timeline.store';
import type { ChartProps } from '../../view.types';
import { FollowedFocus } from '../../viewport/FollowedFocus';
import { steppingActions } from '../../viewport/stepping';
import { useTouches } from '../../viewport/touches';
import { slotWidth } from '../daily-ranges/day-slots';
import { useDaySlots, type SlottedDays } from '../daily-ranges/slots.vm';
import { layoutMonth, monthFoot } from './month-layout';
import { stepChosenDay } from './step-day';

const stopsUpToToday = ({ frame, slots, today }: SlottedDays) =>
  stopsAt(
    frame,
    slots.filter(({ day }) => day.date <= today).map(({ x, day }) => ({ x, id: day.date })),
  );

const ChosenColumn = ({ days }: { days: SlottedDays }) => {
  const { frame, slots } = days;
  const date = useOwnPart(chosenDate);
  const chosen = slots.find(({ day }) => day.date === date);
  const width = slotWidth(frame, slots) + 2;
  return (
    <FollowedFocus
      frame={frame}
      stopsFor={() => stopsUpToToday(days)}
      selection={chosen && { left: chosen.x - width / 2, width, top: frame.top, height: frame.bottom - frame.top }}
    />
  );
};

export const MonthChart = memo(function MonthChart(props: ChartProps) {
  const days = useDaySlots(props, monthFoot(props.size.fontSize));
  const { frame, slots } = days;
  const layout = useMemo(() => layoutMonth(days), [days]);
  const { chooseDay } = timeline();
  const follow = (finger: Point) => chooseDay(stopUnder(stopsUpToToday(days), finger)?.id ?? days.today);
  useTouches({
    tap: ({ x }) => chooseDay(slots[columnIndexAt(frame, slots.length, x)].day.date),
    hold: follow,
    slide: follow,
  });
  const actions = [
    ...steppingActions('day', (direction) => stepChosenDay(props.period, direction)),
    { name: 'activate', label: 'Open this day', key: 'Enter', run: () => timeline().openDay(chosenDate(timeline())) },
  ];
  return (
    <>
      <Plot frame={frame} summary={days.description} actions={actions} labels={layout.labels}>
        <BarMarks frame={frame} layout={layout} />
      </Plot>
      <ChosenColumn days={days} />
    </>
  );
});
