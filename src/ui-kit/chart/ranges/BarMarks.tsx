import { memo } from 'react';
import { Defs } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import type { PlotFrame } from '../chart.types';
import { Shape } from '../Shape';
import { useSidePaint } from '../side-paint';
import { RangeMarks } from './RangeMarks';
import type { BarsLayout } from './ranges.types';

export const BAR_OPACITY = { full: 0.62, partial: 0.16 };

export const BarMarks = memo(function BarMarks({ frame, layout }: { frame: PlotFrame; layout: BarsLayout }) {
  const { url, gradient } = useSidePaint(frame);
  return (
    <>
      <Defs>{gradient}</Defs>
      <RangeMarks frame={frame} layout={layout} name="month-bar" opacity={BAR_OPACITY} />
      <Shape d={layout.middlesPath} fill={url} />
      <Shape d={layout.averagesPath} fill={palette.card} />
      <Shape d={layout.outlinesPath} fill="none" stroke={url} />
    </>
  );
});
