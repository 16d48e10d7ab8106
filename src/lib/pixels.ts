import { PixelRatio } from 'react-native';

const PIXELS_PER_POINT = PixelRatio.get();

/** The nearest place at which moved text stays sharp. */
export const onWholePixel = (points: number) => {
  'worklet';
  return Math.round(points * PIXELS_PER_POINT) / PIXELS_PER_POINT;
};
