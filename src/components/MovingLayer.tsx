import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

// Set in here, because in a browser Reanimated inlines the styles that it is given, and `box-none` is no CSS.
const Layer = ({ style, ...rest }: ComponentPropsWithRef<typeof View>) => (
  <View style={[styles.layer, style]} {...rest} />
);

/** Fills its parent and takes an animated style. Only its children can be touched. */
export const MovingLayer = Animated.createAnimatedComponent(Layer);

// In a column, Yoga would measure each text again whenever the layer's width changes.
const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'box-none' },
});
