import { startTransition, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { dayOf, type Period } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import type { Span } from '@/lib/time/span';
import { metrics } from '@/styles/tokens';
import { LensContext, type Lens } from '@/ui-kit/chart/ruler';
import { OnScreenContext } from '@/ui-kit/handles';
import { NeighbourContext } from '../own-part.vm';
import { plotColumn, type ChartSize } from '../plot/frame';
import type { Shown } from '../shown.vm';
import { timeline } from '../timeline.store';
import type { TimelineView } from '../view.types';
import { useGestures } from './gestures';
import { useLens, type LensEvent } from './lens';
import { usePager } from './pager';
import { SlidingPage } from './SlidingPage';
import { TouchesContext, type Touches } from './touches';

/** After this long on screen, a page gets its neighbours and its pins are set free, so that no gesture waits for them. */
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
  const [restedOn, setRestedOn] = useState<Span>();
  const [readyScene, setReadyScene] = useState<number>();
  const [draft, setDraft] = useState<{ scene: number; of: Span; span: Span }>();

  useEffect(() => {
    const timer = setTimeout(
      () =>
        startTransition(() => {
          setRestedOn(period);
          setReadyScene(scene);
        }),
      READY_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [period, scene]);

  const followLens = (event: LensEvent, moved: Lens) => {
    if (event === 'resting') setDraft(undefined);
    if (moved.scene !== timeline().scene) return;
    const from = Math.round(moved.from);
    const visible = { from, to: from + Math.round(moved.length) };
    setReadyScene(moved.scene);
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
    () => setRestedOn(period),
    (direction) => touches.current && timeline().step(direction),
  );
  const gestures = useGestures({
    lens,
    pager,
    zooms,
    axisHeight: slides ? metrics.touch : 0,
    onTouch: (kind, point, startX) => touches.current?.[kind]?.(point, startX),
  });

  const isReady = readyScene === scene;
  const live = useMemo(() => ({ scene, lens: lens.lens, isReady }), [scene, lens.lens, isReady]);
  const pages = restedOn === period && !zoom ? [previous, period, next] : [null, period];
  const placeOf = (offset: number) => ({ index: pager.page + offset, position: pager.position, width });
  const drawPage = (page: Period | null, index: number) => {
    const isCurrent = page === period;
    const drawn = draft?.scene === scene && draft.of === span ? draft.span : span;
    return (
      page && (
        <SlidingPage key={pager.page + index} aria-hidden={!isCurrent} {...placeOf(index - 1)}>
          <OnScreenContext value={isCurrent}>
            <NeighbourContext value={!isCurrent}>
              <LensContext value={isCurrent ? live : null}>
                <TouchesContext value={isCurrent ? touches : null}>
                  <Chart period={page} span={isCurrent ? drawn : page} size={size} />
                </TouchesContext>
              </LensContext>
            </NeighbourContext>
          </OnScreenContext>
        </SlidingPage>
      )
    );
  };

  return (
    <View style={styles.window}>
      <GestureDetector gesture={gestures} touchAction="pan-y">
        <View collapsable={false} style={{ height }}>
          {pages.map(drawPage)}
        </View>
      </GestureDetector>
      {children && (
        <SlidingPage key={pager.page} {...placeOf(0)}>
          {children}
        </SlidingPage>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
