import { memo } from 'react';
import { Circle, Defs } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import { useHandle } from '../handles';
import { SIDE_INKS } from '../inks';
import type { ChartLabel, Dot, PlotFrame } from './chart.types';
import { Shape } from './Shape';
import { useSidePaint } from './side-paint';

/** The inner area lies on the outer. */
export const PROFILE_OPACITY = { outer: 0.24, inner: 0.45 };

export type ProfileLayout = {
  outerPath: string;
  innerPath: string;
  medianPath: string;
  hoursPath: string;
  dots: Dot[];
  labels: ChartLabel[];
};

export const ProfileMarks = memo(function ProfileMarks({ frame, layout }: { frame: PlotFrame; layout: ProfileLayout }) {
  const { url, gradient } = useSidePaint(frame);
  const handle = useHandle();
  return (
    <>
      <Defs>{gradient}</Defs>
      <Shape d={layout.hoursPath} stroke={palette.grid} strokeOpacity={0.55} />
      <Shape testID={handle('profile-outer')} d={layout.outerPath} fill={url} fillOpacity={PROFILE_OPACITY.outer} />
      <Shape testID={handle('profile-inner')} d={layout.innerPath} fill={url} fillOpacity={PROFILE_OPACITY.inner} />
      <Shape
        testID={handle('profile-median')}
        d={layout.medianPath}
        fill="none"
        stroke={palette.ink}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {layout.dots.map(({ x, y, side }, index) => (
        <Circle
          key={index}
          testID={handle('meter-dot')}
          cx={x}
          cy={y}
          r={4}
          fill={SIDE_INKS[side]}
          stroke={palette.card}
        />
      ))}
    </>
  );
});
