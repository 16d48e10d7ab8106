import { Defs, Rect } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import { useHandle } from '../../handles';
import { SIDE_INKS } from '../../inks';
import type { PlotFrame } from '../chart.types';
import { Shape } from '../Shape';
import { useSidePaint } from '../side-paint';
import type { RangesLayout } from './ranges.types';

type RangeMarksProps = {
  frame: PlotFrame;
  layout: RangesLayout;
  /** Each shape's test handle is this and its date. */
  name: string;
  opacity: { full: number; partial: number };
};

/** A shorter range, such as one reading's, would hardly show if it were faded. */
const SHORTEST_FADED = 4;

/** What lies below the band is never faded. */
const fadedTo = (opacity: number) => ({ below: 1, in: opacity, above: opacity });

/** Each day's range and its flags. A range has no stroke, so that nothing reaches beyond its low and high. */
export const RangeMarks = ({ frame, layout, name, opacity }: RangeMarksProps) => {
  const paints = {
    full: useSidePaint(frame, fadedTo(opacity.full)),
    partial: useSidePaint(frame, fadedTo(opacity.partial)),
  };
  const handle = useHandle();
  return (
    <>
      <Defs>
        {paints.full.gradient}
        {paints.partial.gradient}
      </Defs>
      {layout.ranges.map(({ date, left, top, width, height, side, partial }) => {
        const kind = partial ? 'partial' : 'full';
        return (
          <Rect
            key={date}
            testID={handle(`${name}-${date}`)}
            x={left}
            y={top}
            width={width}
            height={height}
            rx={Math.min(2, width / 4, height / 4)}
            fill={side ? SIDE_INKS[side] : paints[kind].url}
            fillOpacity={side && height > SHORTEST_FADED ? fadedTo(opacity[kind])[side] : 1}
          />
        );
      })}
      <Shape d={layout.lowsPath} fill={palette.below} />
      <Shape d={layout.partialRingsPath} fill="none" stroke={palette.quiet} />
      <Shape d={layout.partialHalvesPath} fill={palette.quiet} />
    </>
  );
};
