import { TextInput, type TextInputProps } from 'react-native';
import { palette } from '@/styles/tokens';
import { fieldBox, FieldFrame, useFieldText } from './FieldFrame';

type TextFieldProps = Omit<TextInputProps, 'style'> & { label: string; hint?: string; error?: string };

export const TextField = ({ label, hint, error, ...rest }: TextFieldProps) => {
  const font = useFieldText();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        allowFontScaling={false}
        // iOS reveals a field by scrolling the nearest scroll view, which must be the page and not the field itself.
        scrollEnabled={false}
        placeholderTextColor={palette.quiet}
        style={[
          fieldBox(Boolean(error)),
          font,
          rest.multiline && { minHeight: 5 * font.fontSize, textAlignVertical: 'top' },
        ]}
        {...rest}
      />
    </FieldFrame>
  );
};
