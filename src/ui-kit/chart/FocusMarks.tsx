import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '@/lib/announcement';
import { corners, gaps, palette, typefaces } from '@/styles/tokens';
import { useHandle } from '../handles';
import { SIDE_INKS } from '../inks';
import type { Box, Dot } from './chart.types';

const RING = 14;

/** What the person has picked out on a chart. */
export type FocusLayout = {
  readout?: Box & { lines: string[]; fontSize: number };
  /** The parts of an upright line, which leaves room for any label in its way. */
  cursor?: Box[];
  point?: Dot;
  /** A chosen column is shaded. A chosen span is underlined, since shading along time means walking. */
  selection?: Box;
  underline?: Box;
};

/** Plain views over the chart, so that following a finger never redraws it. */
export const FocusMarks = ({
  readout,
  cursor,
  point,
  selection,
  underline,
  name = 'chart-readout',
  alsoSaid = [],
}: FocusLayout & { name?: string; alsoSaid?: string[] }) => {
  const handle = useHandle();
  const { lines, fontSize, ...bubble } = readout ?? {};
  return (
    <View {...useAnnouncement(lines?.concat(alsoSaid).join('. ') ?? '')} style={styles.layer}>
      {selection && <View testID={handle('chart-selection')} style={[styles.selection, selection]} />}
      {underline && <View testID={handle('chart-selection')} style={[styles.cursor, underline]} />}
      {cursor?.map((part, index) => (
        <View key={index} style={[styles.cursor, part]} />
      ))}
      {point && (
        <View
          style={[
            styles.ring,
            { left: point.x - RING / 2, top: point.y - RING / 2, borderColor: SIDE_INKS[point.side] },
          ]}
        />
      )}
      {lines && (
        <View testID={handle(name)} style={[styles.bubble, bubble]}>
          <Text allowFontScaling={false} style={[styles.words, { fontSize }]}>
            {lines.join('\n')}
          </Text>
        </View>
      )}
    </View>
  );
};

const overlay = { position: 'absolute', pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  layer: { ...overlay, inset: 0 },
  selection: { ...overlay, borderRadius: gaps.xs, backgroundColor: palette.ink, opacity: 0.09 },
  cursor: { ...overlay, backgroundColor: palette.quiet },
  ring: {
    ...overlay,
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2.5,
    backgroundColor: palette.card,
  },
  bubble: { ...overlay, justifyContent: 'center', borderRadius: corners.sm, backgroundColor: palette.ink },
  words: { color: palette.onDark, fontFamily: typefaces.medium, textAlign: 'center' },
});
