import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { palette } from '@/styles/tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

type GlyphProps = { name: GlyphName; size?: number; color?: string; style?: TextStyle };

/** A decorative icon: whatever holds it carries the label. The font is loaded at launch, so it is plain text. */
export const Glyph = memo(function Glyph({ name, size = 22, color = palette.teal, style }: GlyphProps) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, style, { fontSize: size, color }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: Object.keys(Ionicons.font)[0], userSelect: 'none' } });
