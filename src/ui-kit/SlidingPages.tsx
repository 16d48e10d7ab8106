import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DraggingContext } from '@/components/Tappable';

/** How far a finger travels before it is a sideways drag, and not a tap or a scroll. */
export const DRAG_SLOP = 12;

const TURN_AT = 0.25;
const FLING_SECONDS = 0.15;
const RESISTANCE = 0.15;
/** Once a page has been on screen this long its neighbours are drawn, hidden, so that a swipe starts at once. */
const REST_MS = 250;

type SlidingPagesProps = {
  width: number;
  /** Changes with the period on screen. */
  period: unknown;
  enabled: boolean;
  hasNext: boolean;
  onStep: (direction: number) => void;
  /** Draws the current page (0), or the one before (-1) or after (1) it. */
  renderPage: (offset: number) => ReactNode;
};

/**
 * Slides between periods under the finger. Every page keeps its own place along an endless strip, so turning a page
 * moves nothing back, and the animation never has to meet a render on the same frame.
 */
export const SlidingPages = ({ width, period, enabled, hasNext, onStep, renderPage }: SlidingPagesProps) => {
  const [page, setPage] = useState(0);
  const [neighbour, setNeighbour] = useState(0);
  const [dragging, setDragging] = useState(false);
  const [restedOn, setRestedOn] = useState<unknown>();
  const restingPage = useSharedValue(0);
  const position = useSharedValue(0);
  const heading = useSharedValue(0);

  useEffect(() => {
    const timer = setTimeout(() => setRestedOn(period), REST_MS);
    return () => clearTimeout(timer);
  }, [period]);

  const settle = (turn: number) => {
    setNeighbour(0);
    setDragging(false);
    if (!turn) return;
    setPage((current) => current + turn);
    onStep(turn);
  };

  const slide = Gesture.Pan()
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => {
      // Ends any slide that is still under way before this drag is announced.
      position.set(restingPage.get());
      scheduleOnRN(setDragging, true);
    })
    .onUpdate(({ translationX }) => {
      const pulled = Math.max(-1, Math.min(1, -translationX / width));
      const isPastTheEnd = pulled > 0 && !hasNext;
      position.set(restingPage.get() + (isPastTheEnd ? pulled * RESISTANCE : pulled));
      const direction = isPastTheEnd ? 0 : Math.sign(pulled);
      if (direction === heading.get()) return;
      heading.set(direction);
      scheduleOnRN(setNeighbour, direction);
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const direction = heading.get();
      const thrown = -(translationX + velocityX * FLING_SECONDS) / width;
      const turn = completed && thrown * direction > TURN_AT ? direction : 0;
      const target = restingPage.get() + turn;
      heading.set(0);
      restingPage.set(target);
      // The period changes when the slide ends or the next one cuts in, so no render competes with the animation.
      position.set(withTiming(target, { duration: 180 }, () => scheduleOnRN(settle, turn)));
    });

  const strip = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  const pages = useMemo(() => new Map([0, -1, 1].map((offset) => [offset, renderPage(offset)])), [renderPage]);
  const offsets = [...pages.keys()].filter(
    (offset) => !offset || offset === neighbour || (enabled && restedOn === period),
  );

  return (
    <GestureDetector gesture={slide} touchAction="pan-y">
      <View style={styles.window}>
        <Animated.View style={strip}>
          {offsets.map((offset) => (
            <View
              key={page + offset}
              aria-hidden={offset !== 0}
              style={[{ width, left: (page + offset) * width }, offset !== 0 && styles.beside]}
            >
              <DraggingContext value={dragging}>{pages.get(offset)}</DraggingContext>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  // Out of sight by position: on iOS a detector mounted under `display: 'none'` never attaches.
  beside: { position: 'absolute', top: 0 },
});
