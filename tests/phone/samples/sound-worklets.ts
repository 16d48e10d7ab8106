import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const half = (value: number) => {
  'worklet';
  return value / 2;
};

export const useSoundGestures = (onDone: (x: number) => void) => {
  const shift = useSharedValue(0);
  const finish = () => {
    'worklet';
    scheduleOnRN(onDone, 0);
  };
  const pinch = Gesture.Pinch();
  return [
    useAnimatedStyle(() => ({ left: Math.max(...[shift.get()].map(half)) })),
    Gesture.Pan().onEnd(({ x }) => shift.set(withTiming(0, {}, () => scheduleOnRN(onDone, x)))),
    pinch.onEnd(finish),
  ];
};
