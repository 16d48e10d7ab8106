import { createContext, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedStyle, useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { spanLength, spanMiddle, type Span } from '@/lib/time/span';

/** The time under the fingers. It holds for one scene: until something other than a gesture moves the chart. */
export type Lens = { scene: number; from: number; length: number };

export const LensContext = createContext<{ scene: number; lens: SharedValue<Lens> } | null>(null);

/** Where gestures have left the lens, unless that was in an earlier scene. */
export const latestLens = (resting: Lens, moved?: Lens) => {
  'worklet';
  return moved?.scene === resting.scene ? moved : resting;
};

/** The time at the ruler's zero, and how many points a millisecond takes at present. */
export type PinScale = { origin: number; density: DerivedValue<number> };

const PIXELS_PER_POINT = PixelRatio.get();

/** On a whole pixel, where text is sharp. */
const shiftBy = (points: number) => {
  'worklet';
  return { transform: [{ translateX: Math.round(points * PIXELS_PER_POINT) / PIXELS_PER_POINT }] };
};

/**
 * Lets a drawing of `span`, `width` points wide, follow the lens. A render and a shared value may reach the screen on
 * different frames, so no transform is ever reset: `onScreen` maps a fixed ruler to the screen, and `onRuler`, which
 * is rendered with the drawing, places it on that ruler. The ruler is the span at mount; mount afresh for each scene.
 */
export const useRuler = (span: Span, width: number, scene = 0, lens?: SharedValue<Lens>) => {
  const [ruler] = useState({ scene, from: span.from, length: spanLength(span) });
  const middle = ruler.from + ruler.length / 2;
  const from = useDerivedValue(() => latestLens(ruler, lens?.get()).from);
  const density = useDerivedValue(() => width / latestLens(ruler, lens?.get()).length);

  return {
    onScreen: useAnimatedStyle(() => ({
      transform: [
        { translateX: (middle - from.get()) * density.get() - width / 2 },
        { scaleX: (ruler.length * density.get()) / width },
      ],
    })),
    onRuler: {
      transform: [
        { translateX: ((spanMiddle(span) - middle) * width) / ruler.length },
        { scaleX: spanLength(span) / ruler.length },
      ],
    },
    /** Carries pins along a pan, so that each moves by itself only in a pinch. */
    pinRail: useAnimatedStyle(() => shiftBy((ruler.from - from.get()) * density.get())),
    pinScale: { origin: ruler.from, density },
  };
};

/** Keeps something at a time on the rail, without stretching it. */
export const usePin = (time: number, { origin, density }: PinScale) =>
  useAnimatedStyle(() => shiftBy((time - origin) * density.get()));
