import { useMemo } from 'react';
import type { PeriodStats } from '@/features/glucose/rules/stats';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { layoutFrame, scaleFor, type ChartSize } from './geometry/frame';

/** The frame that holds these extremes. It stays the same object for as long as the scale does. */
export const useFrame = (size: ChartSize, top: number, extremes: PeriodStats | null) => {
  const display = useGlucoseDisplay();
  const { low, high } = scaleFor(extremes);
  return useMemo(() => layoutFrame(size, top, { low, high }, display), [size, top, low, high, display]);
};
