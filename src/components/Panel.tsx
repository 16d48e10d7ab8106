import { StyleSheet, View, type ViewProps } from 'react-native';
import { corners, gaps, palette, shadows } from '@/styles/tokens';

type PanelProps = ViewProps & { flush?: boolean };

/** A white card. `flush` leaves the padding to its content. */
export const Panel = ({ flush, style, ...rest }: PanelProps) => (
  <View style={[styles.panel, !flush && styles.padded, style]} {...rest} />
);

const styles = StyleSheet.create({
  panel: {
    backgroundColor: palette.card,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: palette.edge,
    boxShadow: shadows.card,
  },
  padded: { padding: gaps.lg, gap: gaps.md },
});
