import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/GlyphButton';
import { Panel } from '@/components/Panel';
import type { PartProps } from '@/features/timeline/view.types';
import { gaps, metrics, palette, shadows } from '@/styles/tokens';
import { FullKey } from './FullKey';

/** A button in the corner that the two axes leave, which opens the key over the plot. */
export const KeyOnDemand = (part: PartProps) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.row}>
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
    inset: 0,
    paddingLeft: gaps.sm,
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  button: {
    alignSelf: 'flex-end',
    justifyContent: 'flex-end',
    width: metrics.touch,
    paddingLeft: gaps.md,
    paddingBottom: 2,
    backgroundColor: palette.touchStop,
  },
  entries: { padding: gaps.md, gap: gaps.sm },
  key: { flex: 1, maxHeight: '92%', boxShadow: shadows.floating },
});
