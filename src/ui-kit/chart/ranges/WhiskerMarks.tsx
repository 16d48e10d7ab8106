import { memo } from 'react';
import { palette } from '@/styles/tokens';
import { useHandle } from '../../handles';
import { SIDE_INKS } from '../../inks';
import type { PlotFrame } from '../chart.types';
import { Shape } from '../Shape';
import { ZoneShapes } from '../ZoneShapes';
import { RangeMarks } from './RangeMarks';
import type { WhiskersLayout } from './ranges.types';

const WHISKER_OPACITY = { full: 1, partial: 0.35 };

export const WhiskerMarks = memo(function WhiskerMarks({
  frame,
  layout,
}: {
  frame: PlotFrame;
  layout: WhiskersLayout;
}) {
  const handle = useHandle();
  return (
    <>
      <RangeMarks frame={frame} layout={layout} name="week-whisker" opacity={WHISKER_OPACITY} />
      {layout.caps.map(({ side, path }) => (
        <Shape key={side} d={path} fill={SIDE_INKS[side]} />
      ))}
      <Shape
        testID={handle('week-average')}
        d={layout.averageLinePath}
        fill="none"
        stroke={palette.ink}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Shape d={layout.averagePointsPath} fill={palette.card} stroke={palette.ink} strokeWidth={2} />
      <ZoneShapes paths={layout.shares} />
    </>
  );
});
