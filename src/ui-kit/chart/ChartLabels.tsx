import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { corners, typefaces } from '@/styles/tokens';
import type { ChartLabel } from './chart.types';

/** Labels are text over the drawing: SVG text loses the app's font in the browser's shared picture. */
export const ChartLabels = memo(function ChartLabels({ labels }: { labels: ChartLabel[] }) {
  return labels.map(({ text, left, top, width, height, fontSize, color, weight, ground }, index) => (
    <Text
      key={index}
      aria-hidden
      allowFontScaling={false}
      style={[
        styles[weight],
        { left, top, fontSize, lineHeight: height, color },
        ground !== undefined && [styles.grounded, { minWidth: width, backgroundColor: ground }],
      ]}
    >
      {text}
    </Text>
  ));
});

const label = { position: 'absolute', pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  regular: { ...label, fontFamily: typefaces.regular },
  medium: { ...label, fontFamily: typefaces.medium },
  bold: { ...label, fontFamily: typefaces.bold },
  grounded: { textAlign: 'center', borderRadius: corners.sm, overflow: 'hidden' },
});
