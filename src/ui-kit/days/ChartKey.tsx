import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';
import { BAR_OPACITY } from './MonthMarks';

const BAR = { x: 4, width: 8, height: 16, rx: 1, fill: palette.teal };

const SYMBOLS = {
  range: <Rect {...BAR} fillOpacity={BAR_OPACITY.full} />,
  middle: <Rect {...BAR} />,
  tick: <Path d="M4 0h8v7H4zM4 9h8v7H4z" fill={palette.teal} />,
  whisker: <Path d="M3 1h10M8 1v14M3 15h10" stroke={palette.teal} strokeWidth={2} />,
  point: <Circle cx={8} cy={8} r={4.5} fill={palette.card} stroke={palette.ink} strokeWidth={2} />,
  shares: (
    <>
      <Path d="M0 5h3v6H0z" fill={palette.below} />
      <Path d="M3 5h9v6H3z" fill={palette.tealBright} />
      <Path d="M12 5h4v6h-4z" fill={palette.amber} />
    </>
  ),
  low: <Path d="M4 5h8l-4 7z" fill={palette.below} />,
  farLow: <Path d="M4 1h8l-4 7zM4 9h8l-4 7z" fill={palette.below} />,
  partial: (
    <>
      <Circle cx={8} cy={8} r={4} fill="none" stroke={palette.quiet} />
      <Path d="M8 4a4 4 0 0 0 0 8z" fill={palette.quiet} />
    </>
  ),
} satisfies Record<string, ReactNode>;

export type KeyEntry = [symbol: keyof typeof SYMBOLS, meaning: string];

export const ChartKey = ({ entries }: { entries: KeyEntry[] }) => (
  <View style={styles.key}>
    {entries.map(([symbol, meaning]) => (
      <View key={symbol} style={styles.entry}>
        <Svg width={16} height={16}>
          {SYMBOLS[symbol]}
        </Svg>
        <Words size="caption" color={palette.quiet} style={styles.meaning}>
          {meaning}
        </Words>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gaps.md, rowGap: gaps.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: gaps.xs, maxWidth: '100%' },
  meaning: { flexShrink: 1 },
});
