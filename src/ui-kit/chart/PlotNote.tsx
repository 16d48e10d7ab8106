import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale, Words } from '@/components/Words';
import { corners, gaps, metrics, palette } from '@/styles/tokens';

/** Says why a plot is bare. Touches pass through all but its children. */
export const PlotNote = ({ words, aside, children }: { words?: string; aside?: string; children?: ReactNode }) => (
  <View style={[styles.over, { right: metrics.touch * useTextScale() }]}>
    {words !== undefined && (
      <View style={styles.ground}>
        <Words weight="medium" centered>
          {words}
        </Words>
        {aside !== undefined && (
          <Words size="caption" color={palette.quiet} centered>
            {aside}
          </Words>
        )}
      </View>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  over: {
    position: 'absolute',
    top: metrics.touch,
    left: gaps.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  ground: {
    maxWidth: '100%',
    padding: gaps.xs,
    borderRadius: corners.sm,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
});
