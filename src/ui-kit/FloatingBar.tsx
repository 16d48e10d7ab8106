import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { corners, gaps, metrics, palette, shadows } from '@/styles/tokens';

const BAR_HEIGHT = 56;
const WIDEST = 480;
const FADE = [palette.paperClear, palette.paper] as const;
/** The width that the labels need at their normal size. */
const LABELS_WIDTH = 266;

export type BarItem = { label: string; glyph: GlyphName; testID: string; onPress: () => void; disabled?: boolean };

const useBarBottom = () => Math.max(useSafeAreaInsets().bottom, gaps.sm);

/** The room that a scrolling page leaves at its foot for the bar. */
export const useBarClearance = () => useBarBottom() + BAR_HEIGHT + gaps.sm;

export const FloatingBar = ({ items }: { items: BarItem[] }) => {
  const width = Math.min(useWindowDimensions().width - 2 * metrics.barInset, WIDEST);
  const bottom = useBarBottom();
  return (
    <>
      <LinearGradient
        colors={FADE}
        locations={[0, 0.4]}
        style={[styles.fade, { height: bottom + BAR_HEIGHT + gaps.xs }]}
      />
      <View role="toolbar" style={[styles.bar, { width, bottom }]}>
        {items.map(({ label, glyph, ...button }) => (
          <Tappable key={label} style={styles.item} {...button}>
            <Glyph name={glyph} />
            <Words size="caption" color={palette.quiet} maxScale={width / LABELS_WIDTH}>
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
    height: BAR_HEIGHT,
    paddingHorizontal: gaps.xs,
    borderRadius: corners.bar,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  item: { flexGrow: 1, alignItems: 'center' },
});
