import { createContext, memo, use, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { MovingLayer } from '@/components/MovingLayer';
import { onWholePixel } from '@/lib/pixels';
import { palette } from '@/styles/tokens';
import type { Box, Dot, PlotFrame, Point } from '../chart.types';
import { UNDERLINE, type FocusLayout } from './focus.types';
import { Cursor, RING, ringAround, Selection } from './Pointers';
import { Readout, readoutLeft } from './Readout';

/** Where the finger has stopped, and where its drag began. With a `side`, it is on a reading. */
export type Spot = Point & Partial<Dot> & { startX: number };

type Following = { spot: DerivedValue<Spot> };

/** Takes new words past the animated views, which are slow to render. */
const MarksContext = createContext<FocusLayout>({});

const centred = (box: Box) => ({ ...box, left: -box.width / 2 });

const CurrentUpright = () => {
  const { cursor, selection } = use(MarksContext);
  return (
    <>
      {selection && <Selection {...centred(selection)} />}
      {cursor && <Cursor parts={cursor.map(centred)} />}
    </>
  );
};

const CurrentWords = () => {
  const { readout, name } = use(MarksContext);
  return readout && <Readout {...readout} name={name} left={0} />;
};

const FollowingUpright = memo(function FollowingUpright({ spot }: Following) {
  const upright = useAnimatedStyle(() => ({ transform: [{ translateX: onWholePixel(spot.get().x) }] }));
  const ring = useAnimatedStyle(() => {
    const { x, y, side } = spot.get();
    return { ...ringAround({ x, y, side: side ?? 'in' }), opacity: side ? 1 : 0 };
  });
  return (
    <>
      <MovingLayer style={upright}>
        <CurrentUpright />
      </MovingLayer>
      <Animated.View testID="chart-ring" style={[RING, ring]} />
    </>
  );
});

const FollowingSpan = memo(function FollowingSpan({ spot, top, foot }: Following & { top: number; foot: number }) {
  const ends = useAnimatedStyle(() => {
    const { x, startX } = spot.get();
    return { left: Math.min(x, startX) - 0.5, width: Math.abs(x - startX) + 1 };
  });
  return <Animated.View testID="chart-selection" style={[styles.span, { top, height: foot - top }, ends]} />;
});

type FollowingWordsProps = Following & { width: DerivedValue<number>; chartWidth: number };

const FollowingWords = memo(function FollowingWords({ spot, width, chartWidth }: FollowingWordsProps) {
  const place = useAnimatedStyle(() => {
    const { x, startX } = spot.get();
    const left = readoutLeft((x + startX) / 2, width.get(), chartWidth);
    return { transform: [{ translateX: onWholePixel(left) }] };
  });
  return (
    <MovingLayer style={place}>
      <CurrentWords />
    </MovingLayer>
  );
});

type HeldMarksProps = Following & { marks: FocusLayout; frame: PlotFrame };

/** The marks under a moving finger. The UI thread places them, so only their words wait for a render. */
export const HeldMarks = ({ marks, spot, frame }: HeldMarksProps) => {
  const { underline, readout } = marks;
  const readoutWidth = readout?.width ?? 0;
  const width = useSharedValue(readoutWidth);
  useLayoutEffect(() => width.set(readoutWidth), [width, readoutWidth]);
  return (
    <MarksContext value={marks}>
      {underline ? (
        <FollowingSpan spot={spot} top={frame.top} foot={underline.top + UNDERLINE} />
      ) : (
        <FollowingUpright spot={spot} />
      )}
      {readout && <FollowingWords spot={spot} width={width} chartWidth={frame.width} />}
    </MarksContext>
  );
};

const styles = StyleSheet.create({
  span: {
    position: 'absolute',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: UNDERLINE,
    borderColor: palette.quiet,
  },
});
