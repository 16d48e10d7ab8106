import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '@/components/Words';
import { gaps, metrics, textSizes } from '@/styles/tokens';
import type { ChartSize } from './geometry/frame';
import { clamp } from './geometry/shapes';

/** The height of everything on the first screenful but the plot. */
const AROUND_THE_PLOT = 576;
const CARD_EDGES = 2;

/** The width of the page's cards, and the size of the chart inside one. */
export const useChartSize = () => {
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const fontSize = textSizes.axis * useTextScale(1.5);
  const cardWidth = Math.min(window.width - left - right, metrics.pageWidth) - 2 * gaps.md;
  const plotHeight = clamp(window.height - top - bottom - AROUND_THE_PLOT, 21 * fontSize, 440);
  const size = useMemo<ChartSize>(
    () => ({ width: cardWidth - CARD_EDGES, plotHeight, fontSize }),
    [cardWidth, plotHeight, fontSize],
  );
  return { cardWidth, size };
};
