import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/styles/tokens';
import { SIDE_INKS } from '../../inks';
import type { Box, Dot } from '../chart.types';

const RING_SIZE = 14;

const Line = memo(function Line(box: Box) {
  return <View style={[CURSOR.line, box]} />;
});

export const Cursor = ({ parts = [] }: { parts?: Box[] }) => parts.map((part, index) => <Line key={index} {...part} />);

/** Goes with `CURSOR.ring`. */
export const ringAround = ({ x, y, side }: Dot) => {
  'worklet';
  return { borderColor: SIDE_INKS[side], transform: [{ translateX: x }, { translateY: y }] };
};

export const CURSOR = StyleSheet.create({
  line: { position: 'absolute', pointerEvents: 'none', backgroundColor: palette.quiet },
  ring: {
    position: 'absolute',
    left: -RING_SIZE / 2,
    top: -RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2.5,
    backgroundColor: palette.card,
  },
});
