import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { corners, palette } from '@/styles/tokens';
import { ChartCanvas } from '@/ui-kit/chart/ChartCanvas';
import { MonthMarks } from '@/ui-kit/days/MonthMarks';
import { DRAG_SLOP } from '@/ui-kit/SlidingPages';
import { dayAtX, FLAGS_HEIGHT, slotWidth, type DaySlot } from '../geometry/day-slots';
import type { Frame } from '../geometry/frame';
import { layoutMonth } from '../geometry/month-layout';
import { holdAndSlide, slideAlong } from '../slide-gestures';
import type { ChartPageProps } from '../page.types';
import { useTimelineStore } from '../timeline.store';
import { useDaySlots } from './slots.vm';

const SelectedColumn = ({ frame, slots }: { frame: Frame; slots: DaySlot[] }) => {
  const selected = useTimelineStore(({ date }) => slots.find(({ day }) => day.date === date));
  const width = slotWidth(frame, slots) + 2;
  return (
    selected && (
      <View style={[styles.selected, { left: selected.x - width / 2, width, height: frame.bottom + FLAGS_HEIGHT }]} />
    )
  );
};

export const MonthPage = ({ period, size, role }: ChartPageProps) => {
  const { frame, slots, today, summary } = useDaySlots(period, size);
  const layout = useMemo(() => layoutMonth(frame, slots, today), [frame, slots, today]);
  const isCurrent = role === 'current';

  const select = (x: number) =>
    useTimelineStore.getState().showPlace({ unit: 'month', date: dayAtX(frame, period.days, x).date });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP)
    .onStart(({ x }) => select(x));
  // Under the bars a drag selects at once; over them it turns the page unless the finger rests first.
  const alongDates = slideAlong(select).hitSlop({ top: -frame.bottom });

  return (
    <GestureDetector gesture={Gesture.Race(alongDates, holdAndSlide(select), tap)} touchAction="pan-y">
      <View collapsable={false}>
        <ChartCanvas frame={frame} height={layout.height} labels={layout.labels} summary={summary} handles={isCurrent}>
          <MonthMarks frame={frame} layout={layout} handles={isCurrent} />
        </ChartCanvas>
        {isCurrent && <SelectedColumn frame={frame} slots={slots} />}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  selected: {
    position: 'absolute',
    top: 0,
    borderRadius: corners.sm,
    backgroundColor: palette.ink,
    opacity: 0.1,
    pointerEvents: 'none',
  },
});
