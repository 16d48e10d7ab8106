import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';

const ICON = 32;

const ICON_COLORS = {
  below: [palette.below, palette.belowTint],
  in: [palette.teal, palette.tealTint],
  above: [palette.above, palette.aboveTint],
  meal: [palette.meal, palette.edge],
  workout: [palette.workout, palette.workoutTint],
  quiet: [palette.quiet, palette.muted],
};

export type EventWords = {
  kind: keyof typeof ICON_COLORS;
  glyph: GlyphName;
  title: string;
  time: string;
  detail: string;
  /** The whole row, as a screen reader says it. */
  sentence: string;
  testID: string;
};

export const EventRow = ({
  kind,
  glyph,
  title,
  time,
  detail,
  sentence,
  testID,
  onPress,
}: EventWords & { onPress?: () => void }) => {
  const [color, backgroundColor] = ICON_COLORS[kind];
  const Row = onPress ? Tappable : View;
  return (
    <Row
      accessible
      role={onPress ? 'button' : 'group'}
      testID={testID}
      aria-label={sentence}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.icon, { backgroundColor }]}>
        <Glyph name={glyph} size={16} color={color} />
      </View>
      <View style={styles.lines}>
        <Words weight="medium" style={styles.title}>
          {title}
        </Words>
        <Words size="caption" color={palette.quiet}>
          {time}
        </Words>
        {detail !== '' && (
          <Words size="caption" color={palette.quiet} style={styles.detail}>
            {detail}
          </Words>
        )}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    paddingVertical: gaps.sm,
    borderTopWidth: 1,
    borderColor: palette.edge,
  },
  icon: { width: ICON, height: ICON, borderRadius: ICON / 2, alignItems: 'center', justifyContent: 'center' },
  lines: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gaps.sm, rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { width: '100%' },
});
