import { createContext, useMemo, useState } from 'react';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { onWholePixel } from '@/lib/pixels';
import { DAY, spanLength, spanMiddle, type Span } from '@/lib/time/span';
import type { PlotFrame } from './chart.types';

/** The time under the fingers. It holds for one scene: until something other than a gesture moves the chart. */
export type Lens = { scene: number; from: number; length: number };

/** There is no `lens` where a chart follows no fingers. */
export type LiveLens = { scene: number; lens?: SharedValue<Lens> };

export const LensContext = createContext<LiveLens>({ scene: 0 });

/** Where gestures have left the lens, unless that was in an earlier scene. */
export const latestLens = (resting: Lens, moved?: Lens) => {
  'worklet';
  return moved?.scene === resting.scene ? moved : resting;
};

/** Places something on the rail, `offset` points from a time. */
export type Pin = (time: number, offset: number) => { left: `${number}%`; marginLeft: number };

/**
 * Lets a drawing of `span` follow the lens. A render and a shared value may reach the screen on
 * different frames, so no transform is ever reset: `onScreen` maps a fixed ruler to the screen, and `onRuler`, which
 * is rendered with the drawing, places it on that ruler. The ruler is the span at mount; mount afresh for each scene.
 *
 * What must not stretch is pinned by percentage to a `rail` one day long, so that one style moves any number of pins.
 */
export const useRuler = (span: Span, { left, right }: PlotFrame, { scene, lens }: LiveLens) => {
  const width = right - left;
  const drawn = useMemo(() => ({ scene, from: span.from, length: spanLength(span) }), [scene, span]);
  const [fixed] = useState(drawn);
  const middle = fixed.from + fixed.length / 2;
  const onScreen = useAnimatedStyle(() => {
    const { from, length } = latestLens(drawn, lens?.get());
    return { transform: [{ translateX: ((middle - from) / length - 0.5) * width }, { scaleX: fixed.length / length }] };
  });
  const onRuler = {
    transform: [
      { translateX: ((spanMiddle(span) - middle) * width) / fixed.length },
      { scaleX: spanLength(span) / fixed.length },
    ],
  };
  const rail = useAnimatedStyle(() => {
    const { from, length } = latestLens(drawn, lens?.get());
    const translateX = onWholePixel(left + ((fixed.from - from) * width) / length);
    return { width: (DAY * width) / length, transform: [{ translateX }] };
  });
  const pin: Pin = (time, offset) => ({ left: `${(100 * (time - fixed.from)) / DAY}%`, marginLeft: offset });
  return { onScreen, onRuler, rail, pin };
};
