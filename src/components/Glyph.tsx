import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '@/styles/tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

type GlyphProps = { name: GlyphName; size?: number; color?: string };

/** A decorative icon: whatever holds it carries the label. */
export const Glyph = ({ name, size = 22, color = palette.teal }: GlyphProps) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);
