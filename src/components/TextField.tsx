import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { metrics, palette } from '@/styles/tokens';
import { fieldBox, FieldFrame, useFieldText } from './FieldFrame';

type TextFieldProps = Omit<TextInputProps, 'style'> & { label: string; hint?: string; error?: string };

export const TextField = ({ label, hint, error, ...rest }: TextFieldProps) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      accessibilityHint={error ?? hint}
      allowFontScaling={false}
      placeholderTextColor={palette.quiet}
      style={[fieldBox(Boolean(error)), useFieldText(), rest.multiline && styles.tall]}
      {...rest}
    />
  </FieldFrame>
);

const styles = StyleSheet.create({ tall: { minHeight: 2 * metrics.touch, textAlignVertical: 'top' } });
