import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useIsLargeText } from '@/components/Words';
import { useRefresh } from '@/features/timeline/reads/refresh.vm';
import { page, useTimeline } from '@/features/timeline/timeline.store';
import { gaps, palette } from '@/styles/tokens';
import type { useFirstScreen } from './first-screen.vm';

/** How far the page moves to show the card that lies just under the chart. */
const CARD_UNDER_CHART = 104;

type TimelineScrollProps = { screen: ReturnType<typeof useFirstScreen>; children: ReactNode };

/** The scrolling page. It keeps its place while lists come and go, and moves only when the timeline asks it to. */
export const TimelineScroll = ({ screen, children }: TimelineScrollProps) => {
  const { pageHeight, headHeight, barClearance, cardWidth, onPageLayout } = screen;
  const scroller = useRef<ScrollView>(null);
  const { refresh, isRefreshing } = useRefresh();
  const scroll = useTimeline((state) => state.scroll);
  // With large text the chart begins further down than the first screen can hold it.
  const chart = useIsLargeText() ? headHeight : 0;
  const offset =
    typeof scroll.to === 'number' ? scroll.to : Math.max(chart, scroll.to === 'under-chart' ? CARD_UNDER_CHART : 0);

  const go = useEffectEvent(() => scroller.current?.scrollTo({ y: offset, animated: false }));
  useEffect(() => {
    if (scroll.to === page.scrolled) return;
    // A frame later, because a phone scrolls no further than the content that it has laid out.
    const frame = requestAnimationFrame(() => go());
    return () => cancelAnimationFrame(frame);
  }, [scroll]);

  return (
    <ScrollView
      ref={scroller}
      testID="timeline-page"
      onLayout={onPageLayout}
      onScroll={({ nativeEvent }) => page.scrolledTo(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          colors={[palette.teal]}
          tintColor={palette.teal}
        />
      }
      contentContainerStyle={[
        styles.column,
        { width: cardWidth, minHeight: offset + pageHeight, paddingBottom: barClearance },
      ]}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ column: { alignSelf: 'center', gap: gaps.sm } });
