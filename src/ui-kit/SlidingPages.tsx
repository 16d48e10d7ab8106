import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How far a finger travels before it is a sideways drag, and not a tap or a scroll. */
export const DRAG_SLOP = 12;

const TURN_AT = 0.25;
const FLING_SECONDS = 0.15;
const RESISTANCE = 0.15;

type SlidingPagesProps = {
  width: number;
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
export const SlidingPages = ({ width, enabled, hasNext, onStep, renderPage }: SlidingPagesProps) => {
  const [page, setPage] = useState(0);
  const [neighbour, setNeighbour] = useState(0);
  const restingPage = useSharedValue(0);
  const position = useSharedValue(0);
  const heading = useSharedValue(0);

  const turn = (direction: number) => {
    setPage((current) => current + direction);
    setNeighbour(-direction);
    onStep(direction);
  };

  const slide = Gesture.Pan()
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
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
      const turns = completed && thrown * direction > TURN_AT;
      const target = restingPage.get() + (turns ? direction : 0);
      if (turns) scheduleOnRN(turn, direction);
      heading.set(0);
      restingPage.set(target);
      position.set(
        withTiming(target, { duration: 180 }, (finished) => {
          if (finished) scheduleOnRN(setNeighbour, 0);
        }),
      );
    });

  const strip = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  const offsets = neighbour ? [Math.min(0, neighbour), Math.max(0, neighbour)] : [0];

  return (
    <GestureDetector gesture={slide} touchAction="pan-y">
      <View style={styles.window}>
        <Animated.View style={strip}>
          {offsets.map((offset) => (
            <View
              key={page + offset}
              aria-hidden={offset !== 0}
              style={[
                { width, left: (page + offset) * width },
                offset !== 0 && styles.beside,
                neighbour !== 0 && styles.moving,
              ]}
            >
              {renderPage(offset)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  beside: { position: 'absolute', top: 0 },
  // A drag that began on a button must not end as a press of it.
  moving: { pointerEvents: 'none' },
});
