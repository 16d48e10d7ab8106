import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import type { ChartLabel, PlotFrame } from './chart.types';
import { ChartLabels } from './ChartLabels';
import { ReferenceBand } from './ReferenceBand';

type ChartCanvasProps = {
  frame: PlotFrame;
  height: number;
  labels: ChartLabel[];
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** Whether the marks carry test handles, as only those of the period on screen do. */
  handles: boolean;
  children: ReactNode;
};

/** The band, grid and value axis of every view, with a view's own marks and labels over them. */
export const ChartCanvas = ({ frame, height, labels, summary, handles, children }: ChartCanvasProps) => (
  <View accessible role="img" aria-label={summary}>
    <Svg width={frame.width} height={height}>
      <ReferenceBand frame={frame} handles={handles} />
      {children}
    </Svg>
    <ChartLabels labels={frame.valueLabels} />
    <ChartLabels labels={labels} />
  </View>
);
