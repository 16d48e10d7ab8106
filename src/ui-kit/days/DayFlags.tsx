import { Path } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import type { DayFlagsLayout } from './days.types';

/** Triangles for a day that went below the band, and a half-filled ring for a partial one. */
export const DayFlags = ({ lowPath, partialRingPath, partialHalfPath }: DayFlagsLayout) => (
  <>
    <Path d={lowPath} fill={palette.below} />
    <Path d={partialRingPath} fill="none" stroke={palette.quiet} />
    <Path d={partialHalfPath} fill={palette.quiet} />
  </>
);
