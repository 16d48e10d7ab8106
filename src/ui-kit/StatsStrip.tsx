import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { useTextScale, Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';

const NARROWEST_CELL = 68;

export type Stat = { label: string; figure: string; unit: string; testID?: string; onPress?: () => void };

/** Four figures in a row, or two by two where large text needs the room. */
export const StatsStrip = ({ width, stats }: { width: number; stats: Stat[] }) => {
  const columns = width / stats.length >= NARROWEST_CELL * useTextScale() ? stats.length : 2;
  return (
    <Panel flush style={styles.strip}>
      {stats.map(({ label, figure, unit, testID, onPress }, index) => {
        const Cell = onPress ? Tappable : View;
        return (
          <Cell
            key={label}
            accessible
            onPress={onPress}
            style={[styles.cell, { width: `${100 / columns}%` }, index % columns > 0 && styles.ruled]}
          >
            <Words
              size="caption"
              color={onPress ? palette.teal : palette.quiet}
              weight={onPress ? 'medium' : 'regular'}
            >
              {label}
            </Words>
            <Words testID={testID} size="figure" weight="bold" fitWidth={width / columns - gaps.sm}>
              {figure}
            </Words>
            <Words size="axis" color={palette.quiet}>
              {unit || ' '}
            </Words>
          </Cell>
        );
      })}
    </Panel>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: gaps.sm, rowGap: gaps.sm },
  cell: { alignItems: 'center', justifyContent: 'flex-start' },
  ruled: { borderLeftWidth: 1, borderColor: palette.edge },
});
