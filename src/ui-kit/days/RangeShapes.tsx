import { Rect } from 'react-native-svg';
import type { RangeShape } from './days.types';

type RangeShapesProps = {
  shapes: RangeShape[];
  paint: string;
  opacity: { full: number; partial: number };
  /** Each shape's test handle is this and its date. */
  handle: string | undefined;
};

/** Fills without strokes or caps, so that nothing reaches beyond a day's low and high. */
export const RangeShapes = ({ shapes, paint, opacity, handle }: RangeShapesProps) =>
  shapes.map(({ date, left, top, width, height, color, partial }) => (
    <Rect
      key={date}
      testID={handle && `${handle}-${date}`}
      x={left}
      y={top}
      width={width}
      height={height}
      rx={1}
      fill={color ?? paint}
      fillOpacity={partial ? opacity.partial : opacity.full}
    />
  ));
