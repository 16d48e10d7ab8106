import { StyleSheet, Text, View } from 'react-native';
import { clamp } from '@/lib/clamp';
import { corners, gaps, palette, typefaces } from '@/styles/tokens';
import { useHandle } from '../../handles';
import type { ReadoutLayout } from './focus.types';

/** Where a readout begins that stands over `x`, as far as the chart's edges let it. */
export const readoutLeft = (x: number, width: number, chartWidth: number) => {
  'worklet';
  return clamp(x - width / 2, gaps.xs, chartWidth - gaps.xs - width);
};

export const Readout = ({ lines, fontSize, name = 'chart-readout', ...box }: ReadoutLayout & { name?: string }) => (
  <View testID={useHandle()(name)} style={[styles.bubble, box]}>
    <Text allowFontScaling={false} style={[styles.words, { fontSize }]}>
      {lines.join('\n')}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    pointerEvents: 'none',
    justifyContent: 'center',
    borderRadius: corners.sm,
    backgroundColor: palette.ink,
  },
  words: { color: palette.onDark, fontFamily: typefaces.medium, textAlign: 'center' },
});
