import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { MovingLayer } from '@/components/MovingLayer';
import { onWholePixel } from '@/lib/pixels';
import type { Dot } from '../chart.types';
import { CURSOR, Cursor, ringAround } from './Cursor';
import type { FocusLayout } from './focus.types';
import { Readout, readoutLeft } from './Readout';

/** Where the cursor stands, and the reading there unless that is in a gap. */
export type Spot = { x: number; reading?: Dot };

type HeldMarksProps = Pick<FocusLayout, 'cursor' | 'readout'> & { spot: DerivedValue<Spot>; chartWidth: number };

/** The cursor, ring and readout under a holding finger. The UI thread places them, so only their words wait for a render. */
export const HeldMarks = ({ spot, chartWidth, cursor, readout }: HeldMarksProps) => {
  const width = readout?.width ?? 0;
  const line = useAnimatedStyle(() => ({ transform: [{ translateX: onWholePixel(spot.get().x) }] }));
  const ring = useAnimatedStyle(() => {
    const { x, reading } = spot.get();
    return { ...ringAround(reading ?? { x, y: 0, side: 'in' }), opacity: reading ? 1 : 0 };
  });
  const bubble = useAnimatedStyle(() => ({
    transform: [{ translateX: onWholePixel(readoutLeft(spot.get().x, width, chartWidth)) }],
  }));
  return (
    <>
      <MovingLayer style={line}>
        <Cursor parts={cursor?.map((part) => ({ ...part, left: -part.width / 2 }))} />
      </MovingLayer>
      <Animated.View testID="chart-ring" style={[CURSOR.ring, ring]} />
      <MovingLayer style={bubble}>{readout && <Readout {...readout} left={0} />}</MovingLayer>
    </>
  );
};
