import { memo } from 'react';
import { statsOf } from '@/features/glucose/rules/stats';
import type { Span } from '@/lib/time/span';
import { ChartCanvas } from '@/ui-kit/chart/ChartCanvas';
import { DayMarks } from '@/ui-kit/day/DayMarks';
import { layoutDay, type DayContent } from '../geometry/day-layout';
import type { Frame } from '../geometry/frame';
import { timeScale } from '../geometry/time-scale';
import { describeChart } from '../wording/period-wording';

type DayChartProps = DayContent & { frame: Frame; span: Span; handles: boolean };

/** The drawing of one span of a day. */
export const DayChart = memo(function DayChart({ frame, span, handles, ...content }: DayChartProps) {
  const layout = layoutDay(frame, timeScale(frame, span), content);
  const summary = describeChart(statsOf(content.trace.readings, span), frame.display, content.locale);
  return (
    <ChartCanvas frame={frame} height={layout.height} labels={layout.labels} summary={summary} handles={handles}>
      <DayMarks frame={frame} layout={layout} handles={handles} />
    </ChartCanvas>
  );
});
