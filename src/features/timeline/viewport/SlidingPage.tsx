import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

/** `index` is the page's own place along the strip, and `position` the place that is on screen. */
type SlidingPageProps = ViewProps & { index: number; position: SharedValue<number>; width: number };

export const SlidingPage = ({ index, position, width, ...view }: SlidingPageProps) => {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
  return <Animated.View style={[styles.page, slide]} {...view} />;
};

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
