import { useId } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';
import { SIDE_INKS, type SideInk } from '../inks';
import type { PlotFrame } from './chart.types';

const STOPS = [
  [0, 'above'],
  [0.001, 'in'],
  [0.999, 'in'],
  [1, 'below'],
] as const;

/** A fill or stroke that changes colour at the band's edges. Its `gradient` goes in the drawing's `Defs`. */
export const useSidePaint = ({ bandTop, bandBottom }: PlotFrame, opacity?: Record<SideInk, number>) => {
  const id = useId();
  return {
    url: `url(#${id})`,
    gradient: (
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={bandTop} y2={bandBottom}>
        {STOPS.map(([offset, side]) => (
          <Stop key={offset} offset={offset} stopColor={SIDE_INKS[side]} stopOpacity={opacity?.[side] ?? 1} />
        ))}
      </LinearGradient>
    ),
  };
};
