import { memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { actionProps } from '@/components/actions/action-props';
import type { NamedAction } from '@/components/actions/actions.types';
import { palette } from '@/styles/tokens';
import { OnScreenContext, useHandle } from '../handles';
import type { ChartLabel, PlotFrame } from './chart.types';
import { ChartLabels } from './ChartLabels';
import { Shape } from './Shape';

type PlotProps = {
  frame: PlotFrame;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  actions: NamedAction[];
  labels?: ChartLabel[];
  children?: ReactNode;
};

const across = ({ left, right }: PlotFrame, ...levels: number[]) =>
  levels.map((y) => `M${left} ${y}H${right}`).join('');

const Backdrop = memo(function Backdrop({ frame }: { frame: PlotFrame }) {
  const { left, right, top, bottom, linearTop, bandTop, bandBottom } = frame;
  const handle = useHandle();
  return (
    <>
      {linearTop > top && <Shape d={`${across(frame, top)}V${linearTop}H${left}z`} fill={palette.muted} />}
      <Rect
        testID={handle('reference-band')}
        x={left}
        y={bandTop}
        width={right - left}
        height={bandBottom - bandTop}
        fill={palette.tealTint}
      />
      <Shape d={across(frame, ...frame.gridLines)} stroke={palette.grid} strokeDasharray="4 4" />
      <Shape d={across(frame, bottom)} stroke={palette.fieldEdge} />
    </>
  );
});

/** What stays still in every view: the band, the grid and the value axis, around any marks that stay still too. */
export const Plot = ({ frame, summary, actions, labels, children }: PlotProps) => {
  const { width, height, bandTop, bandBottom, fontSize } = frame;
  return (
    <View aria-label={summary} {...actionProps('img', use(OnScreenContext) ? actions : [])}>
      <Svg width={width} height={height}>
        <Backdrop frame={frame} />
        {children}
        <Shape d={across(frame, bandTop, bandBottom)} stroke={palette.teal} />
      </Svg>
      <ChartLabels labels={frame.valueLabels} fontSize={fontSize} />
      {labels && <ChartLabels labels={labels} fontSize={fontSize} />}
    </View>
  );
};
