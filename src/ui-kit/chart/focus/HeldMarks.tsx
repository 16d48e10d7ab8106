import { createContext, memo, use, useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { MovingLayer } from '@/components/MovingLayer';
import { onWholePixel } from '@/lib/pixels';
import type { Dot } from '../chart.types';
import { CURSOR, Cursor, ringAround } from './Cursor';
import type { FocusLayout } from './focus.types';
import { Readout, readoutLeft } from './Readout';

/** Where the cursor stands, and the reading there unless that is in a gap. */
export type Spot = { x: number; reading?: Dot };

type Following = { spot: DerivedValue<Spot>; chartWidth: number };

/** Takes new words past the animated views, which are slow to render. */
const MarksContext = createContext<FocusLayout>({});

const HeldCursor = () => (
  <Cursor parts={use(MarksContext).cursor?.map((part) => ({ ...part, left: -part.width / 2 }))} />
);

const HeldReadout = () => {
  const { readout } = use(MarksContext);
  return readout && <Readout {...readout} left={0} />;
};

const Followers = memo(function Followers({
  spot,
  chartWidth,
  readoutWidth,
}: Following & { readoutWidth: DerivedValue<number> }) {
  const cursor = useAnimatedStyle(() => ({ transform: [{ translateX: onWholePixel(spot.get().x) }] }));
  const ring = useAnimatedStyle(() => {
    const { x, reading } = spot.get();
    return { ...ringAround(reading ?? { x, y: 0, side: 'in' }), opacity: reading ? 1 : 0 };
  });
  const readout = useAnimatedStyle(() => ({
    transform: [{ translateX: onWholePixel(readoutLeft(spot.get().x, readoutWidth.get(), chartWidth)) }],
  }));
  return (
    <>
      <MovingLayer style={cursor}>
        <HeldCursor />
      </MovingLayer>
      <Animated.View testID="chart-ring" style={[CURSOR.ring, ring]} />
      <MovingLayer style={readout}>
        <HeldReadout />
      </MovingLayer>
    </>
  );
});

/** The cursor, ring and readout under a holding finger. The UI thread places them, so only their words wait for a render. */
export const HeldMarks = ({ marks, ...following }: Following & { marks: FocusLayout }) => {
  const width = marks.readout?.width ?? 0;
  const readoutWidth = useSharedValue(width);
  useLayoutEffect(() => readoutWidth.set(width), [readoutWidth, width]);
  return (
    <MarksContext value={marks}>
      <Followers {...following} readoutWidth={readoutWidth} />
    </MarksContext>
  );
};
