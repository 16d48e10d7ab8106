import { use, useMemo } from 'react';
import type { GlucoseDisplay } from '@/features/glucose/display';
import { statsOf } from '@/features/glucose/rules/stats';
import { unionOf, type Span } from '@/lib/time/span';
import { CurveLayers } from '@/ui-kit/chart/curve/CurveLayers';
import { Plot } from '@/ui-kit/chart/Plot';
import { EditMealContext } from '../../edit-meal.context';
import { steadyFrame, stripCeiling, type ChartSize } from '../../plot/frame';
import { timeAxisHeight } from '../../plot/time-axis';
import { useTouches } from '../../viewport/touches';
import { describeChart } from '../../wording/period-wording';
import { dayActions } from './day-actions';
import type { useDay } from './day.vm';
import { DayFocus } from './DayFocus';
import { drawnAround, layoutDay } from './layout/day-layout';

type DayDrawingProps = { day: ReturnType<typeof useDay>; span: Span; size: ChartSize; display: GlucoseDisplay };

export const DayDrawing = ({ day, span, size, display }: DayDrawingProps) => {
  const { content } = day;
  const drawn = useMemo(() => drawnAround(span, content.day, size.overscan), [span, content.day, size]);
  const ceiling = stripCeiling(statsOf(content.trace.readings, unionOf(content.day, drawn))?.max);
  const frame = useMemo(() => steadyFrame(size, display, timeAxisHeight(size), ceiling), [size, display, ceiling]);
  const layout = useMemo(() => layoutDay(frame, span, drawn, content), [frame, span, drawn, content]);
  const { touches, actions, openMarker } = dayActions(layout, content, use(EditMealContext));
  useTouches(touches);
  return (
    <>
      <Plot frame={frame} summary={describeChart(layout.stats, display, content.locale)} actions={actions} />
      <CurveLayers frame={frame} layout={layout} onMarker={(index) => openMarker(layout.markers[index])} />
      <DayFocus layout={layout} day={day} />
    </>
  );
};
