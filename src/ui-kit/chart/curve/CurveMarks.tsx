import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import { useHandle } from '../../handles';
import { SIDE_INKS, ZONE_INKS } from '../../inks';
import type { PlotFrame } from '../chart.types';
import { Shape } from '../Shape';
import { CURVE_WIDTH, type CurveLayout } from './curve.types';

export const SHADE_OPACITY = { walking: 0.17, workout: 0.17 };

const LINE = { fill: 'none', strokeWidth: CURVE_WIDTH, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const AREA_OPACITY = 0.32;
/** Outside the band the curve is drawn over, a little wider, so that no fringe of the band's colour shows. */
const OVERDRAWN = { ...LINE, strokeWidth: CURVE_WIDTH + 0.6 };

/** The day from back to front: hours, walking, workouts, then the curve. */
export const CurveMarks = ({ frame, layout }: { frame: PlotFrame; layout: CurveLayout }) => {
  const { top, bottom } = frame;
  const { left } = layout.canvas;
  // On a phone the library cuts a size to a whole number, and would scale the drawing to fit.
  const width = Math.ceil(layout.canvas.width);
  const handle = useHandle();
  return (
    <Svg
      width={width}
      height={bottom}
      viewBox={`${left} 0 ${width} ${bottom}`}
      style={[styles.canvas, { left: left - frame.left }]}
    >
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
      {layout.outside.map(({ side, areaPath }) => (
        <Shape key={side} d={areaPath} fill={ZONE_INKS[side]} fillOpacity={AREA_OPACITY} />
      ))}
      {layout.runs.map(({ path, isInView }, index) => (
        <Shape key={index} testID={handle('curve-run', isInView)} d={path} stroke={SIDE_INKS.in} {...LINE} />
      ))}
      {layout.outside.map(({ side, path }) => (
        <Shape key={side} d={path} stroke={SIDE_INKS[side]} {...OVERDRAWN} />
      ))}
      {layout.points.map(({ side, path }) => (
        <Shape key={side} d={path} fill={SIDE_INKS[side]} />
      ))}
    </Svg>
  );
};

// A browser holds on to the element under a finger, and a page turn replaces this one.
const styles = StyleSheet.create({ canvas: { position: 'absolute', top: 0, pointerEvents: 'box-none' } });
