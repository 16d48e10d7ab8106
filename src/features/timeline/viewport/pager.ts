import { useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '@/lib/clamp';

const TURN_AT = 0.25;
const TURN_MS = 180;
const FLING_SECONDS = 0.15;
const RESISTANCE = 0.15;

/**
 * Turning pages, as worklets. Every page keeps its own place along an endless strip, so a turn moves nothing back,
 * and the animation never has to meet a render on the same frame.
 */
export const usePager = (width: number, hasNext: boolean, onPull: () => void, onTurn: (direction: number) => void) => {
  const [page, setPage] = useState(0);
  const restingPage = useSharedValue(0);
  const position = useSharedValue(0);
  const pulled = useSharedValue<number | null>(null);
  const lastMove = useSharedValue(0);

  const turn = (direction: number) => {
    setPage((current) => current + direction);
    onTurn(direction);
  };
  const pullBy = (points: number) => {
    'worklet';
    if (pulled.get() === null) scheduleOnRN(onPull);
    const share = clamp((pulled.get() ?? 0) - points / width, -1, 1);
    pulled.set(share);
    if (points) lastMove.set(points);
    position.set(restingPage.get() + (share > 0 && !hasNext ? share * RESISTANCE : share));
  };
  const release = (velocity: number, mayTurn: boolean) => {
    'worklet';
    const share = pulled.get();
    if (share === null) return;
    const heading = share > 0 && !hasNext ? 0 : Math.sign(share);
    // From few samples, a swipe that stops short can be given a velocity against the way that it went.
    const fling = velocity * lastMove.get() > 0 ? velocity : 0;
    const direction = mayTurn && (share - (fling * FLING_SECONDS) / width) * heading > TURN_AT ? heading : 0;
    pulled.set(null);
    restingPage.set(restingPage.get() + direction);
    // The period changes when the slide ends or the next one cuts in, so no render competes with the animation.
    position.set(
      withTiming(restingPage.get(), { duration: TURN_MS }, () => {
        if (direction) scheduleOnRN(turn, direction);
      }),
    );
  };

  return { page, position, pullBy, release };
};
