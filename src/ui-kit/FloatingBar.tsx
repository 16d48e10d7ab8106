import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { useTextScale, Words } from '@/components/Words';
import { clamp } from '@/lib/clamp';
import { corners, gaps, metrics, palette, shadows } from '@/styles/tokens';

const BAR_HEIGHT = 56;
const WIDEST = 480;
const FADE = [palette.paperClear, palette.paper] as const;
/** The width that the labels need at their normal size. */
const LABELS_WIDTH = 266;

export type BarItem = { label: string; glyph: GlyphName; testID: string; onPress: () => void; disabled?: boolean };

/** The bar widens for large text, and then takes two rows of words without icons. */
const useBarShape = () => {
  const room = useWindowDimensions().width;
  const needed = LABELS_WIDTH * useTextScale();
  const width = clamp(needed, Math.min(room - 2 * metrics.barInset, WIDEST), room - 2 * gaps.md);
  const isStacked = needed > width;
  return {
    width,
    height: isStacked ? 2 * metrics.touch + 2 : BAR_HEIGHT,
    bottom: Math.max(useSafeAreaInsets().bottom, gaps.sm),
    isStacked,
  };
};

/** The room that a scrolling page leaves at its foot for the bar. */
export const useBarClearance = () => {
  const { bottom, height } = useBarShape();
  return bottom + height + gaps.sm;
};

export const FloatingBar = ({ items }: { items: BarItem[] }) => {
  const { isStacked, ...box } = useBarShape();
  return (
    <>
      <LinearGradient
        colors={FADE}
        locations={[0, 0.12]}
        style={[styles.fade, { height: box.bottom + box.height + gaps.xs }]}
      />
      <View role="toolbar" style={[styles.bar, box, isStacked && styles.stacked]}>
        {items.map(({ label, glyph, ...button }) => (
          <Tappable key={label} style={[styles.item, isStacked && styles.half]} {...button}>
            {!isStacked && <Glyph name={glyph} />}
            <Words size="caption" color={isStacked ? palette.teal : palette.quiet}>
              {label}
            </Words>
          </Tappable>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: gaps.xs,
    borderRadius: corners.bar,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  stacked: { flexWrap: 'wrap', overflow: 'hidden' },
  half: { minWidth: '36%', borderWidth: StyleSheet.hairlineWidth, borderColor: palette.edge },
  item: { flexGrow: 1, alignItems: 'center' },
});
