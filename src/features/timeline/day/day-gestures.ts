import { Gesture, type TouchData } from 'react-native-gesture-handler';
import type { Workout } from '@/features/activity/activity.types';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Trace } from '@/features/glucose/rules/trace';
import { dayOf } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { MINUTE, spanLength, type Span } from '@/lib/time/span';
import { DRAG_SLOP } from '@/ui-kit/SlidingPages';
import { latestDraft, setDraft, setFocus } from '../focus.store';
import type { Frame } from '../geometry/frame';
import { readingAtX, tapTarget } from '../geometry/hit-test';
import type { TimeScale } from '../geometry/time-scale';
import { holdAndSlide, slideAlong } from '../slide-gestures';
import { useTimelineStore } from '../timeline.store';
import { CLOSE_UP, magnified, panned, windowAround } from '../zoom';

export type DayScene = {
  day: Span;
  frame: Frame;
  /** The scale at rest, which stays as it is until a gesture ends. */
  scale: TimeScale;
  zoomed: boolean;
  trace: Trace;
  workouts: Workout[];
  onPickReading?: (reading: GlucoseReading) => void;
};

const DOUBLE_TAP_MS = 250;

// Outside the builders, because a render may rebuild the gestures while a finger is down.
const touch = { pinching: false, pinchStart: { x: 0, spread: 1 }, axisStartX: 0 };

const measureFingers = ([a, b]: TouchData[]) => ({
  x: (a.x + b.x) / 2,
  spread: Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)),
});

const settleDraft = () => {
  const draft = latestDraft();
  if (draft) useTimelineStore.getState().zoomTo(draft);
};

// The fingers are read directly: the pinch's own focal point is in page coordinates in a browser.
const pinchGesture = ({ day, frame, scale }: DayScene) =>
  Gesture.Pinch()
    .runOnJS(true)
    .onTouchesDown(({ allTouches }) => {
      if (allTouches.length === 2) touch.pinchStart = measureFingers(allTouches);
    })
    .onStart(() => {
      touch.pinching = true;
    })
    .onTouchesMove(({ allTouches }) => {
      if (!touch.pinching || allTouches.length !== 2) return;
      const { x, spread } = measureFingers(allTouches);
      const share = (x - frame.left) / (frame.right - frame.left);
      setDraft(magnified(scale.span, spread / touch.pinchStart.spread, scale.timeAt(touch.pinchStart.x), share, day));
    })
    .onEnd(() => {
      touch.pinching = false;
      settleDraft();
    });

const panGesture = ({ day, scale, zoomed }: DayScene) =>
  Gesture.Pan()
    .runOnJS(true)
    .enabled(zoomed)
    .maxPointers(1)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationX }) => {
      setDraft(panned(scale.span, -translationX * scale.perPoint, day, dayOf(useClock.getState().today).to));
    })
    .onEnd(settleDraft);

const tapGestures = (scene: DayScene) => {
  const { day, frame, scale, zoomed, onPickReading } = scene;
  const { zoomTo, showWorkout } = useTimelineStore.getState();
  const tap = () => Gesture.Tap().runOnJS(true).maxDistance(DRAG_SLOP);
  const double = tap()
    .maxDistance(2 * DRAG_SLOP)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .onStart(({ x }) => zoomTo(zoomed ? null : windowAround(scale.timeAt(x), CLOSE_UP, day)));
  const single = tap().onStart((point) => {
    const { reading, workout } = tapTarget(frame, scale, scene, point) ?? {};
    if (workout) return showWorkout(workout);
    setFocus(reading ? { kind: 'reading', reading } : null);
    if (reading) onPickReading?.(reading);
  });
  return Gesture.Exclusive(double, single);
};

/** Pinch, pan, hold and slide, double-tap and tap, on the plot. */
export const plotGestures = (scene: DayScene) => {
  const { trace, scale } = scene;
  const readValues = holdAndSlide((x) => {
    const reading = readingAtX(trace, scale, x);
    setFocus(reading ? { kind: 'reading', reading } : { kind: 'gap', time: scale.timeAt(x) });
  });
  return Gesture.Race(pinchGesture(scene), panGesture(scene), readValues, tapGestures(scene));
};

/** A drag along the time axis selects a span, to five minutes or, close up, to one. */
export const axisGesture = ({ frame, scale }: DayScene) => {
  const grain = spanLength(scale.span) > CLOSE_UP ? 5 * MINUTE : MINUTE;
  const timeAt = (x: number) => Math.round(scale.timeAt(frame.left + x) / grain) * grain;
  return slideAlong((x) => {
    const ends = [timeAt(touch.axisStartX), timeAt(x)];
    setFocus({ kind: 'steps', span: { from: Math.min(...ends), to: Math.max(...ends) } });
  }).onBegin(({ x }) => {
    touch.axisStartX = x;
  });
};
