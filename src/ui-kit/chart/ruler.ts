import { createContext, useState } from 'react';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { spanLength, spanMiddle, type Span } from '@/lib/time/span';
import type { Column, PlotFrame } from './chart.types';

/** The time under the fingers. It holds for one scene: until something other than a gesture moves the chart. */
export type Lens = { scene: number; from: number; length: number };

/** `isReady` once the scene has rested, or a gesture has begun on it. */
export type LiveLens = { scene: number; lens?: SharedValue<Lens>; isReady?: boolean };

/** Null where a chart follows no fingers. */
export const LensContext = createContext<LiveLens | null>(null);

/** Where gestures have left the lens, unless that was in an earlier scene. */
export const latestLens = (resting: Lens, moved?: Lens) => {
  'worklet';
  return moved?.scene === resting.scene ? moved : resting;
};

export type Ruler = Column & { fixed: Lens; lens?: SharedValue<Lens> };

/**
 * Lets a drawing of `span` follow the lens. A render and a shared value may reach the screen on
 * different frames, so no transform is ever reset: `onScreen` maps a fixed ruler to the screen, and `onRuler`, which
 * is rendered with the drawing, places it on that ruler. The ruler is the span at mount; mount afresh for each scene.
 */
export const useRuler = (span: Span, { left, right }: PlotFrame, { scene, lens }: LiveLens) => {
  const width = right - left;
  const [fixed] = useState({ scene, from: span.from, length: spanLength(span) });
  const middle = fixed.from + fixed.length / 2;
  const onScreen = useAnimatedStyle(() => {
    const { from, length } = latestLens(fixed, lens?.get());
    return { transform: [{ translateX: ((middle - from) / length - 0.5) * width }, { scaleX: fixed.length / length }] };
  });
  const onRuler = {
    transform: [
      { translateX: ((spanMiddle(span) - middle) * width) / fixed.length },
      { scaleX: spanLength(span) / fixed.length },
    ],
  };
  return { ruler: { fixed, lens, left, width }, onScreen, onRuler };
};
