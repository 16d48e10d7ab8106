import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gaps, metrics } from '@/styles/tokens';
import { useBarClearance } from '@/ui-kit/FloatingBar';

export const CARD_EDGES = 2;
/** Both over and under the notices that are pinned to the top. */
export const TOP_MARGIN = 2;
/** The banner and the figures card at the normal text size, so that the chart is usually drawn once. */
const USUAL_HEAD = 220;

const useHeight = (estimate: number) => {
  const [height, setHeight] = useState<number>();
  // A browser gives no height to a page that another covers.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.height > 0 && setHeight(layout.height);
  return [height ?? estimate, onLayout] as const;
};

/** Shares out the first screen: the chart's card takes the height that the cards over it and the toolbar leave. */
export const useFirstScreen = () => {
  const window = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  const [pageHeight, onPageLayout] = useHeight(window.height - top - TOP_MARGIN);
  const [headHeight, onHeadLayout] = useHeight(USUAL_HEAD);
  const barClearance = useBarClearance();
  const cardWidth = Math.min(window.width - left - right, metrics.pageWidth) - 2 * gaps.md;
  return {
    ...{ pageHeight, headHeight, barClearance, cardWidth, onPageLayout, onHeadLayout },
    /** Inside a card's edges. */
    width: cardWidth - CARD_EDGES,
    room: pageHeight - headHeight - gaps.sm - barClearance - CARD_EDGES,
  };
};
