import { createContext, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedStyle, useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { spanLength, spanMiddle, type Span } from '@/lib/time/span';
import type { PlotFrame } from './chart.types';

/** The time under the fingers. It holds for one scene: until something other than a gesture moves the chart. */
export type Lens = { scene: number; from: number; length: number };

/** `isReady` for a pinch once the scene has rested, or two fingers have touched it. */
export type LiveLens = { scene: number; lens?: SharedValue<Lens>; isReady?: boolean };

/** Null where a chart follows no fingers. */
export const LensContext = createContext<LiveLens | null>(null);

/** Where gestures have left the lens, unless that was in an earlier scene. */
export const latestLens = (resting: Lens, moved?: Lens) => {
  'worklet';
  return moved?.scene === resting.scene ? moved : resting;
};

/** Pins ride on a rail. Its zero is at `time`, which the layout put at `x`. `density` is in points to a millisecond. */
export type Rail = { time: number; x: number; density: DerivedValue<number>; isReady: boolean };

const PIXELS_PER_POINT = PixelRatio.get();

/** On a whole pixel, where text is sharp. */
const shiftBy = (points: number) => {
  'worklet';
  return { transform: [{ translateX: Math.round(points * PIXELS_PER_POINT) / PIXELS_PER_POINT }] };
};

/**
 * Lets a drawing of `span` follow the lens. A render and a shared value may reach the screen on
 * different frames, so no transform is ever reset: `onScreen` maps a fixed ruler to the screen, and `onRuler`, which
 * is rendered with the drawing, places it on that ruler. The ruler is the span at mount; mount afresh for each scene.
 */
export const useRuler = (span: Span, { left, right }: PlotFrame, { scene, lens, isReady = false }: LiveLens) => {
  const width = right - left;
  const [ruler] = useState({ scene, from: span.from, length: spanLength(span) });
  const middle = ruler.from + ruler.length / 2;
  const density = useDerivedValue(() => width / latestLens(ruler, lens?.get()).length);

  return {
    onScreen: useAnimatedStyle(() => {
      const { from, length } = latestLens(ruler, lens?.get());
      return {
        transform: [{ translateX: ((middle - from) / length - 0.5) * width }, { scaleX: ruler.length / length }],
      };
    }),
    onRuler: {
      transform: [
        { translateX: ((spanMiddle(span) - middle) * width) / ruler.length },
        { scaleX: spanLength(span) / ruler.length },
      ],
    },
    pinRail: useAnimatedStyle(() => {
      const { from, length } = latestLens(ruler, lens?.get());
      // A pinch can outrun the render that lets the pins follow it. They hide, rather than stand at the wrong time.
      return {
        ...shiftBy(left + ((ruler.from - from) * width) / length),
        opacity: isReady || length === ruler.length ? 1 : 0,
      };
    }),
    rail: { time: ruler.from, x: left + ((ruler.from - span.from) * width) / spanLength(span), density, isReady },
  };
};

/** Keeps something at a time on the rail, without stretching it. */
export const usePin = (time: number, { time: zero, density }: Rail) =>
  useAnimatedStyle(() => shiftBy((time - zero) * density.get()));
