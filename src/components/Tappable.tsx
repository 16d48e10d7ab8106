import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { metrics } from '@/styles/tokens';

export type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be pressed: large enough for a thumb, and dimmed while pressed or disabled. */
export const Tappable = ({ style, disabled, role = 'button', ...rest }: TappableProps) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: metrics.touch, minHeight: metrics.touch, justifyContent: 'center' },
  pressed: { opacity: metrics.pressedOpacity },
  disabled: { opacity: metrics.disabledOpacity },
});
