import { createContext, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/ui-kit/chart/chart.types';
import type { Finger, HeldTouch } from './touches';

/** Nobody reads words that change faster than this. */
const WORDS_EVERY_MS = 80;

export type HeldFinger = { touch: HeldTouch; finger: SharedValue<Finger> };

/** Null unless a finger is holding the chart or sliding along its axis. */
export const HeldFingerContext = createContext<HeldFinger | null>(null);

/** Holding and sliding, as worklets. The UI thread knows every move, and the JS thread hears of only a few. */
export const useHeldFinger = (onTouch: (touch: HeldTouch, finger: Finger) => void) => {
  const [touch, setTouch] = useState<HeldTouch | null>(null);
  const finger = useSharedValue({ x: 0, y: 0, startX: 0 });
  const timer = useSharedValue<ReturnType<typeof setTimeout> | null>(null);

  const hear = (kind: HeldTouch, place: Finger, isDown: boolean) => {
    onTouch(kind, place);
    setTouch(isDown ? kind : null);
  };
  const tell = (kind: HeldTouch, isDown: boolean) => {
    'worklet';
    const waiting = timer.get();
    if (waiting !== null) clearTimeout(waiting);
    timer.set(null);
    scheduleOnRN(hear, kind, finger.get(), isDown);
  };
  const land = (kind: HeldTouch, { x, y }: Point, startX: number) => {
    'worklet';
    finger.set({ x, y, startX });
    tell(kind, true);
  };
  const moveTo = (kind: HeldTouch, { x, y }: Point) => {
    'worklet';
    finger.set({ ...finger.get(), x, y });
    if (timer.get() === null) timer.set(setTimeout(() => tell(kind, true), WORDS_EVERY_MS));
  };
  const lift = (kind: HeldTouch) => {
    'worklet';
    tell(kind, false);
  };

  return { held: useMemo(() => touch && { touch, finger }, [touch, finger]), land, moveTo, lift };
};
