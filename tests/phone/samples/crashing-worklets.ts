import { scaleLinear } from 'd3-scale';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';
import { refreshClock } from '@/lib/time/clock.store';
import { spanMiddle } from '@/lib/time/span';
import { half } from './sound-worklets';

const double = (value: number) => value * 2;

export const early = () => {
  'worklet';
  return half(LIMIT);
};

const LIMIT = 10;

export const useCrashingGestures = (onDone: () => void) => {
  const scale = scaleLinear();
  const finish = () => onDone();
  return [
    useAnimatedStyle(() => ({ left: spanMiddle({ from: 0, to: 1 }), top: [1].map(double)[0] })),
    Gesture.Pan()
      .onStart(() => setTimeout(refreshClock))
      .onUpdate(({ x }) => scale.invert(x))
      .onEnd(finish),
  ];
};
