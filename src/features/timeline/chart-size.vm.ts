import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useTextScale } from '@/components/Words';
import { clamp } from '@/lib/clamp';
import { metrics, textSizes } from '@/styles/tokens';
import { plotColumn, type ChartSize } from './plot/frame';
import type { TimelineView } from './view.types';

/** Each drawing is one bitmap, and some phones can hold none wider. */
const WIDEST_PIXELS = 4096;
/** On less room the page scrolls. Large text scrolls it anyway, and needs far more room for its labels. */
const SHORTEST = { usual: 216, atDoubleText: 540 };
const TALLEST = 720;

/** The chart takes what its card's controls and footer leave of `room`. */
export const useChartSize = ({ Footer }: TimelineView, width: number, room: number) => {
  const scale = useTextScale();
  const fontSize = textSizes.axis * scale;
  const shortest = SHORTEST.usual + Math.max(0, scale - 1) * (SHORTEST.atDoubleText - SHORTEST.usual);
  const height = Math.floor(clamp(room - (Footer ? 2 : 1) * metrics.touch, shortest, TALLEST));
  return useMemo((): ChartSize => {
    const widths = WIDEST_PIXELS / PixelRatio.get() / plotColumn({ width, fontSize }).width;
    return { width, height, fontSize, overscan: Math.min(1.25, (widths - 1) / 2) };
  }, [width, height, fontSize]);
};
