import { createContext, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/ui-kit/chart/chart.types';

/** Nobody reads words that change faster than this. */
const WORDS_EVERY_MS = 80;

/** Where the finger is, for as long as one holds the chart. */
export const HeldFingerContext = createContext<SharedValue<Point> | null>(null);

/** Holding and sliding, as worklets. The UI thread knows every move, and the JS thread hears of only a few. */
export const useHeldFinger = (onHold: (point: Point) => void) => {
  const [isHeld, setHeld] = useState(false);
  const place = useSharedValue({ x: 0, y: 0 });
  const timer = useSharedValue<ReturnType<typeof setTimeout> | null>(null);

  const hear = (point: Point, isDown: boolean) => {
    onHold(point);
    setHeld(isDown);
  };
  const tell = (isDown: boolean) => {
    'worklet';
    const waiting = timer.get();
    if (waiting !== null) clearTimeout(waiting);
    timer.set(null);
    scheduleOnRN(hear, place.get(), isDown);
  };
  const land = ({ x, y }: Point) => {
    'worklet';
    place.set({ x, y });
    tell(true);
  };
  const moveTo = ({ x, y }: Point) => {
    'worklet';
    place.set({ x, y });
    if (timer.get() === null) timer.set(setTimeout(() => tell(true), WORDS_EVERY_MS));
  };
  const lift = () => {
    'worklet';
    tell(false);
  };

  return { held: isHeld ? place : null, land, moveTo, lift };
};
