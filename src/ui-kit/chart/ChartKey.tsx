import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Glyph } from '@/components/Glyph';
import { Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';
import { ZONE_INKS } from '../inks';
import { SHADE_OPACITY } from './curve/CurveMarks';
import { PROFILE_OPACITY } from './ProfileMarks';
import { BAR_OPACITY } from './ranges/BarMarks';

const SIZE = 16;

const drawn = (shape: ReactNode, over?: ReactNode) => (
  <Svg width={SIZE} height={SIZE} style={{ flexShrink: 0 }}>
    {shape}
    {over}
  </Svg>
);
const patch = (shape: ViewStyle) =>
  function filled(backgroundColor: string, opacity = 1) {
    return <View style={[shape, { backgroundColor, opacity }]} />;
  };
const swatch = patch({ width: 14, height: 12, marginHorizontal: 1, borderRadius: 3 });
const column = patch({ width: 8, height: SIZE, marginHorizontal: 4 });
const line = (d: string, stroke: string) => drawn(<Path d={d} fill="none" stroke={stroke} strokeWidth={2.2} />);
const ring = (stroke: string) =>
  drawn(<Circle cx={8} cy={8} r={4.5} fill={palette.card} stroke={stroke} strokeWidth={2} />);

const SYMBOLS = {
  farBelow: swatch(ZONE_INKS.farBelow),
  below: swatch(ZONE_INKS.below),
  in: swatch(ZONE_INKS.in),
  above: swatch(ZONE_INKS.above),
  farAbove: swatch(ZONE_INKS.farAbove),
  band: drawn(<Path d="M0 2h16v12H0z" fill={palette.tealTint} />, <Path d="M0 2h16M0 14h16" stroke={palette.teal} />),
  strip: drawn(<Path d="M0 2h16v12H0z" fill={palette.muted} stroke={palette.grid} />),
  curve: line('M0 11C5 -2 10 18 16 5', palette.teal),
  dot: drawn(<Circle cx={8} cy={8} r={4.5} fill={palette.teal} />),
  latest: ring(palette.teal),
  gap: drawn(<Path d="M0 8h16" stroke={palette.quiet} strokeDasharray="1 3" />),
  walking: column(palette.steps, SHADE_OPACITY.walking),
  workout: column(palette.workout, 2 * SHADE_OPACITY.workout),
  meal: <Glyph name="restaurant" size={SIZE} color={palette.meal} />,
  selection: column(palette.ink, 0.09),
  range: column(palette.teal, BAR_OPACITY.full),
  middle: column(palette.teal),
  tick: drawn(<Path d="M4 0h8v7H4zM4 9h8v7H4z" fill={palette.teal} />),
  whisker: line('M3 1h10M8 1v14M3 15h10', palette.teal),
  average: ring(palette.ink),
  shares: drawn(<Path d="M0 5h11v6H0z" fill={ZONE_INKS.in} />, <Path d="M11 5h5v6h-5z" fill={ZONE_INKS.above} />),
  low: drawn(<Path d="M4 5h8l-4 7z" fill={palette.below} />),
  farLow: drawn(<Path d="M4 1h8l-4 7zM4 9h8l-4 7z" fill={palette.below} />),
  partial: drawn(
    <Circle cx={8} cy={8} r={4} fill="none" stroke={palette.quiet} />,
    <Path d="M8 4a4 4 0 0 0 0 8z" fill={palette.quiet} />,
  ),
  median: line('M0 8h16', palette.ink),
  inner: swatch(palette.teal, 1 - (1 - PROFILE_OPACITY.inner) * (1 - PROFILE_OPACITY.outer)),
  outer: swatch(palette.teal, PROFILE_OPACITY.outer),
};

export type KeySymbol = keyof typeof SYMBOLS;

/** What each symbol means. One without a meaning is left out. */
export type KeyEntries = Partial<Record<KeySymbol, string | false>>;

export const KeyMark = ({ symbol }: { symbol: KeySymbol }) => SYMBOLS[symbol];

export const ChartKey = ({ entries, style }: { entries: KeyEntries; style?: ViewStyle }) => (
  <View style={[styles.key, style]}>
    {Object.entries(entries).map(
      ([symbol, meaning]) =>
        meaning && (
          <View key={symbol} style={styles.entry}>
            <KeyMark symbol={symbol as KeySymbol} />
            <Words size="axis" color={palette.quiet} style={styles.meaning}>
              {meaning}
            </Words>
          </View>
        ),
    )}
  </View>
);

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gaps.md, rowGap: gaps.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: gaps.xs, maxWidth: '100%' },
  meaning: { flexShrink: 1 },
});
