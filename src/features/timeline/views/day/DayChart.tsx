import { memo } from 'react';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import type { ChartProps } from '../../view.types';
import { useDay } from './day.vm';
import { DayDrawing } from './DayDrawing';

export const DayChart = memo(function DayChart({ period, span, size }: ChartProps) {
  return <DayDrawing day={useDay(period)} display={useGlucoseDisplay()} span={span} size={size} />;
});
