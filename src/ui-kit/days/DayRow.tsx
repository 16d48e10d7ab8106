import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';

export type DayRowProps = {
  date: string;
  title: string;
  /** `50–279`, and its unit. */
  range: string;
  unit: string;
  detail: string;
  /** Said in red, for a day that went below the band. */
  lowNote: string;
  /** Everything about the day, for a screen reader. */
  description: string;
  onOpen: (date: string) => void;
};

export const DayRow = memo(function DayRow({
  date,
  title,
  range,
  unit,
  detail,
  lowNote,
  description,
  onOpen,
}: DayRowProps) {
  return (
    <Tappable testID={`day-row-${date}`} aria-label={description} onPress={() => onOpen(date)} style={styles.row}>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Words weight="medium">{title}</Words>
          <Words weight="bold">
            {range}{' '}
            <Words size="caption" color={palette.quiet}>
              {unit}
            </Words>
          </Words>
        </View>
        <View style={styles.line}>
          <Words size="caption" color={palette.quiet}>
            {detail}
          </Words>
          {lowNote !== '' && (
            <Words size="caption" weight="medium" color={palette.below}>
              {lowNote}
            </Words>
          )}
        </View>
      </View>
      <Glyph name="chevron-forward" size={18} color={palette.quiet} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    paddingVertical: gaps.sm,
    borderTopWidth: 1,
    borderColor: palette.edge,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: gaps.sm },
});
