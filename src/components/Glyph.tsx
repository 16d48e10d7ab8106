import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette } from '@/styles/tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

export const [GLYPH_FONT] = Object.keys(Ionicons.font);

export const glyphCharacter = (name: GlyphName) => String.fromCodePoint(Number(Ionicons.glyphMap[name]));

type GlyphProps = { name: GlyphName; size?: number; color?: string };

/** A decorative icon: whatever holds it carries the label. The font is loaded at launch, so it is plain text. */
export const Glyph = memo(function Glyph({ name, size = 22, color = palette.teal }: GlyphProps) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {glyphCharacter(name)}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: GLYPH_FONT, userSelect: 'none' } });
