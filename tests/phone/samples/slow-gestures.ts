import { useCallback } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { refreshClock } from '@/lib/time/clock.store';

export const useSlowGestures = (onDone: () => void) => {
  const remembered = useCallback(() => onDone(), [onDone]);
  // The Babel plugin looks only along an unbroken chain.
  const pan = Gesture.Pan();
  return [
    pan.onUpdate(() => onDone()),
    Gesture.Tap().onBegin(onDone),
    Gesture.Tap().onStart(refreshClock),
    Gesture.Tap().onEnd(remembered),
    Gesture.Pinch().runOnJS(true),
  ];
};
