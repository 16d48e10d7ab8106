import { StyleSheet } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

type GlyphButtonProps = Omit<TappableProps, 'children'> & { glyph: GlyphName; label: string; color?: string };

export const GlyphButton = ({ glyph, label, color, style, ...rest }: GlyphButtonProps) => (
  <Tappable aria-label={label} style={[styles.centered, style]} {...rest}>
    <Glyph name={glyph} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
