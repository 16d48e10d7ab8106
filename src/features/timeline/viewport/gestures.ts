import { Gesture, State, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/ui-kit/chart/chart.types';
import type { useHeldFinger } from './held-finger';
import type { useLens } from './lens';
import type { usePager } from './pager';

/** How far a finger travels before it is a sideways drag, and not a tap or a scroll. */
const DRAG_SLOP = 12;
/** Less than that, so that a drag along the axis wins over turning the page. */
const AXIS_SLOP = 4;
const HOLD_MS = 250;
const DOUBLE_TAP_MS = 250;

type GestureParts = {
  lens: ReturnType<typeof useLens>;
  pager: ReturnType<typeof usePager>;
  finger: ReturnType<typeof useHeldFinger>;
  zooms: boolean;
  /** The strip along the foot in which a drag slides, or 0 for none. */
  axisHeight: number;
  onTap: (kind: 'tap' | 'doubleTap', point: Point) => void;
};

/** Every touch of every chart. Vertical drags are left to the page. */
export const useGestures = ({ lens, pager, finger, zooms, axisHeight, onTap }: GestureParts) => {
  const { isZoomed, panBy, takeGrip, pinchTo, letGo } = lens;
  const { pullBy, release } = pager;
  const { land, moveTo, lift } = finger;
  const startX = useSharedValue(0);
  const fingers = useSharedValue(0);
  const places = useSharedValue<Record<number, Point>>({});

  // A browser's pinch does not follow a lone finger, so each finger's place is taken from whichever gesture saw it last.
  const locate = ({ allTouches, changedTouches }: GestureTouchEvent) => {
    'worklet';
    const known = { ...places.get() };
    for (const { id, x, y } of changedTouches) known[id] = { x, y };
    places.set(known);
    return allTouches.map((touch) => known[touch.id] ?? touch);
  };

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .enabled(zooms)
    .onTouchesDown((event) => takeGrip(locate(event)))
    .onStart(() => release(0, false))
    .onTouchesMove((event, manager) => {
      // Android starts a pinch only after 24 dp, by when the page has taken a slanting one for a scroll.
      if (event.allTouches.length === 2 && event.state !== State.ACTIVE) manager.activate();
      pinchTo(locate(event));
    })
    .onFinalize(() => letGo());

  const pan = Gesture.Pan()
    .withTestId('pan')
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onTouchesMove((event) => locate(event))
    .onStart(({ numberOfPointers }) => fingers.set(numberOfPointers))
    .onChange(({ changeX, numberOfPointers }) => {
      // The move in which a second finger lifts can leap from between the two to the one that is left.
      const isOneFinger = numberOfPointers === 1 && fingers.get() === 1;
      fingers.set(numberOfPointers);
      if (!isOneFinger) return;
      if (isZoomed()) panBy(changeX);
      else pullBy(changeX);
    })
    .onEnd(({ velocityX }, completed) => {
      release(velocityX, completed);
      letGo();
    });

  const slide = Gesture.Pan()
    .withTestId('slide')
    .enabled(axisHeight > 0)
    .maxPointers(1)
    .hitSlop({ bottom: 0, height: axisHeight })
    .activeOffsetX([-AXIS_SLOP, AXIS_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onBegin(({ x }) => startX.set(x))
    .onStart((point) => land('slide', point, startX.get()))
    .onUpdate((point) => moveTo('slide', point))
    .onEnd(() => lift('slide'));

  const hold = Gesture.Pan()
    .withTestId('hold')
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onStart((point) => land('hold', point, point.x))
    .onUpdate((point) => moveTo('hold', point))
    .onEnd(() => lift('hold'));

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(2 * DRAG_SLOP)
    .onStart(({ x, y }) => scheduleOnRN(onTap, 'doubleTap', { x, y }));

  const tap = Gesture.Tap()
    .withTestId('tap')
    .maxDistance(DRAG_SLOP)
    .onStart(({ x, y }) => scheduleOnRN(onTap, 'tap', { x, y }));

  return Gesture.Race(slide, Gesture.Simultaneous(pinch, pan), hold, zooms ? Gesture.Exclusive(doubleTap, tap) : tap);
};
