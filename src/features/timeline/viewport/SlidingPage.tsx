import { StyleSheet, type ViewProps } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { MovingLayer } from '@/components/MovingLayer';

/** `index` is the page's own place along the strip, and `position` the place that is on screen. */
type SlidingPageProps = ViewProps & { index: number; position: SharedValue<number>; width: number };

export const SlidingPage = ({ index, position, width, ...view }: SlidingPageProps) => {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
  return <MovingLayer style={[styles.page, slide]} {...view} />;
};

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
