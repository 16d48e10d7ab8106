import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { MovingLayer } from '@/components/MovingLayer';
import { useHandle } from '../../handles';
import type { PlotFrame } from '../chart.types';
import { LensContext, useRuler, type LiveLens } from '../ruler';
import { DOT_SIZE, type CurveLayout } from './curve.types';
import { CurveMarks } from './CurveMarks';
import { PinnedDots, PinnedLabels, PinnedMarkers } from './Pins';

type CurveLayersProps = { frame: PlotFrame; layout: CurveLayout; onMarker: (index: number) => void };

const SceneLayers = ({ frame, layout, onMarker, live }: CurveLayersProps & { live: LiveLens }) => {
  const { height, left, right, bottom, fontSize } = frame;
  const { onScreen, onRuler, pinRail, rail } = useRuler(layout.span, frame, live);
  const handle = useHandle();
  const width = right - left;
  return (
    <>
      <View style={[styles.window, { left, width, height: bottom }]}>
        <MovingLayer style={onScreen}>
          <View style={[styles.fill, onRuler]}>
            <CurveMarks frame={frame} layout={layout} />
          </View>
        </MovingLayer>
      </View>
      <View style={[styles.window, styles.seeThrough, { width: right + DOT_SIZE / 2, height }]}>
        <MovingLayer style={pinRail}>
          <PinnedLabels rail={rail} labels={layout.labels} fontSize={fontSize} />
          <PinnedDots rail={rail} layout={layout} />
          <PinnedMarkers rail={rail} layout={layout} onMarker={onMarker} />
        </MovingLayer>
      </View>
      <View testID={handle('time-axis')} style={[styles.axis, { left, top: bottom, width, height: height - bottom }]} />
      <MovingLayer style={pinRail}>
        <PinnedLabels rail={rail} labels={layout.timeLabels} fontSize={fontSize} />
      </MovingLayer>
    </>
  );
};

/** All that moves with time: one drawing, which a pinch stretches, and labels, dots and markers, which it only moves. */
export const CurveLayers = (props: CurveLayersProps) => {
  const live = use(LensContext) ?? { scene: props.layout.span.from };
  return <SceneLayers key={live.scene} live={live} {...props} />;
};

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, overflow: 'hidden' },
  axis: { position: 'absolute' },
  fill: { flex: 1 },
  seeThrough: { pointerEvents: 'box-none' },
});
