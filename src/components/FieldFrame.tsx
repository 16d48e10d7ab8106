import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, gaps, metrics, palette, textSizes, typefaces } from '@/styles/tokens';
import { AlertWords } from './AlertWords';
import { useTextScale, Words } from './Words';

type FieldFrameProps = { label: string; hint?: string; error?: string; children: ReactNode };

/** A form field's label above it, and its error and hint under it. */
export const FieldFrame = ({ label, hint, error, children }: FieldFrameProps) => (
  <View style={styles.frame}>
    <Words weight="medium" color={palette.quiet}>
      {label}
    </Words>
    {children}
    {error ? <AlertWords color={palette.danger}>{error}</AlertWords> : null}
    {hint ? (
      <Words size="caption" color={palette.quiet}>
        {hint}
      </Words>
    ) : null}
  </View>
);

export const fieldBox = (invalid: boolean) => ({
  minHeight: metrics.touch,
  padding: gaps.md,
  borderWidth: 1,
  borderRadius: corners.md,
  borderColor: invalid ? palette.danger : palette.fieldEdge,
  backgroundColor: palette.card,
});

export const useFieldText = () => ({
  color: palette.ink,
  fontFamily: typefaces.regular,
  fontSize: textSizes.title * useTextScale(1.6),
});

const styles = StyleSheet.create({ frame: { gap: gaps.xs } });
