import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/GlyphButton';
import { Panel } from '@/components/Panel';
import type { PartProps } from '@/features/timeline/view.types';
import { gaps, metrics, palette, shadows } from '@/styles/tokens';
import { FullKey } from './FullKey';

/** A button at the foot of the value axis, `above` the chart's own foot, that opens the key over the plot. */
export const KeyOnDemand = ({ above, ...part }: PartProps & { above: number }) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={[styles.row, { bottom: above }]}>
      <GlyphButton
        testID="chart-key"
        glyph={isOpen ? 'close-circle-outline' : 'information-circle-outline'}
        label="Key to the chart"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.button}
      />
      {isOpen && (
        <Panel flush testID="key-panel" style={styles.key}>
          <ScrollView nestedScrollEnabled tabIndex={0} contentContainerStyle={styles.entries}>
            <FullKey {...part} />
          </ScrollView>
        </Panel>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: gaps.sm,
    right: 0,
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  button: { alignSelf: 'flex-end', width: metrics.touch, paddingLeft: gaps.xs, backgroundColor: palette.touchStop },
  entries: { padding: gaps.md, gap: gaps.sm },
  key: { flex: 1, maxHeight: '100%', boxShadow: shadows.floating },
});
