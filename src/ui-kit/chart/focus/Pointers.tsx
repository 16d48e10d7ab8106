import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '@/styles/tokens';
import { useHandle } from '../../handles';
import { SIDE_INKS } from '../../inks';
import type { Box, Dot } from '../chart.types';

const RING_SIZE = 14;

export const Stroke = memo(function Stroke({ testID, ...box }: Box & { testID?: string }) {
  return <View testID={testID} style={[styles.stroke, box]} />;
});

export const Cursor = ({ parts }: { parts: Box[] }) => parts.map((part, index) => <Stroke key={index} {...part} />);

export const Selection = (box: Box) => <View testID={useHandle()('chart-selection')} style={[styles.selection, box]} />;

export const RING = {
  position: 'absolute',
  left: -RING_SIZE / 2,
  top: -RING_SIZE / 2,
  width: RING_SIZE,
  height: RING_SIZE,
  borderRadius: RING_SIZE / 2,
  borderWidth: 2.5,
  backgroundColor: palette.card,
} as const;

/** Puts a `RING` on a reading. */
export const ringAround = ({ x, y, side }: Dot) => {
  'worklet';
  return { borderColor: SIDE_INKS[side], transform: [{ translateX: x }, { translateY: y }] };
};

const styles = StyleSheet.create({
  stroke: { position: 'absolute', backgroundColor: palette.quiet },
  selection: { position: 'absolute', borderRadius: gaps.xs, backgroundColor: palette.ink, opacity: 0.09 },
});
