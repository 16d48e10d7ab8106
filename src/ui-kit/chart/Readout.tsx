import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '@/lib/announcement';
import { corners, palette, typefaces } from '@/styles/tokens';
import type { Box } from './chart.types';

export type ReadoutLayout = Box & { text: string; fontSize: number };

export const Readout = ({ text, fontSize, testID, ...box }: ReadoutLayout & { testID?: string }) => (
  <View style={[styles.bubble, box]} testID={testID} {...useAnnouncement(text, 'appear')}>
    <Text allowFontScaling={false} style={[styles.words, { fontSize }]}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.sm,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
  words: { color: palette.onDark, fontFamily: typefaces.medium },
});
