import { StyleSheet } from 'react-native';
import Svg, { Defs, Rect } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import { useHandle } from '../../handles';
import { SIDE_INKS, ZONE_INKS } from '../../inks';
import type { PlotFrame } from '../chart.types';
import { Shape } from '../Shape';
import { useSidePaint } from '../side-paint';
import { CURVE_WIDTH, type CurveLayout } from './curve.types';

export const SHADE_OPACITY = { walking: 0.2, workout: 0.2 };

const LINE = { fill: 'none', strokeWidth: CURVE_WIDTH, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const LINE_PAINT = { reach: CURVE_WIDTH / 2 + 0.5 };
const FILL_PAINT = { inks: ZONE_INKS, opacity: { below: 0.32, in: 0, above: 0.32 } };

/** The day from back to front: hours, walking, workouts, then the curve. */
export const CurveMarks = ({ frame, layout }: { frame: PlotFrame; layout: CurveLayout }) => {
  const { top, bottom } = frame;
  const { left } = layout.canvas;
  // On a phone the library cuts a size to a whole number, and would scale the drawing to fit.
  const width = Math.ceil(layout.canvas.width);
  const line = useSidePaint(frame, LINE_PAINT);
  const fill = useSidePaint(frame, FILL_PAINT);
  const handle = useHandle();
  return (
    <Svg
      width={width}
      height={bottom}
      viewBox={`${left} 0 ${width} ${bottom}`}
      style={[styles.canvas, { left: left - frame.left }]}
    >
      <Defs>
        {line.gradient}
        {fill.gradient}
      </Defs>
      <Shape d={layout.hoursPath} stroke={palette.grid} strokeOpacity={0.55} />
      <Shape d={layout.midnightPath} stroke={palette.fieldEdge} strokeOpacity={0.6} />
      {layout.walking.map(({ path, strength }) => (
        <Shape key={strength} d={path} fill={palette.steps} fillOpacity={strength * SHADE_OPACITY.walking} />
      ))}
      {layout.workouts.map((band, index) => (
        <Rect
          key={index}
          testID={handle('workout-band', band.isInView)}
          x={band.left}
          y={top}
          width={band.width}
          height={bottom - top}
          fill={palette.workout}
          fillOpacity={SHADE_OPACITY.workout}
        />
      ))}
      <Shape d={layout.gapsPath} stroke={palette.quiet} strokeDasharray="1 3" />
      <Shape d={layout.outsidePath} fill={fill.url} />
      {layout.runs.map(({ path, isInView }, index) => (
        <Shape key={index} testID={handle('curve-run', isInView)} d={path} stroke={line.url} {...LINE} />
      ))}
      {layout.points.map(({ side, path }) => (
        <Shape key={side} d={path} fill={SIDE_INKS[side]} />
      ))}
      {layout.rims.map(({ side, path }) => (
        <Shape key={side} d={path} stroke={SIDE_INKS[side]} {...LINE} />
      ))}
    </Svg>
  );
};

const styles = StyleSheet.create({ canvas: { position: 'absolute', top: 0 } });
