import { startTransition, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { dayOf, type Period } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import type { Span } from '@/lib/time/span';
import { metrics } from '@/styles/tokens';
import type { Lens } from '@/ui-kit/chart/ruler';
import { plotColumn, type ChartSize } from '../plot/frame';
import type { Shown } from '../shown.vm';
import { timeline } from '../timeline.store';
import type { TimelineView } from '../view.types';
import { ChartPage } from './ChartPage';
import { useGestures } from './gestures';
import { useHeldFinger } from './held-finger';
import { useLens, type LensEvent } from './lens';
import { usePager } from './pager';
import { PageStrip } from './PageStrip';
import type { Touches } from './touches';

/** After this long on screen, a page gets its neighbours, so that no swipe waits for them. */
const READY_AFTER_MS = 250;

type ViewportProps = {
  view: TimelineView;
  shown: Shown;
  size: ChartSize;
  /** All that is loaded, and so as far as a zoomed window may go. */
  reach: Span;
  /** Lies over the page on screen and slides with it, beyond the reach of its gestures. */
  children?: ReactNode;
};

/** The one window on time. It owns paging, pan, pinch, hold and taps, for every view. */
export const Viewport = ({ view, shown, size, reach, children }: ViewportProps) => {
  const { Chart, zooms = false, slides } = view;
  const { previous, period, next, span, zoom, scene } = shown;
  const { width, height, overscan } = size;
  const today = useClock((clock) => clock.today);
  const touches = useRef<Touches>(null);
  const [restedOn, setRestedOn] = useState<Shown>();
  const [draft, setDraft] = useState<{ scene: number; of: Span; span: Span }>();

  useEffect(() => {
    if (shown.zoom) return;
    const timer = setTimeout(() => startTransition(() => setRestedOn(shown)), READY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  const followLens = (event: LensEvent, moved: Lens) => {
    if (event === 'resting') setDraft(undefined);
    if (moved.scene !== timeline().scene) return;
    const from = Math.round(moved.from);
    const visible = { from, to: from + Math.round(moved.length) };
    if (event === 'moving') timeline().setFocus(null);
    else if (event === 'outgrown')
      startTransition(() => setDraft({ scene, of: timeline().zoom ?? period, span: visible }));
    else timeline().followGesture(visible);
  };
  const bounds = { from: reach.from, to: Math.min(reach.to, dayOf(today).to) };
  const lens = useLens({ scene, span, home: period, bounds, plot: plotColumn(size), overscan }, followLens);
  // A slide that ends after the view has changed has no chart left to turn.
  const pager = usePager(
    width,
    next !== null,
    () => setRestedOn(shown),
    (direction) => touches.current && timeline().step(direction),
  );
  const finger = useHeldFinger((touch, place) => touches.current?.[touch]?.(place));
  const gestures = useGestures({
    lens,
    pager,
    finger,
    zooms,
    axisHeight: slides ? metrics.touch : 0,
    onTap: (kind, point) => touches.current?.[kind]?.(point),
  });

  const pages = restedOn === shown && !zoom ? [previous, period, next] : [null, period];
  const drawn = draft?.scene === scene && draft.of === span ? draft.span : span;
  const drawPage = (page: Period | null, index: number) =>
    page && (
      <ChartPage
        key={page.from}
        offset={index - 1}
        scene={scene}
        lens={lens.lens}
        touches={touches}
        finger={finger.held}
      >
        <Chart period={page} span={page === period ? drawn : page} size={size} />
      </ChartPage>
    );

  return (
    <View style={styles.window}>
      <GestureDetector gesture={gestures} touchAction="pan-y">
        <View collapsable={false} style={{ height }}>
          <PageStrip pager={pager} width={width}>
            {pages.map(drawPage)}
          </PageStrip>
        </View>
      </GestureDetector>
      {children && (
        <PageStrip key={pager.page} pager={pager} width={width}>
          {children}
        </PageStrip>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
