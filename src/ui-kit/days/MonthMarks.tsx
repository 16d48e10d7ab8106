import { memo } from 'react';
import { Path } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import type { PlotFrame } from '../chart/chart.types';
import { zonePaint } from '../chart/zone-paint';
import { DayFlags } from './DayFlags';
import type { MonthLayout } from './days.types';
import { RangeShapes } from './RangeShapes';

export const BAR_OPACITY = { full: 0.62, partial: 0.12 };

type MonthMarksProps = { frame: PlotFrame; layout: MonthLayout; handles: boolean };

export const MonthMarks = memo(function MonthMarks({ frame, layout, handles }: MonthMarksProps) {
  const paint = zonePaint(frame);
  return (
    <>
      <RangeShapes
        shapes={layout.bars}
        paint={paint}
        opacity={BAR_OPACITY}
        handle={handles ? 'month-bar' : undefined}
      />
      {/* On iOS an empty path clips nothing, so its gradient would flood the chart. */}
      {layout.middlePath !== '' && <Path d={layout.middlePath} fill={paint} pointerEvents="none" />}
      <Path d={layout.averagePath} fill={palette.card} pointerEvents="none" />
      {layout.partialOutlinePath !== '' && (
        <Path d={layout.partialOutlinePath} fill="none" stroke={paint} pointerEvents="none" />
      )}
      {layout.partialAveragePath !== '' && <Path d={layout.partialAveragePath} fill={paint} pointerEvents="none" />}
      <DayFlags {...layout.flags} />
    </>
  );
});
