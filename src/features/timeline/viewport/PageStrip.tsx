import type { ReactNode } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import { MovingLayer } from '@/components/MovingLayer';
import type { usePager } from './pager';

type PageStripProps = { pager: ReturnType<typeof usePager>; width: number; children: ReactNode };

/** Slides with a swipe. A render puts it at the current page's place, and the UI thread brings that place on screen. */
export const PageStrip = ({ pager: { page, position }, width, children }: PageStripProps) => {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  return <MovingLayer style={[{ left: page * width, width }, slide]}>{children}</MovingLayer>;
};
