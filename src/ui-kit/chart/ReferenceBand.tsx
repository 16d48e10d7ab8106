import { memo } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import type { PlotFrame } from './chart.types';
import { ZONE_COLORS, zonePaintId } from './zone-paint';

type ReferenceBandProps = { frame: PlotFrame; handles: boolean };

/** The shaded band with its two edges and the grid, and the paint with which marks change colour at those edges. */
export const ReferenceBand = memo(function ReferenceBand({ frame, handles }: ReferenceBandProps) {
  const { left, right, bandTop, bandBottom, gridPath } = frame;
  return (
    <>
      <Defs>
        <LinearGradient
          id={zonePaintId(frame)}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={bandTop}
          y2={bandBottom}
        >
          <Stop offset={0} stopColor={ZONE_COLORS.above} />
          <Stop offset={0.001} stopColor={ZONE_COLORS.in} />
          <Stop offset={0.999} stopColor={ZONE_COLORS.in} />
          <Stop offset={1} stopColor={ZONE_COLORS.below} />
        </LinearGradient>
      </Defs>
      <Rect
        testID={handles ? 'reference-band' : undefined}
        x={left}
        y={bandTop}
        width={right - left}
        height={bandBottom - bandTop}
        fill={palette.tealTint}
      />
      <Path d={gridPath} stroke={palette.grid} strokeDasharray="4 4" pointerEvents="none" />
      <Path
        d={`M${left} ${bandTop}H${right}M${left} ${bandBottom}H${right}`}
        stroke={palette.teal}
        pointerEvents="none"
      />
    </>
  );
});
