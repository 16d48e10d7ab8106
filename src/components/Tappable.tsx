import { createContext, use } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { metrics } from '@/styles/tokens';

export type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle>; pressedStyle?: ViewStyle };

/** True inside something that is being dragged: with a mouse, the drag would end as a press of what it began on. */
export const DraggingContext = createContext(false);

/** Anything that can be pressed: large enough for a thumb, and dimmed while pressed or disabled. */
export const Tappable = ({
  style,
  pressedStyle = styles.pressed,
  disabled,
  onPress,
  role = 'button',
  ...rest
}: TappableProps) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={use(DraggingContext) ? undefined : onPress}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle, disabled && styles.disabled]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: metrics.touch, minHeight: metrics.touch, justifyContent: 'center' },
  pressed: { opacity: metrics.pressedOpacity },
  disabled: { opacity: metrics.disabledOpacity },
});
