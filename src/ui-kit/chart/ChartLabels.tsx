import { memo } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { corners, gaps, palette, typefaces } from '@/styles/tokens';
import { TONE_INKS } from '../inks';
import type { ChartLabel } from './chart.types';

export const labelProps = (
  { text, left, top, height, role, ground }: ChartLabel,
  fontSize: number,
  place: TextStyle = { left },
) => ({
  'aria-hidden': true,
  allowFontScaling: false,
  style: [styles[role], ground && styles[ground], { ...place, top, fontSize, lineHeight: height }],
  // Past its parent's edge, a label would otherwise break at a space.
  children: text.replaceAll(' ', '\u00a0'),
});

/** Labels are text over the drawing: SVG text ignores the phone's text size, and loses its font in a shared picture. */
export const ChartLabels = memo(function ChartLabels({ labels, fontSize }: { labels: ChartLabel[]; fontSize: number }) {
  return labels.map((label, index) => <Text key={index} {...labelProps(label, fontSize)} />);
});

const label = { position: 'absolute', pointerEvents: 'none', fontFamily: typefaces.medium } as const;

const styles = StyleSheet.create({
  below: { ...label, color: TONE_INKS.below },
  in: { ...label, color: TONE_INKS.in },
  above: { ...label, color: TONE_INKS.above },
  plain: { ...label, color: TONE_INKS.plain },
  quiet: { ...label, color: TONE_INKS.quiet, fontFamily: typefaces.regular },
  today: {
    ...label,
    marginLeft: -gaps.xs,
    paddingHorizontal: gaps.xs,
    borderRadius: corners.sm,
    overflow: 'hidden',
    color: palette.onDark,
    backgroundColor: palette.teal,
  },
  band: { backgroundColor: palette.tealTint },
  strip: { backgroundColor: palette.muted },
  card: { backgroundColor: palette.card },
});
