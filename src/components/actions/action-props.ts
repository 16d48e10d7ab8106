import type { ViewProps } from 'react-native';
import type { NamedAction } from './actions.types';

/** Offers actions to a screen reader. It swipes up and down for `increment` and `decrement`, and taps for `activate`. */
export const actionProps = (role: 'img' | 'button', actions: NamedAction[]): ViewProps => ({
  accessible: true,
  ...(actions.some(({ name }) => name === 'increment') ? { accessibilityRole: 'adjustable' } : { role }),
  accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
  onAccessibilityAction: ({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  onAccessibilityTap: actions.find(({ name }) => name === 'activate')?.run,
});
