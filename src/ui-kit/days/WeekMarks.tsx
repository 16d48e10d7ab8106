import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import type { PlotFrame } from '../chart/chart.types';
import { ZONE_BAR_COLORS, zonePaint } from '../chart/zone-paint';
import { DayFlags } from './DayFlags';
import type { WeekLayout } from './days.types';
import { RangeShapes } from './RangeShapes';

const WHISKER_OPACITY = { full: 1, partial: 0.35 };
const ZONES = ['below', 'in', 'above'] as const;

type WeekMarksProps = { frame: PlotFrame; layout: WeekLayout; handles: boolean };

export const WeekMarks = memo(function WeekMarks({ frame, layout, handles }: WeekMarksProps) {
  return (
    <>
      <RangeShapes
        shapes={layout.whiskers}
        paint={zonePaint(frame)}
        opacity={WHISKER_OPACITY}
        handle={handles ? 'week-whisker' : undefined}
      />
      {layout.caps.map(({ left, top, width, height, color }, index) => (
        <Rect key={index} x={left} y={top} width={width} height={height} fill={color} />
      ))}
      <Path
        testID={handles ? 'week-average' : undefined}
        d={layout.averageLinePath}
        fill="none"
        stroke={palette.ink}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path d={layout.averagePointsPath} fill={palette.card} stroke={palette.ink} strokeWidth={2} />
      {ZONES.map((zone) => (
        <Path key={zone} d={layout.sharePaths[zone]} fill={ZONE_BAR_COLORS[zone]} />
      ))}
      <DayFlags {...layout.flags} />
    </>
  );
});
