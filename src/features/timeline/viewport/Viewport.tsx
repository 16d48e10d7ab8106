import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { dayOf } from '@/lib/time/calendar';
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
import { usePages } from './pages.vm';
import { PageStrip } from './PageStrip';
import type { Touches } from './touches';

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
  const { period, next, span, scene } = shown;
  const { width, height, overscan } = size;
  const today = useClock((clock) => clock.today);
  const touches = useRef<Touches>(null);
  const { pages, addNeighbours } = usePages(shown);
  const [draft, setDraft] = useState<{ scene: number; of: Span; span: Span }>();

  const followLens = (event: LensEvent, moved: Lens) => {
    if (event === 'resting') setDraft(undefined);
    if (moved.scene !== timeline().scene) return;
    const from = Math.round(moved.from);
    const visible = { from, to: from + Math.round(moved.length) };
    if (event === 'moving') timeline().setFocus(null);
    else if (event === 'outgrown') setDraft({ scene, of: timeline().zoom ?? period, span: visible });
    else timeline().followGesture(visible);
  };
  const bounds = { from: reach.from, to: Math.min(reach.to, dayOf(today).to) };
  const lens = useLens({ scene, span, home: period, bounds, plot: plotColumn(size), overscan }, followLens);
  // A slide that ends after the view has changed has no chart left to turn.
  const pager = usePager(
    width,
    next !== null,
    addNeighbours,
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

  const drawn = draft?.scene === scene && draft.of === span ? draft.span : span;
  const fingers = { scene, lens: lens.lens, touches, finger: finger.held };

  return (
    <View style={styles.window}>
      <GestureDetector gesture={gestures} touchAction="pan-y">
        <View collapsable={false} style={{ height }}>
          <PageStrip pager={pager} width={width}>
            {pages.map((page) => (
              <ChartPage key={page.key} offset={page.offset} {...fingers}>
                <Chart period={page.period} span={page.offset ? page.period : drawn} size={size} />
              </ChartPage>
            ))}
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
