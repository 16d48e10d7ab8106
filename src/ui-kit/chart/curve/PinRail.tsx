import { createContext, use, useMemo, type ReactNode } from 'react';
import { PixelRatio, Text, View, type TextProps, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { MovingLayer } from '@/components/MovingLayer';
import { latestLens, type Ruler } from '../ruler';
import type { Pinned } from './curve.types';

const PIXELS_PER_POINT = PixelRatio.get();

/** On a whole pixel, where text is sharp. */
const shiftBy = (points: number) => {
  'worklet';
  return { transform: [{ translateX: Math.round(points * PIXELS_PER_POINT) / PIXELS_PER_POINT }] };
};

/** The time at a rail's start, and how many points a millisecond takes at present. */
type Rail = { zero: number; density: DerivedValue<number> };

const RailContext = createContext<Rail | null>(null);

type RailProps = { ruler: Ruler; children: ReactNode };

export const StillPins = ({ children }: RailProps) => children;

/** Keeps pins at their times without stretching them. A pan moves the rail, and only a pinch moves each pin. */
export const PinRail = ({ ruler: { fixed, lens, left, width }, children }: RailProps) => {
  const density = useDerivedValue(() => width / latestLens(fixed, lens?.get()).length);
  const slide = useAnimatedStyle(() =>
    shiftBy(left + (fixed.from - latestLens(fixed, lens?.get()).from) * density.get()),
  );
  const rail = useMemo(() => ({ zero: fixed.from, density }), [fixed, density]);
  return (
    <MovingLayer style={slide}>
      <RailContext value={rail}>{children}</RailContext>
    </MovingLayer>
  );
};

type OnRail = { time: number; rail: Rail };

const usePlaceOn = ({ zero, density }: Rail, time: number) =>
  useAnimatedStyle(() => shiftBy((time - zero) * density.get()));

const RailText = ({ time, rail, style, ...rest }: TextProps & OnRail) => (
  <Animated.Text {...rest} style={[style, usePlaceOn(rail, time)]} />
);

const RailView = ({ time, rail, style, ...rest }: ViewProps & OnRail) => (
  <Animated.View {...rest} style={[style, usePlaceOn(rail, time)]} />
);

/** Makes pins, on a rail or still. `propsFrom` is told where a pin's `left` is measured from. */
export const usePins = () => {
  const rail = use(RailContext);
  return {
    text: ({ key, time, x }: Pinned<object>, propsFrom: (origin: number) => TextProps) =>
      rail ? <RailText key={key} time={time} rail={rail} {...propsFrom(x)} /> : <Text key={key} {...propsFrom(0)} />,
    view: ({ key, time, x }: Pinned<object>, propsFrom: (origin: number) => ViewProps) =>
      rail ? <RailView key={key} time={time} rail={rail} {...propsFrom(x)} /> : <View key={key} {...propsFrom(0)} />,
  };
};
