import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spanLength, type Span } from '@/lib/time/span';
import type { Column, Point } from '@/ui-kit/chart/chart.types';
import { latestLens, type Lens } from '@/ui-kit/chart/ruler';
import { panned, pinched, type Grip } from './lens-moves';

const REST_MS = 150;
/** A resting finger still trembles by this many points. */
const TREMBLE = 1.5;
/** Under fingers that never rest, the drawing is renewed no sooner than this. */
const REDRAW_GAP_MS = 200;

export type Zoomable = {
  scene: number;
  span: Span;
  /** The span that is not zoomed, and how far a zoomed one may go. */
  home: Span;
  bounds: Span;
  plot: Column;
  /** How much is drawn beyond each side of a zoomed span, as a share of it. */
  overscan: number;
};

/** `moving` begins a gesture, `outgrown` asks for a new drawing during one, and `resting` for figures too. */
export type LensEvent = 'moving' | 'outgrown' | 'resting';

/** Pinching and panning, as worklets. They move a ready drawing, and tell the JS thread only when it should redraw. */
export const useLens = (
  { scene, span, plot, overscan, ...limits }: Zoomable,
  onLens: (event: LensEvent, lens: Lens) => void,
) => {
  // Plain copies: a worklet takes all that it names to the UI thread.
  const home = { from: limits.home.from, to: limits.home.to };
  const bounds = { from: limits.bounds.from, to: limits.bounds.to };
  const resting = { scene, from: span.from, length: spanLength(span) };
  const lens = useSharedValue(resting);
  const grip = useSharedValue<Grip | null>(null);
  const pinchedTo = useSharedValue<Lens | null>(null);
  const motion = useSharedValue<{ drawn: Lens; drawnAt: number } | null>(null);
  const wait = useSharedValue<{ at: Lens; timer: ReturnType<typeof setTimeout> } | null>(null);

  const visible = () => {
    'worklet';
    return latestLens(resting, lens.get());
  };
  const settle = () => {
    'worklet';
    const waiting = wait.get();
    if (!waiting) return;
    clearTimeout(waiting.timer);
    wait.set(null);
    motion.set(null);
    scheduleOnRN(onLens, 'resting', lens.get());
  };
  const keepDrawn = (next: Lens) => {
    'worklet';
    if (!motion.get()) scheduleOnRN(onLens, 'moving', next);
    const { drawn, drawnAt } = motion.get() ?? { drawn: visible(), drawnAt: 0 };
    const beyond = Math.max(drawn.from - next.from, next.from + next.length - drawn.from - drawn.length);
    const isOutgrown = beyond > 0.9 * overscan * drawn.length;
    const redraws = isOutgrown && Date.now() - drawnAt > REDRAW_GAP_MS;
    motion.set(redraws ? { drawn: next, drawnAt: Date.now() } : { drawn, drawnAt });
    if (redraws) scheduleOnRN(onLens, 'outgrown', next);
  };
  const moveTo = (next: Lens) => {
    'worklet';
    keepDrawn(next);
    lens.set(next);
    const waiting = wait.get();
    if (waiting) {
      const drift = Math.abs(next.from - waiting.at.from) + Math.abs(next.length - waiting.at.length);
      if ((drift / next.length) * plot.width < TREMBLE) return;
      clearTimeout(waiting.timer);
    }
    wait.set({ at: next, timer: setTimeout(settle, REST_MS) });
  };

  const isZoomed = () => {
    'worklet';
    return visible().length < home.to - home.from;
  };
  const panBy = (points: number) => {
    'worklet';
    moveTo(panned(visible(), points / plot.width, bounds));
  };
  // The fingers are read directly: the pinch's own focal point is in page coordinates in a browser.
  const measure = ([a, b]: Point[]) => {
    'worklet';
    return { share: ((a.x + b.x) / 2 - plot.left) / plot.width, spread: Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)) };
  };
  const takeGrip = (touches: Point[]) => {
    'worklet';
    grip.set(touches.length === 2 ? { ...measure(touches), lens: visible(), home } : null);
  };
  const applyPinch = () => {
    'worklet';
    const next = pinchedTo.get();
    pinchedTo.set(null);
    if (next) moveTo(next);
  };
  // Each finger may report its own move, so the lens follows once a frame.
  const pinchTo = (touches: Point[]) => {
    'worklet';
    const held = grip.get();
    if (!held || touches.length !== 2) return;
    if (!pinchedTo.get()) requestAnimationFrame(applyPinch);
    pinchedTo.set(pinched(held, measure(touches), bounds));
  };
  const letGo = () => {
    'worklet';
    applyPinch();
    settle();
  };

  return { lens, isZoomed, panBy, takeGrip, pinchTo, letGo };
};
