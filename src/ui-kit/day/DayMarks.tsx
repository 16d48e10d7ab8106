import { Circle, Path, Rect } from 'react-native-svg';
import { corners, palette } from '@/styles/tokens';
import type { PlotFrame } from '../chart/chart.types';
import { zonePaint } from '../chart/zone-paint';
import type { DayLayout } from './day.types';

type DayMarksProps = { frame: PlotFrame; layout: DayLayout; handles: boolean };

/** The day from back to front: walking, workouts, the curve, then the meter's dots. */
export const DayMarks = ({ frame, layout, handles }: DayMarksProps) => {
  const { top, bottom, left, right, width } = frame;
  const { axis } = layout;
  const paint = zonePaint(frame);
  const handle = (name: string) => (handles ? name : undefined);
  return (
    <>
      {layout.walking.map(({ path, opacity }) => (
        <Path key={opacity} d={path} fill={palette.steps} fillOpacity={opacity} />
      ))}
      {layout.workouts.map((band, index) => (
        <Rect
          key={index}
          testID={handle('workout-band')}
          x={band.left}
          y={top}
          width={band.width}
          height={bottom - top}
          fill={palette.workout}
          fillOpacity={0.16}
          stroke={palette.workout}
          strokeOpacity={0.6}
        />
      ))}
      {layout.dottedPath !== '' && (
        <Path d={layout.dottedPath} stroke={palette.quiet} strokeDasharray="1 3" pointerEvents="none" />
      )}
      {layout.runs.map((path, index) => (
        <Path
          key={index}
          testID={handle('curve-run')}
          d={path}
          fill="none"
          stroke={paint}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          pointerEvents="none"
        />
      ))}
      {layout.pointsPath !== '' && <Path d={layout.pointsPath} fill={paint} pointerEvents="none" />}
      {/* The curve runs on past both sides; covering those is cheaper than clipping. */}
      <Path d={`M-1 0H${left}V${bottom}H-1ZM${right} 0H${width + 1}V${bottom}H${right}Z`} fill={palette.card} />
      {layout.meterDots.map(({ x, y, color }, index) => (
        <Circle
          key={index}
          testID={handle('meter-dot')}
          cx={x}
          cy={y}
          r={5}
          fill={color}
          stroke={palette.card}
          strokeWidth={1.5}
        />
      ))}
      <Rect x={axis.left} y={axis.top} width={axis.width} height={axis.height} rx={corners.sm} fill={palette.muted} />
      <Path d={layout.rulesPath} stroke={palette.fieldEdge} strokeOpacity={0.6} pointerEvents="none" />
    </>
  );
};
